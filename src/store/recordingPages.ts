import { createStore } from 'zustand/vanilla';
import type { Database } from '../database';
import type { RecordingFilter } from '../database/recordings';
import type { Recording } from '../types/recording';
import { createQueue } from '../utils/queue';

const PAGE_SIZE = 30;

interface RecordingPages {
  data: Recording[] | undefined;
  error: unknown;
  complete: boolean;
  /** Whether there are recordings, though none match. */
  allHidden: boolean;
  /** Reads the rows shown so far again. */
  reload(): Promise<void>;
  loadMore(): Promise<void>;
}

export function createRecordingPages(
  { recordings }: Database,
  filter: RecordingFilter,
) {
  const inTurn = createQueue();
  let stale = false;

  return createStore<RecordingPages>()((set, get) => {
    async function read(kept: Recording[], limit: number) {
      try {
        const after = kept[kept.length - 1];
        const rows = await recordings.list({ ...filter, after, limit });
        const data = [...kept, ...rows];
        const allHidden =
          data.length === 0 && (await recordings.list({ limit: 1 })).length > 0;
        set({ data, allHidden, complete: rows.length < limit, error: null });
      } catch (error) {
        set({ error });
      }
    }

    return {
      data: undefined,
      error: null,
      complete: false,
      allHidden: false,
      reload() {
        // An import writes faster than the list can follow: one read serves all that wait.
        stale = true;
        return inTurn(async () => {
          if (stale) {
            stale = false;
            await read([], Math.max(PAGE_SIZE, get().data?.length ?? 0));
          }
        });
      },
      loadMore: () =>
        inTurn(async () => {
          const { data, complete } = get();
          if (data && !complete) {
            await read(data, PAGE_SIZE);
          }
        }),
    };
  });
}
