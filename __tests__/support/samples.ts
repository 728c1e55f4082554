import { summarize } from '../../src/analysis/summary';
import { aRecording } from './builders';

export const START = Date.parse('2026-06-01T08:00:00Z');

/** Samples from `[seconds after START, fields]` rows, over shared fields. */
export const samplesAt = (rows, shared = {}) =>
  rows.map(([s, fields]) => ({ t: START + s * 1000, ...shared, ...fields }));

/** The statistics of a drive from `samplesAt` rows. The gear defaults to D. */
export const computeDriveStats = (rows, shared) =>
  summarize('drive', samplesAt(rows, { gear: 'D', ...shared })).stats;

/** North-east at 72 km/h and 18 kW, so 20 m and 5 Wh each second. */
export const steadyDrive = (seconds, stepS = 1, changes = () => ({})) =>
  Array.from({ length: seconds / stepS + 1 }, (_, n) => n * stepS).map(s => ({
    t: START + s * 1000,
    gear: 'D',
    speedKmh: 72,
    powerKw: 18,
    soc: 80,
    odometerKm: 1000 + s * 0.02,
    lat: 52 + s * 0.000128,
    lon: 13 + s * 0.000208,
    headingDeg: 45,
    ...changes(s),
  }));

/** Stores a finished recording, as the recorder would. */
export async function storeRecording(database, samples, changes = {}) {
  const { stats, thumbnail, overview } = summarize(
    changes.kind ?? 'drive',
    samples,
  );
  const recording = aRecording({
    endedAt: samples.at(-1)?.t ?? START,
    sampleCount: samples.length,
    stats,
    thumbnail,
    ...changes,
  });
  await database.recordings.save(recording, { samples, overview });
  return recording;
}
