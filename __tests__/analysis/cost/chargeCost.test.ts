import fc from 'fast-check';
import { calculateChargeCost } from '../../../src/analysis/cost/chargeCost';
import { createTariffSchema } from '../../../src/analysis/cost/tariffForm';
import { summarize } from '../../../src/analysis/summary';
import { i18n } from '../../../src/locales';
import { DAY, MINUTE } from '../../../src/utils/clock';
import { round, sum } from '../../../src/utils/numbers';
import {
  createChargeSamples,
  createFlatTariff,
  createPlace,
} from '../../support/logbook';

const createCharge = (start, minuteCount, zone = 'Europe/Berlin') => ({
  zone,
  stats: summarize(
    'charge',
    createChargeSamples(new Date(start).getTime(), minuteCount),
  ).stats,
});

const calculateCost = (charge, tariffs, changes = {}) =>
  calculateChargeCost(charge, [createPlace({ tariffs, ...changes })], null);

/** Returns `[pricePerKwh, addedKwh]` for each part. */
const getParts = (charge, tariffs) =>
  calculateCost(charge, tariffs).parts.map(({ rate, addedKwh }) => [
    rate.pricePerKwh,
    round(addedKwh, 3),
  ]);

const createTariff = (...rates) => ({
  fromDay: '2020-01-01',
  rates: rates.map(([fromHour, pricePerKwh]) => ({
    fromMinute: fromHour * 60,
    pricePerKwh,
  })),
});

/** 12 kWh. */
const NOON_CHARGE = createCharge('2026-06-01T12:00+02:00', 60);

describe('a flat price', () => {
  it.each([
    ['0,31', '.'],
    ['0.31', '.'],
    ['0,31', ','],
    ['0.31', ','],
  ])(
    'typed as %s where the decimal separator is "%s" prices 12 kWh at 3.72',
    (text, separator) => {
      const tariff = createTariffSchema(i18n.t, separator, []).parse(
        createFlatTariff(text),
      );
      expect(calculateCost(NOON_CHARGE, [tariff]).amount).toBeCloseTo(3.72, 9);
    },
  );

  it('of 0 is free', () => {
    expect(calculateCost(NOON_CHARGE, [createFlatTariff(0)])).toMatchObject({
      source: 'tariff',
      amount: 0,
    });
  });

  it('also applies to the charging loss, a share of the metered energy', () => {
    expect(
      calculateCost(NOON_CHARGE, [createFlatTariff(0.5)], { lossPercent: 20 }),
    ).toMatchObject({ lossKwh: 3, amount: 7.5 });
  });

  it('changes at local midnight of the next tariff', () => {
    const charge = createCharge('2026-06-30T23:30+02:00', 90);
    expect(
      getParts(charge, [
        createFlatTariff(0.3),
        createFlatTariff(0.4, '2026-07-01'),
      ]),
    ).toEqual([
      [0.3, 6],
      [0.4, 12],
    ]);
  });
});

describe('a price by time of day', () => {
  it('keeps the last rate past midnight', () => {
    const charge = createCharge('2026-06-01T21:00+02:00', 10 * 60);
    expect(getParts(charge, [createTariff([6, 0.4], [22, 0.2])])).toEqual([
      [0.4, 24],
      [0.2, 96],
    ]);
  });

  it('splits a quarter of an hour in which a rate starts', () => {
    const charge = createCharge('2026-06-01T22:01+02:00', 10);
    expect(getParts(charge, [createTariff([6, 0.4], [22.1, 0.2])])).toEqual([
      [0.4, 1],
      [0.2, 1],
    ]);
  });

  it.each([
    ['forward', '2026-03-29T00:00+01:00', 2],
    ['back', '2026-10-25T00:00+02:00', 4],
  ])(
    'follows the local clock when it goes %s',
    (_, start, expectedNightHours) => {
      const [nightPart] = getParts(createCharge(start, 6 * 60), [
        createTariff([1, 0.2], [4, 0.4]),
      ]);
      expect(nightPart).toEqual([0.2, 12 * expectedNightHours]);
    },
  );
});

describe('any tariff, across midnight and clock changes', () => {
  const CLOCK_CHANGES = [
    ['Europe/Berlin', '2026-03-29T01:00Z'],
    ['Europe/Berlin', '2026-10-25T01:00Z'],
    ['America/Los_Angeles', '2026-11-01T09:00Z'],
    ['America/Santiago', '2026-04-05T03:00Z'],
    ['Australia/Lord_Howe', '2026-10-03T15:30Z'],
    ['Pacific/Chatham', '2026-04-04T14:00Z'],
  ];
  const caseArbitrary = fc
    .record({
      clockChange: fc.constantFrom(...CLOCK_CHANGES),
      leadMs: fc.nat(DAY),
      minuteCount: fc.integer({ min: 1, max: 30 * 60 }),
      startMinutes: fc.uniqueArray(fc.nat(24 * 60 - 1), {
        minLength: 1,
        maxLength: 5,
      }),
    })
    .map(
      ({ clockChange: [zone, time], leadMs, minuteCount, startMinutes }) => ({
        charge: createCharge(Date.parse(time) - leadMs, minuteCount, zone),
        rates: [...startMinutes]
          .sort((a, b) => a - b)
          .map((fromMinute, index) => ({ fromMinute, pricePerKwh: index + 1 })),
      }),
    );
  const assertProperty = predicate =>
    fc.assert(fc.property(caseArbitrary, predicate), { seed: 8, numRuns: 60 });

  it('has parts that add up to the energy added', () => {
    assertProperty(({ charge, rates }) => {
      const { parts } = calculateCost(charge, [
        { fromDay: '2020-01-01', rates },
      ]);
      expect(sum(parts.map(part => part.addedKwh))).toBeCloseTo(
        charge.stats.energyAddedKwh,
        4,
      );
    });
  });

  it('costs the same as pricing each minute by the local clock', () => {
    assertProperty(({ charge, rates }) => {
      const { fromT, toT } = charge.stats;
      const clock = new Intl.DateTimeFormat('en-GB', {
        timeZone: charge.zone,
        timeStyle: 'short',
      });
      let expected = 0;
      for (let t = fromT - (fromT % MINUTE); t < toT; t += MINUTE) {
        const [hour, minute] = clock.format(t).split(':').map(Number);
        const rate =
          rates.findLast(
            ({ fromMinute }) => fromMinute <= hour * 60 + minute,
          ) ?? rates.at(-1);
        const chargedMinutes =
          (Math.min(t + MINUTE, toT) - Math.max(t, fromT)) / MINUTE;
        expected += chargedMinutes * 0.2 * rate.pricePerKwh;
      }
      expect(
        calculateCost(charge, [{ fromDay: '2020-01-01', rates }]).amount,
      ).toBeCloseTo(expected, 2);
    });
  });
});

describe('a charge is unpriced, not free', () => {
  const overrideStats = changes => ({
    ...NOON_CHARGE,
    stats: { ...NOON_CHARGE.stats, ...changes },
  });
  const tariffs = [createFlatTariff(0.3)];

  it.each([
    ['noPosition', overrideStats({ startPosition: null }), tariffs],
    ['noPlace', overrideStats({ startPosition: { lat: 1, lon: 1 } }), tariffs],
    ['noTariff', NOON_CHARGE, []],
    [
      'beforeTariff',
      createCharge('2026-06-30T23:30+02:00', 90),
      [createFlatTariff(0.3, '2026-07-01')],
    ],
    [
      'noEnergy',
      overrideStats({ energyAddedKwh: null, addedByQuarterKwh: [] }),
      tariffs,
    ],
  ])('with the reason %s', (reason, charge, placeTariffs) => {
    expect(calculateCost(charge, placeTariffs)).toMatchObject({
      amount: null,
      reason,
    });
  });
});

it.each([9.5, 0])(
  'an entered total of %d overrides the tariff and the loss',
  amount => {
    const place = createPlace({
      tariffs: [createFlatTariff(0.3)],
      lossPercent: 10,
    });
    expect(calculateChargeCost(NOON_CHARGE, [place], amount)).toMatchObject({
      source: 'entered',
      amount,
    });
  },
);
