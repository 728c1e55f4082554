import type { OdometerReading } from '../../types/logbook';
import type { RecordingStatsRow } from '../../types/recording';
import { isKnown } from '../../utils/numbers';
import { LEAST_KM } from '../summary/stats';

/**
 * Two readings of a parked car can differ by one step of the stream's odometer
 * (0.1 mi). A smaller difference than this is not a separate trip.
 */
export const ODOMETER_TOLERANCE_KM = 0.25;

/** A recording or a single reading. Only an observation with a `drive` covers distance. */
interface Observation {
  start: OdometerReading;
  end: OdometerReading;
  zone?: string;
  drive?: RecordingStatsRow;
}

export interface Segment extends Observation {
  /** A `mismatch` has a negative distance: the next drive starts below the last reading. */
  kind: 'drive' | 'unrecorded' | 'mismatch';
  zone: string;
}

/** Whether the recording is a drive with a known, non-zero distance. */
export const isLogbookDrive = ({ stats }: RecordingStatsRow): boolean =>
  (stats.distanceKm ?? 0) >= LEAST_KM;

function toObservations(recording: RecordingStatsRow): Observation[] {
  const { stats, startedAt, zone } = recording;
  if (!isKnown(stats.odometerStartKm) || !isKnown(stats.odometerEndKm)) {
    return [];
  }
  const start = {
    t: stats.fromT ?? startedAt,
    odometerKm: stats.odometerStartKm,
    position: stats.startPosition,
  };
  const end = {
    t: stats.toT ?? start.t,
    odometerKm: stats.odometerEndKm,
    position: stats.endPosition,
  };
  const drive = isLogbookDrive(recording) ? recording : undefined;
  return [{ start, end, zone, drive }];
}

const isSameOdometer = (a: OdometerReading, b: OdometerReading) =>
  Math.abs(a.odometerKm - b.odometerKm) < ODOMETER_TOLERANCE_KM;

/**
 * Drops stationary readings above the start of the next drive, and gives one
 * without a position the position of the next observation at the same odometer.
 */
function reconcileWithSuccessors(observations: Observation[]): Observation[] {
  const newestFirst: Observation[] = [];
  let nextDriveStartKm = Infinity;
  for (const observation of [...observations].reverse()) {
    const { start, drive } = observation;
    const next = newestFirst[newestFirst.length - 1]?.start;
    if (drive) {
      nextDriveStartKm = start.odometerKm;
      newestFirst.push(observation);
    } else if (start.odometerKm < nextDriveStartKm + ODOMETER_TOLERANCE_KM) {
      const nextPosition =
        next && isSameOdometer(start, next) ? next.position : null;
      const position = start.position ?? nextPosition;
      newestFirst.push({ ...observation, start: { ...start, position } });
    }
  }
  return newestFirst.reverse();
}

/** Merges recordings and single readings, oldest first. */
export const sortObservations = (
  recordings: RecordingStatsRow[],
  readings: OdometerReading[],
): Observation[] =>
  [
    ...readings.map(reading => ({ start: reading, end: reading })),
    ...recordings.flatMap(toObservations),
  ].sort((a, b) => a.start.t - b.start.t);

/**
 * Divides the odometer's change into contiguous segments, oldest first: each
 * starts at the odometer value at which its predecessor ends. A difference
 * within `ODOMETER_TOLERANCE_KM` is added to the next drive.
 */
export function buildSegments(
  sortedObservations: Observation[],
  defaultZone: string,
): Segment[] {
  const observations = reconcileWithSuccessors(sortedObservations);
  const segments: Segment[] = [];
  let zone = defaultZone;
  let previous: OdometerReading | undefined;

  for (const observation of observations) {
    const { start, end, drive } = observation;
    zone = observation.zone ?? zone;
    previous ??= start;

    const differenceKm = start.odometerKm - previous.odometerKm;
    const isUnrecorded = differenceKm >= ODOMETER_TOLERANCE_KM;
    const isOdometerDecreasing =
      differenceKm <= -ODOMETER_TOLERANCE_KM ||
      end.odometerKm < previous.odometerKm;
    if (isUnrecorded || (drive && isOdometerDecreasing)) {
      const kind = isUnrecorded ? 'unrecorded' : 'mismatch';
      segments.push({ kind, start: previous, end: start, zone });
      previous = start;
    }

    if (drive) {
      const alignedStart = { ...start, odometerKm: previous.odometerKm };
      segments.push({ kind: 'drive', start: alignedStart, end, zone, drive });
      previous = end;
    } else if (isSameOdometer(previous, start)) {
      previous = {
        t: Math.max(previous.t, end.t),
        odometerKm: previous.odometerKm,
        position: previous.position ?? start.position,
      };
    }
  }
  return segments;
}
