import type { Overview } from '../types/summary';
import { packSamples, unpackSamples } from './sampleBlock';
import { defineTable, plain, type Codec, type Sql } from './table';

const mapValues = <A, B>(record: Record<string, A>, change: (value: A) => B) =>
  Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, change(value)]),
  );

/** JSON, with each trace packed as a block of samples is. */
const packed: Codec = {
  write: ({ traces, checkpoints }: Overview) =>
    JSON.stringify({ traces: mapValues(traces, packSamples), checkpoints }),
  read(text) {
    const { traces, checkpoints } = JSON.parse(String(text));
    return { traces: mapValues(traces, unpackSamples), checkpoints };
  },
};

export const overviewsTable = defineTable<{
  recordingId: string;
  overview: Overview;
}>('overviews', { recordingId: plain, overview: packed });

export const overviews = (sql: Sql) => ({
  async of(id: string): Promise<Overview | null> {
    const rows = await overviewsTable.select(sql, 'WHERE recordingId = ?', [
      id,
    ]);
    return rows[0]?.overview ?? null;
  },
});
