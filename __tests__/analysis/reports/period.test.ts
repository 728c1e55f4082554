import fc from 'fast-check';
import {
  changePeriodUnit,
  getPeriod,
  PERIOD_UNITS,
  shiftPeriod,
  splitPeriod,
} from '../../../src/analysis/reports/period';
import { calendarDay, DAY_FORMAT } from '../../../src/utils/zone';

const addDays = (day, dayCount) =>
  calendarDay(day).add(dayCount, 'day').format(DAY_FORMAT);

const periodArbitrary = fc
  .tuple(fc.constantFrom(...PERIOD_UNITS), fc.nat(4000))
  .map(([unit, dayCount]) => getPeriod(unit, addDays('2020-01-01', dayCount)));

test.each([
  ['week', '2026-10-19', '2026-10-19', '2026-10-25'],
  ['week', '2026-10-25', '2026-10-19', '2026-10-25'],
  ['week', '2027-01-01', '2026-12-28', '2027-01-03'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['year', '2026-12-31', '2026-01-01', '2026-12-31'],
])('the %s of %s runs from %s to %s', (unit, day, from, to) => {
  expect(getPeriod(unit, day)).toEqual({ unit, from, to });
});

test('consecutive periods have no gap and no overlap', () => {
  fc.assert(
    fc.property(periodArbitrary, period => {
      expect(shiftPeriod(period, 1).from).toBe(addDays(period.to, 1));
      expect(shiftPeriod(period, -1).to).toBe(addDays(period.from, -1));
    }),
    { seed: 1 },
  );
});

test('the buckets of a period partition its days', () => {
  fc.assert(
    fc.property(periodArbitrary, period => {
      const buckets = splitPeriod(period);
      const startDays = buckets.map(bucket => bucket.from);
      const followingDays = buckets.map(bucket => addDays(bucket.to, 1));
      expect([...startDays, addDays(period.to, 1)]).toEqual([
        period.from,
        ...followingDays,
      ]);
    }),
    { seed: 1 },
  );
});

test.each([
  ['a running year selects the current month', '2026-01-01', '2026-06-01'],
  ['a past year selects its December', '2024-01-01', '2024-12-01'],
])('changing the unit of %s', (_, day, expectedFrom) => {
  const month = changePeriodUnit(getPeriod('year', day), 'month', '2026-06-15');
  expect(month.from).toBe(expectedFrom);
});
