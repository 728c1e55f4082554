import { createTariffSchema } from '../../../src/analysis/cost/tariffForm';
import { i18n } from '../../../src/locales';

const parseTariff = (fromDay, ...rates) =>
  createTariffSchema(i18n.t, '.', ['2026-01-01']).safeParse({
    fromDay,
    rates: rates.map(([fromMinute, pricePerKwh]) => ({
      fromMinute,
      pricePerKwh,
    })),
  });

it('sorts the rates by start time', () => {
  expect(
    parseTariff('2026-02-01', [1320, '0.2'], [360, '0.4']).data.rates,
  ).toEqual([
    { fromMinute: 360, pricePerKwh: 0.4 },
    { fromMinute: 1320, pricePerKwh: 0.2 },
  ]);
});

it.each([
  [
    'an empty price',
    parseTariff('2026-02-01', [0, ' ']),
    'rates.0.pricePerKwh',
  ],
  [
    'a duplicate start time',
    parseTariff('2026-02-01', [60, '1'], [60, '2']),
    'rates.1.fromMinute',
  ],
  ['a duplicate start day', parseTariff('2026-01-01', [0, '1']), 'fromDay'],
])('rejects %s at its field', (_, { error }, expectedPath) => {
  expect(error.issues.map(issue => issue.path.join('.'))).toEqual([
    expectedPath,
  ]);
});
