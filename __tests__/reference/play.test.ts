import { figuresOf } from '../../dev/commands/figures';
import { playLog } from '../../dev/commands/playLog';
import { parseLog } from '../../dev/car/log';
import { samplesOf } from '../support/database';
import { referenceFiles, referenceText } from '../support/reference';

const near = expect.closeTo;

const SUBURB = {
  distanceKm: near(9.861, 3),
  durationS: 922,
  maxSpeed: near(98.2, 1),
  socStart: 71,
  socEnd: 69,
  energyUsedKwh: near(1.3, 3),
  energyRegenKwh: near(1.047, 3),
  energyNetKwh: near(1.15, 2),
  whPerKm: near(131.9, 1),
};
const NO_POWER = {
  distanceKm: near(5.0115, 3),
  durationS: 760,
  maxSpeed: near(57.9, 1),
  socStart: 59,
  socEnd: 57,
  energyUsedKwh: null,
  energyNetKwh: near(1.37, 2),
};
const SHORT = { distanceKm: near(1.205, 3), durationS: 180, maxSpeed: near(54.7, 1) };
const CHARGE = { energyAddedKwh: near(10.11, 2), socStart: 57, socEnd: 70 };

const CASES = [
  ['charge-ac.csv', 1, 'charge', 72, CHARGE],
  ['drive-no-power-short.csv', 1, 'drive', 7, SHORT],
  ['drive-no-power.csv', 1, 'drive', 26, NO_POWER],
  ['drive-suburb.csv', 1, 'drive', 42, SUBURB],
  // These two stop by themselves, with the rows of ten minutes parked.
  ['log-afternoon-2020.csv', 118, 'drive', 52, SUBURB],
  ['log-day-2016.csv', 266, 'drive', 36, NO_POWER],
  ['log-day-2016.csv', 500, 'charge', 72, CHARGE],
];

test('every log has a case', () => {
  expect(new Set(CASES.map(([file]) => file))).toEqual(new Set(referenceFiles('recordings')));
});

describe.each(CASES)('%s from row %d as a %s', (file, from, kind, sampleCount, figures) => {
  const csv = referenceText('recordings', file);
  const play = source => playLog(csv, { kind, source, from });

  test('gives its figures by polling', async () => {
    const { recording } = await play('poll');
    expect(figuresOf(recording)).toMatchObject({
      ...figures,
      status: 'completed',
      sampleCount,
      gapS: 0,
    });
  });

  test('gives the same distance by stream, with every moving row as a frame', async () => {
    const polled = (await play('poll')).recording;
    const { world, recording } = await play('stream');
    expect(Math.abs(recording.stats.distanceKm - polled.stats.distanceKm)).toBeLessThan(0.2);
    expect(recording.stats.energyAddedKwh).toBe(polled.stats.energyAddedKwh);

    const samples = await samplesOf(world.services.database, recording.id);
    const moving = parseLog(csv)
      .slice(from - 1)
      .filter(row => row.speed_mph > 0 && row.t_ms <= recording.endedAt);
    expect(
      samples.filter(sample => sample.coarse && sample.speedKmh > 0).map(sample => sample.t),
    ).toEqual(moving.map(row => row.t_ms));
  });
});
