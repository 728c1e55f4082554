import fc from 'fast-check';
import { packSamples, unpackSamples } from '../../src/database/sampleBlock';
import { KM_PER_MILE } from '../../src/utils/units';
import { aRecording } from '../support/builders';
import { emptyDatabase, samplesOf } from '../support/database';

const decimal = (min, max, per, unit = 1) =>
  fc.integer({ min: min * per, max: max * per }).map(n => (n / per) * unit);

const anySample = fc.record(
  {
    t: fc.integer({ min: 1e12, max: 2e12 }),
    coarse: fc.boolean(),
    lat: decimal(-90, 90, 1e6),
    speedKmh: decimal(0, 160, 1, KM_PER_MILE),
    odometerKm: decimal(1, 900_000, 1e6, KM_PER_MILE),
    powerKw: decimal(-250, 500, 1),
    energyAddedKwh: decimal(0, 100, 100),
    gear: fc.constantFrom('P', 'R', 'N', 'D'),
    chargingState: fc.string(),
  },
  { requiredKeys: ['t'], noNullPrototype: true },
);

test('a block gives back every digit that the car sent, and missing stays missing', () => {
  fc.assert(
    fc.property(fc.array(anySample, { minLength: 1 }), samples => {
      expect(unpackSamples(packSamples(samples))).toEqual(samples);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a growing block replaces itself, and long recordings read in order', async () => {
  const database = await emptyDatabase();
  const recording = aRecording();
  const samples = Array.from({ length: 9000 }, (_, n) => ({ t: n, soc: 80 }));
  await database.recordings.save(recording, { samples: samples.slice(0, 10) });
  await database.recordings.save(recording, { samples });
  expect(await samplesOf(database, recording.id)).toEqual(samples);
  const near = await database.samples.covering(recording.id, 4000, 4100);
  expect(near[0].t).toBeLessThanOrEqual(4000);
  expect(near.at(-1).t).toBeGreaterThanOrEqual(4100);
  expect(near.length).toBeLessThan(1000);
});
