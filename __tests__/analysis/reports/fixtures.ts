import { getPeriod } from '../../../src/analysis/reports/period';
import { loadTotalsReport } from '../../../src/store/reports';
import { wallClock } from '../../../src/utils/zone';
import { aRecording, VIN } from '../../support/builders';
import { emptyDatabase } from '../../support/database';

/** 10 km at 200 Wh/km, recorded in Europe/Berlin. */
export const createDrive = (isoTime, stats = {}, overrides = {}) =>
  aRecording({
    startedAt: Date.parse(isoTime),
    stats: {
      durationS: 900,
      distanceKm: 10,
      coveredKm: 10,
      energyUsedKwh: 2,
      energyRegenKwh: 0.5,
      ...stats,
    },
    ...overrides,
  });

export const createCharge = (isoTime, stats = {}) =>
  aRecording({
    kind: 'charge',
    startedAt: Date.parse(isoTime),
    stats: { durationS: 3600, energyAddedKwh: 20, socEnd: 80, ...stats },
  });

export const NO_POWER = {
  coveredKm: null,
  energyUsedKwh: null,
  energyRegenKwh: null,
};

/** Stores `recordings`, then loads the report for the `unit` that contains `day`. */
export async function loadReport(
  recordings,
  { unit = 'month', day = '2026-06-01', now = '2027-06-01T12:00:00Z' } = {},
) {
  const database = await emptyDatabase();
  for (const [index, recording] of recordings.entries()) {
    await database.recordings.save({ ...recording, id: `recording-${index}` });
  }
  const localNow = wallClock(Date.parse(now), 'Europe/Berlin');
  return loadTotalsReport(database, VIN, getPeriod(unit, day), localNow);
}
