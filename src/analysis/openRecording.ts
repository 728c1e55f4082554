import type { Database } from '../database';
import type { Recording } from '../types/recording';
import type { Summary } from '../types/summary';
import { rebuildSummary } from './summary';

export interface OpenRecording extends Pick<Summary, 'stats' | 'overview'> {
  recording: Recording;
}

/**
 * All that a recording's figures, charts and map need, or null once it is
 * deleted. One that has no stored summary yet gets it from `summarize`.
 */
export async function openRecording(
  database: Database,
  id: string,
  summarize = (recording: Recording): Summary | Promise<Summary> =>
    rebuildSummary(database, recording),
): Promise<OpenRecording | null> {
  const [recording, overview] = await Promise.all([
    database.recordings.get(id),
    database.overviews.of(id),
  ]);
  if (recording?.stats && overview) {
    return { recording, stats: recording.stats, overview };
  }
  return recording && { recording, ...(await summarize(recording)) };
}

/** The time at which the statistics start, which excludes any wait before the drive or charge. */
export const getStartTime = ({
  recording,
  stats,
}: Pick<OpenRecording, 'recording' | 'stats'>): number =>
  stats.fromT ?? recording.startedAt;
