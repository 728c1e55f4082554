import fc from 'fast-check';
import { openRecording } from '../../src/analysis/openRecording';
import { summarize } from '../../src/analysis/summary';
import { thinPeaks } from '../../src/analysis/thinning';
import { aRecording } from '../support/builders';
import { emptyDatabase } from '../support/database';
import {
  samplesAt,
  START,
  steadyDrive,
  storeRecording,
} from '../support/samples';

const tracesOf = samples => summarize('drive', samples).overview.traces;
const secondsOf = samples => samples.map(({ t }) => (t - START) / 1000);

it('thins an hour to 200 points and keeps a peak of one sample', () => {
  const { powerKw, route } = tracesOf(
    steadyDrive(3600, 0.25, s => ({
      powerKw: { 777.25: 310, 2001: -64 }[s] ?? s % 40,
    })),
  );
  expect(powerKw.length).toBeLessThanOrEqual(200);
  expect(secondsOf(powerKw)).toEqual(
    expect.arrayContaining([0, 777.25, 2001, 3600]),
  );
  expect(route.length).toBeLessThanOrEqual(300);
  expect(secondsOf([route[0], route.at(-1)])).toEqual([0, 3600]);
});

it('draws the drive without the waits before and after it', () => {
  const { speedKmh } = tracesOf(
    steadyDrive(900, 10, s => ({
      gear: s < 100 || s > 130 ? 'P' : 'D',
      odometerKm: undefined,
    })),
  );
  expect(secondsOf(speedKmh)).toEqual([90, 100, 110, 120, 130, 140]);
});

it('draws up to the stop after a movement in a gap', () => {
  const { soc } = tracesOf(
    samplesAt(
      [
        [0, { gear: 'D', odometerKm: 99 }],
        [60, { odometerKm: 100 }],
        [960, { odometerKm: 120 }],
        [970, { odometerKm: 120 }],
      ],
      { soc: 80 },
    ),
  );
  expect(secondsOf(soc)).toEqual([0, 60, 960]);
});

it('keeps both edges of a gap', () => {
  const drive = steadyDrive(3600).filter((_, s) => s <= 1000 || s >= 1500);
  const { speedKmh } = tracesOf(drive);
  const after = speedKmh.findIndex(sample => sample.afterGap);
  expect(secondsOf(speedKmh.slice(after - 1, after + 1))).toEqual([1000, 1500]);
});

it('never joins two points across a gap, loses a peak or passes its limit', () => {
  const point = fc.record({
    y: fc.integer(),
    afterGap: fc.constantFrom(true, false, false, false),
  });
  const property = fc.property(
    fc.array(point, { minLength: 1, maxLength: 300, size: 'max' }),
    rows => {
      const all = rows.map((row, x) => ({ ...row, x }));
      const kept = thinPeaks(all, 20);
      const rangeOf = points =>
        [Math.min, Math.max].map(pick => pick(...points.map(({ y }) => y)));
      expect(kept.length).toBeLessThanOrEqual(20);
      expect(rangeOf(kept)).toEqual(rangeOf(all));
      kept
        .slice(1)
        .forEach(({ x, afterGap }, n) =>
          expect(afterGap).toBe(
            all.slice(kept[n].x + 1, x + 1).some(each => each.afterGap),
          ),
        );
    },
  );
  fc.assert(property, { seed: 5 });
});

it('has no route and no thumbnail without a position', () => {
  const { overview, thumbnail } = summarize(
    'drive',
    steadyDrive(60, 10, () => ({ lat: 0, lon: 0 })),
  );
  expect([overview.traces.route, thumbnail]).toEqual([undefined, null]);
});

describe('opening a recording', () => {
  it('reads no samples', async () => {
    const database = await emptyDatabase();
    const { id } = await storeRecording(database, steadyDrive(600));
    await database.sql.query('DELETE FROM samples');
    const { stats, overview } = await openRecording(database, id);
    expect(stats.distanceKm).toBe(12);
    expect(overview.traces.powerKw[0]).toEqual({ t: START, powerKw: 18 });
  });

  it('rebuilds a summary that was never stored', async () => {
    const database = await emptyDatabase();
    const recording = aRecording({ status: 'failed' });
    await database.recordings.save(recording, { samples: steadyDrive(600) });
    const { stats } = await openRecording(database, recording.id);
    expect(stats).toMatchObject({ distanceKm: 12, energyUsedKwh: 3 });
  });

  it('gives null once it is deleted', async () => {
    expect(await openRecording(await emptyDatabase(), 'gone')).toBeNull();
  });
});

it('charts a parked car at speed 0, although the car omits the speed', () => {
  const parked = { gear: 'P', speedKmh: undefined };
  const { speedKmh } = tracesOf(
    steadyDrive(30, 10, seconds => (seconds % 30 ? parked : {})),
  );
  expect(speedKmh.map(sample => sample.speedKmh)).toEqual([72, 0, 0, 72]);
});

it('has no speed trace when no sample in gear has a speed', () => {
  const samples = steadyDrive(30, 10, seconds => ({
    gear: seconds % 30 ? 'D' : 'P',
    speedKmh: undefined,
  }));
  expect(tracesOf(samples).speedKmh).toBeUndefined();
});

it.each([
  ['powerKw', { powerKw: undefined }],
  ['route', { lat: undefined, lon: undefined }],
])(
  'breaks the %s trace where its field is missing for over 120 s',
  (name, missing) => {
    const traces = tracesOf(
      steadyDrive(600, 10, seconds =>
        seconds > 100 && seconds < 400 ? missing : {},
      ),
    );
    expect(secondsOf(traces[name].filter(sample => sample.afterGap))).toEqual([
      400,
    ]);
  },
);
