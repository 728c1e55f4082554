import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { openRecording } from '../analysis/openRecording';
import { rebuildSummary } from '../analysis/summary';
import { SECOND } from '../utils/clock';
import { useLoaded } from './useLoaded';
import { useServices } from './useServices';
import { useStored } from './useStored';

const TABLES = ['recordings'] as const;
const REDRAW_MS = 5 * SECOND;

function useOpen(id: string) {
  const { database, recorder, device } = useServices();
  return useCallback(
    () =>
      openRecording(
        database,
        id,
        recording =>
          recorder.getState().summaryOf(id) ??
          rebuildSummary(database, recording, { step: device.nextTurn }),
      ),
    [database, recorder, device, id],
  );
}

/** The recording as it is now. It does not grow under a replay. */
export const useRecordingSnapshot = (id: string) => useLoaded(useOpen(id));

/** The recording, kept up to date, also while it still runs. */
export function useRecordingDetail(id: string) {
  const { clock } = useServices();
  const loaded = useStored(TABLES, useOpen(id));
  const { data, reload } = loaded;
  const inView = useIsFocused();
  useEffect(
    () =>
      inView && data?.recording.status === 'recording'
        ? clock.after(REDRAW_MS, reload)
        : undefined,
    [clock, data, inView, reload],
  );
  return loaded;
}
