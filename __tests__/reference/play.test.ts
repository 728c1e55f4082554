import { figuresOf } from '../../dev/commands/figures';
import { playLog } from '../../dev/commands/playLog';
import { parseLog } from '../../dev/car/log';
import { samplesOf } from '../support/database';
import { referenceFiles, referenceText } from '../support/reference';
import {
  AC_CHARGE_FIGURES,
  NO_POWER_DRIVE_FIGURES,
  SHORT_DRIVE_FIGURES,
  SUBURB_DRIVE_FIGURES,
} from '../support/referenceFigures';

const CASES = [
  ['charge-ac.csv', 1, 'charge', 72, AC_CHARGE_FIGURES],
  ['drive-no-power-short.csv', 1, 'drive', 7, SHORT_DRIVE_FIGURES],
  ['drive-no-power.csv', 1, 'drive', 26, NO_POWER_DRIVE_FIGURES],
  ['drive-suburb.csv', 1, 'drive', 42, SUBURB_DRIVE_FIGURES],
  // These two stop by themselves, with the rows of ten minutes parked.
  ['log-afternoon-2020.csv', 118, 'drive', 52, SUBURB_DRIVE_FIGURES],
  ['log-day-2016.csv', 266, 'drive', 36, NO_POWER_DRIVE_FIGURES],
  ['log-day-2016.csv', 500, 'charge', 72, AC_CHARGE_FIGURES],
];

test('every log has a case', () => {
  expect(new Set(CASES.map(([file]) => file))).toEqual(
    new Set(referenceFiles('recordings')),
  );
});

describe.each(CASES)(
  '%s from row %d as a %s',
  (file, from, kind, sampleCount, figures) => {
    const csv = referenceText('recordings', file);
    const playBySource = source => playLog(csv, { kind, source, from });

    test('gives its figures by polling', async () => {
      const { recording } = await playBySource('poll');
      expect(figuresOf(recording)).toMatchObject({
        ...figures,
        status: 'completed',
        sampleCount,
        gapS: 0,
      });
    });

    test('gives the same distance by stream, with every moving row as a frame', async () => {
      const polled = (await playBySource('poll')).recording;
      const { world, recording } = await playBySource('stream');
      expect(
        Math.abs(recording.stats.distanceKm - polled.stats.distanceKm),
      ).toBeLessThan(0.2);
      expect(recording.stats.energyAddedKwh).toBe(polled.stats.energyAddedKwh);

      const samples = await samplesOf(world.services.database, recording.id);
      const moving = parseLog(csv)
        .slice(from - 1)
        .filter(row => row.speed_mph > 0 && row.t_ms <= recording.endedAt);
      expect(
        samples
          .filter(sample => sample.coarse && sample.speedKmh > 0)
          .map(sample => sample.t),
      ).toEqual(moving.map(row => row.t_ms));
    });
  },
);
