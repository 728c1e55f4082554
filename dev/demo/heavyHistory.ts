import type { Database } from '../../src/database';
import { batteryReadingsTable } from '../../src/database/batteryReadings';
import { recordingsTable } from '../../src/database/recordings';
import type { Write } from '../../src/database/table';
import { TABLES } from '../../src/database/tables';
import type { Recording } from '../../src/types/recording';
import type { BatteryReading } from '../../src/types/vehicle';
import { DAY } from '../../src/utils/clock';
import { sum } from '../../src/utils/numbers';
import { dayOf } from '../../src/utils/zone';
import { CARS } from '../car/profiles';
import { annotateHistory } from './annotations';
import { OUTINGS, type Habit } from './habits';
import { loadHistory, madeUpId } from './history';
import { saveDemoPlaces } from './places';

const MONTH_DAYS = 30;
const LAST_MONTH = {
  days: MONTH_DAYS,
  end: Date.UTC(2026, 5, 30, 21),
  zone: 'Europe/Berlin',
};
const UNRECORDED_KM_PER_MONTH = 12;

const HABITS: Habit[] = [
  { stops: OUTINGS.commute, weekdays: [1, 2, 3, 4] },
  { stops: OUTINGS.lake, weekdays: [0], everyWeeks: 4 },
];

/** How far back a copy lies, in time and on the odometer. */
interface Shift {
  ms: number;
  km: number;
}

const less = (value: number | null, by: number) => value && value - by;

function copyRecording(original: Recording, { ms, km }: Shift): Write[] {
  const { stats, zone } = original;
  const id = madeUpId(original.id, ms);
  const startedAt = original.startedAt - ms;
  const copy = recordingsTable.add({
    ...original,
    id,
    startedAt,
    endedAt: less(original.endedAt, ms),
    day: dayOf(startedAt, zone),
    stats: stats && {
      ...stats,
      fromT: less(stats.fromT, ms),
      toT: less(stats.toT, ms),
      odometerStartKm: less(stats.odometerStartKm, km),
      odometerEndKm: less(stats.odometerEndKm, km),
    },
  });
  const parts = TABLES.ofRecording.map(({ name, columns }) => {
    const values = columns.map(column =>
      column === 'recordingId' ? '?' : column,
    );
    return {
      table: name,
      sql: `INSERT INTO ${name} (${columns}) SELECT ${values} FROM ${name} WHERE recordingId = ?`,
      params: [id, original.id],
    };
  });
  return [copy, ...parts];
}

const copyReading = (reading: BatteryReading, { ms, km }: Shift) =>
  batteryReadingsTable.add({
    ...reading,
    t: reading.t - ms,
    day: dayOf(reading.t - ms, 'UTC'),
    odometerKm: less(reading.odometerKm, km),
  });

/**
 * Fills an empty database with two cars whose every drive is streamed: 60 months
 * hold 5,000 recordings and 20 million samples, with places, tariffs and marks.
 *
 * Only the last month, June 2026, is simulated. Earlier ones are copies with their
 * own dates and odometer readings, but their samples and overviews keep June's.
 */
export async function loadHeavyHistory(
  database: Database,
  { months, seed }: { months: number; seed?: number },
) {
  await saveDemoPlaces(database, LAST_MONTH.end);
  for (const profile of [CARS.s, CARS.three]) {
    await loadHistory(
      database,
      { profile, habits: HABITS, luck: () => 'stream' },
      { ...LAST_MONTH, seed },
    );
    const month = await database.recordings.list({ vin: profile.vin });
    const readings = await database.batteryReadings.of(profile.vin);
    const monthKm =
      UNRECORDED_KM_PER_MONTH +
      sum(month.map(({ stats }) => stats?.distanceKm ?? 0));
    for (let ago = 1; ago < months; ago++) {
      const shift = { ms: ago * MONTH_DAYS * DAY, km: ago * monthKm };
      await database.sql.write([
        ...month.flatMap(recording => copyRecording(recording, shift)),
        ...readings.map(reading => copyReading(reading, shift)),
      ]);
    }
    await annotateHistory(database, profile.vin, {
      ...LAST_MONTH,
      days: months * MONTH_DAYS,
      marksEveryEntry: true,
    });
  }
}
