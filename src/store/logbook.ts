import {
  buildEntries,
  selectEntries,
  type EntryContext,
  type LogbookEntry,
} from '../analysis/logbook/entries';
import {
  buildSegments,
  isLogbookDrive,
  sortObservations,
  type Segment,
} from '../analysis/logbook/segments';
import { containsDay, type DayRange } from '../analysis/reports/period';
import type { Database } from '../database';
import type { Device, Region } from '../types/device';
import type { GapMark, Mark, OdometerRange } from '../types/logbook';
import type { Recording } from '../types/recording';
import { DAY } from '../utils/clock';
import { mapWithYields } from '../utils/mapWithYields';
import { dayOf, getTimeBounds } from '../utils/zone';

interface LogbookServices {
  database: Database;
  device: Pick<Device, 'nextTurn'> & { region: Pick<Region, 'timeZone'> };
}

interface LogbookQuery extends Pick<EntryContext, 'distanceUnit'> {
  vin: string;
  days: DayRange;
}

const ALL_DAYS: DayRange = { from: '1970-01-01', to: '9999-01-01' };

/**
 * Extends `days` past the nearest drive on each side, in any time zone. Entries
 * between two drives do not depend on anything outside those drives.
 */
async function extendToDrives(
  { odometer }: Database,
  vin: string,
  days: DayRange,
): Promise<DayRange> {
  const { minT, maxT } = getTimeBounds(days);
  const [before, after] = await Promise.all([
    odometer.findRecording(vin, 'before', minT, isLogbookDrive),
    odometer.findRecording(vin, 'after', maxT, isLogbookDrive),
  ]);
  return {
    from: before ? dayOf(before.startedAt - DAY, 'UTC') : ALL_DAYS.from,
    to: after ? dayOf(after.startedAt + DAY, 'UTC') : ALL_DAYS.to,
  };
}

/** Excludes readings from a drive that is still being recorded, which is not a gap. */
async function loadReadings(database: Database, vin: string, days: DayRange) {
  const [readings, latestReading, unfinished] = await Promise.all([
    database.odometer.listDailyReadings(vin, days.from, days.to),
    database.odometer.getLatestReading(vin),
    database.recordings.unfinished(),
  ]);
  if (latestReading && containsDay(days, dayOf(latestReading.t, 'UTC'))) {
    readings.push(latestReading);
  }
  const openDrive = unfinished.find(
    recording =>
      recording.vin === vin &&
      recording.kind === 'drive' &&
      recording.status !== 'failed',
  );
  return readings.filter(({ t }) => t < (openDrive?.startedAt ?? Infinity));
}

const getOdometerRange = (segments: Segment[]): OdometerRange => ({
  fromKm: segments.reduce(
    (min, { start }) => Math.min(min, start.odometerKm),
    Infinity,
  ),
  toKm: segments.reduce((max, { end }) => Math.max(max, end.odometerKm), 0),
});

/** Returns the entries of `days`, oldest first. It reads no samples. */
export async function loadLogbook(
  { database, device }: LogbookServices,
  { vin, days, distanceUnit }: LogbookQuery,
): Promise<LogbookEntry[]> {
  const extendedDays = await extendToDrives(database, vin, days);
  const [recordings, readings] = await Promise.all([
    database.recordings.listStats({ vin, days: extendedDays }),
    loadReadings(database, vin, extendedDays),
  ]);
  const observations = sortObservations(recordings, readings);
  // On years of history, sorting and segmenting each fill a time slice.
  await device.nextTurn();
  const segments = buildSegments(observations, device.region.timeZone());
  if (segments.length === 0) {
    return [];
  }
  const [places, routeMarks, driveMarks, gapMarks] = await Promise.all([
    database.places.list(),
    database.routeMarks.list(),
    database.driveMarks.getByRecordingId(vin, recordings),
    database.gapMarks.listOverlapping(vin, getOdometerRange(segments)),
  ]);
  const context = { places, routeMarks, driveMarks, gapMarks, distanceUnit };
  const entries = await mapWithYields(
    segments,
    segment => buildEntries(segment, context),
    device.nextTurn,
  );
  return selectEntries(entries.flat(), days);
}

/** Returns null for a drive with no odometer distance. */
export async function loadDriveEntry(
  services: LogbookServices,
  { id, vin, startedAt }: Pick<Recording, 'id' | 'vin' | 'startedAt'>,
  distanceUnit: LogbookQuery['distanceUnit'],
): Promise<LogbookEntry | null> {
  const days = {
    from: dayOf(startedAt - DAY, 'UTC'),
    to: dayOf(startedAt + DAY, 'UTC'),
  };
  const entries = await loadLogbook(services, { vin, days, distanceUnit });
  return entries.find(({ recordingId }) => recordingId === id) ?? null;
}

/** `mark.day` applies only to an unrecorded entry. */
export const saveEntryMark = (
  database: Database,
  vin: string,
  { recordingId, range }: LogbookEntry,
  mark: Mark & Pick<GapMark, 'day'>,
) =>
  recordingId
    ? database.driveMarks.save({ ...mark, recordingId })
    : database.gapMarks.save({ ...mark, ...range, vin });

export const removeEntryMark = (
  database: Database,
  vin: string,
  { recordingId, range }: LogbookEntry,
) =>
  recordingId
    ? database.driveMarks.remove(recordingId)
    : database.gapMarks.remove(vin, range);
