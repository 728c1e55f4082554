import type { Position } from '../../types/common';
import type { Place } from '../../types/places';
import type { Recording } from '../../types/recording';
import { metresBetween } from '../../utils/geo';
import { DEFAULT_RADIUS_M, findPlace } from './findPlace';

export interface UnnamedStop {
  position: Position;
  recordingCount: number;
  latestRecording: Recording;
}

/**
 * Clusters the end positions that lie in no place, most frequent first.
 * `recordings` is newest first. A failed drive may end on the road, so it is skipped.
 */
export function findUnnamedStops(
  recordings: Recording[],
  places: Place[],
): UnnamedStop[] {
  const stops: UnnamedStop[] = [];
  for (const recording of recordings) {
    const position = recording.stats?.endPosition;
    const isFailedDrive =
      recording.kind === 'drive' && recording.status === 'failed';
    if (!position || isFailedDrive || findPlace(places, position)) {
      continue;
    }
    const stop = stops.find(
      candidate =>
        metresBetween(candidate.position, position) <= DEFAULT_RADIUS_M,
    );
    if (stop) {
      stop.recordingCount += 1;
    } else {
      stops.push({ position, recordingCount: 1, latestRecording: recording });
    }
  }
  return stops.sort((a, b) => b.recordingCount - a.recordingCount);
}
