import { loadLogbook } from '../../src/store/logbook';
import { MINUTE } from '../../src/utils/clock';
import { aReading, aRecording, VIN } from './builders';

export const createPlace = (changes = {}) => ({
  id: 'home',
  name: 'Home',
  address: null,
  lat: 52,
  lon: 13,
  radiusM: 100,
  lossPercent: 0,
  tariffs: [],
  ...changes,
});

export const HOME = createPlace();
export const OFFICE = createPlace({ id: 'office', name: 'Office', lat: 52.1 });

export const createMark = (category, changes = {}) => ({
  category,
  purpose: null,
  markedAt: 1,
  ...changes,
});

export const createFlatTariff = (pricePerKwh, fromDay = '2020-01-01') => ({
  fromDay,
  rates: [{ fromMinute: 0, pricePerKwh }],
});

/** A drive of 30 minutes that starts at the ISO time `start`, which is also its id. */
export function createDrive(
  start,
  fromKm,
  toKm,
  { from = null, to = null, ...changes } = {},
) {
  const fromT = Date.parse(start);
  const toT = fromT + 30 * MINUTE;
  return aRecording({
    id: start,
    startedAt: fromT,
    endedAt: toT,
    stats: {
      fromT,
      toT,
      odometerStartKm: fromKm,
      odometerEndKm: toKm,
      distanceKm: Math.max(0, toKm - fromKm),
      startPosition: from,
      endPosition: to,
    },
    ...changes,
  });
}

/** One sample a minute at `HOME`, charging at a constant `powerKw`. */
export const createChargeSamples = (startT, minuteCount, powerKw = 12) =>
  Array.from({ length: minuteCount + 1 }, (_, minute) => ({
    t: startT + minute * MINUTE,
    lat: HOME.lat,
    lon: HOME.lon,
    chargingState: minute < minuteCount ? 'Charging' : 'Complete',
    energyAddedKwh: (powerKw * minute) / 60,
  }));

export const TEST_DEVICE = {
  region: { timeZone: () => 'Europe/Berlin' },
  nextTurn: async () => {},
};

export const loadEntries = (
  database,
  { from = '2000-01-01', to = '2100-01-01', distanceUnit = 'km' } = {},
) =>
  loadLogbook(
    { database, device: TEST_DEVICE },
    { vin: VIN, days: { from, to }, distanceUnit },
  );

export async function saveRecordings(database, ...recordings) {
  for (const recording of recordings) {
    await database.recordings.save(recording);
  }
}

export function saveOdometerReading(database, time, odometerKm) {
  const t = Date.parse(time);
  const reading = {
    t,
    battery: { level: 50, ratedRangeKm: 200 },
    charging: {},
    drive: { odometerKm },
  };
  return database.snapshots.save({
    vin: VIN,
    takenAt: t,
    raw: '{}',
    reading: aReading(reading),
  });
}
