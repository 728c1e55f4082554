import fc from 'fast-check';
import { summarize } from '../../src/analysis/summary';
import { sum } from '../../src/utils/numbers';
import { samplesAt } from '../support/samples';

const statsOf = (rows, shared) =>
  summarize('charge', samplesAt(rows, { chargingState: 'Charging', ...shared }))
    .stats;
const everyMinute = (counts, shared) =>
  statsOf(
    counts.map((energyAddedKwh, n) => [n * 60, { energyAddedKwh }]),
    shared,
  );

it('covers the charge, not the waits round it', () => {
  expect(
    statsOf([
      [0, { chargingState: 'Disconnected', energyAddedKwh: 17.69, soc: 58 }],
      [60, { energyAddedKwh: 0, soc: 57, chargerPowerKw: 9, current: 'AC' }],
      [120, { chargingState: 'Complete', energyAddedKwh: 0.2, soc: 58 }],
      [180, { chargingState: 'Complete', energyAddedKwh: 0.3, soc: 57 }],
    ]),
  ).toMatchObject({
    energyAddedKwh: 0.2,
    addedEstimated: false,
    durationS: 60,
    socStart: 57,
    socEnd: 58,
    current: 'AC',
    peakPowerKw: 9,
    distanceKm: null,
  });
});

it.each([
  ['carries on after a restart', [6, 7, 8], 2],
  ['sinks a little', [0, 4, 3.9, 5, 4.8], 5],
  ['still holds the last total', [17.69, 0.1, 2], 2],
  ['is reset midway', [0, 3, 0, 2], 5],
  ['is cleared at the end', [0, 3, 0], 3],
  ['falls, but not to near zero', [0, 20, 8, 21], 21],
])('follows a counter that %s', (_, counts, added) => {
  expect(everyMinute(counts).energyAddedKwh).toBe(added);
});

it('sees the reset under a fast charger, which is past zero by the next reading', () => {
  expect(
    everyMinute([40, 2.4, 4.9], { chargerPowerKw: 150 }).energyAddedKwh,
  ).toBe(4.9);
});

it('estimates from the power when the counter never moves', () => {
  expect(everyMinute([3, 3, 3, 3], { chargerPowerKw: 10 })).toMatchObject({
    energyAddedKwh: 0.5,
    addedEstimated: true,
  });
});

it('has no energy when the counter never moves and the power is missing', () => {
  expect(everyMinute([3, 3, 3, 3]).energyAddedKwh).toBeNull();
});

it('adds 0 kWh when the counter never moves and the power is 0', () => {
  expect(everyMinute([3, 3], { chargerPowerKw: 0 }).energyAddedKwh).toBe(0);
});

it('has no energy when charging never began', () => {
  expect(everyMinute([9, 9], { chargingState: 'Stopped' })).toMatchObject({
    energyAddedKwh: null,
    durationS: 0,
  });
});

it('spreads energy over the quarters of an hour, evenly through a gap', () => {
  const rows = [
    [600, { energyAddedKwh: 0 }],
    [3000, { energyAddedKwh: 8 }],
  ];
  expect(statsOf(rows).addedByQuarterKwh).toEqual([1, 3, 3, 1]);
});

it('has quarters that add up to the energy added, whatever the counter does', () => {
  const row = fc.record({
    energyAddedKwh: fc.option(fc.nat(40), { nil: undefined }),
    chargerPowerKw: fc.nat(11),
    chargingState: fc.constantFrom('Charging', 'Charging', 'NoPower'),
  });
  const property = fc.property(
    fc.array(row, { size: 'medium' }),
    fc.nat(600),
    (rows, stepS) => {
      const stats = statsOf(rows.map((fields, n) => [n * (stepS + 1), fields]));
      expect(sum(stats.addedByQuarterKwh)).toBeCloseTo(
        stats.energyAddedKwh ?? 0,
        6,
      );
      expect(Math.min(0, ...stats.addedByQuarterKwh)).toBe(0);
    },
  );
  fc.assert(property, { seed: 5 });
});

it('ignores readings of zero after which the counter is back at its peak', () => {
  const counts = [10, 10.2, 0, 0, 10.7, 10.9];
  expect(everyMinute(counts, { chargerPowerKw: 11 }).energyAddedKwh).toBe(0.9);
});
