import { HOUR } from '../../src/utils/clock';
import { dayOf, momentsOf, offsetAt } from '../../src/utils/zone';

const at = Date.parse;

test.each([
  ['Europe/Berlin', '2026-10-25T00:59:59Z', 2],
  ['Europe/Berlin', '2026-10-25T01:00:00Z', 1],
  ['Asia/Kathmandu', '2026-01-01T00:00:00Z', 5.75],
  ['America/Los_Angeles', '2026-03-08T10:00:00Z', -7],
  ['UTC', '2026-03-08T00:00:00Z', 0],
])('%s at %s is %d hours ahead', (zone, moment, hours) => {
  expect(offsetAt(at(moment), zone)).toBe(hours * HOUR);
});

test('the day is the local one', () => {
  expect(dayOf(at('2026-07-31T22:30:00Z'), 'Europe/Berlin')).toBe('2026-08-01');
});

test('the hour that comes twice has two moments, and a skipped one moves forward', () => {
  expect(momentsOf(at('2026-10-25T02:30:00Z'), 'Europe/Berlin')).toEqual({
    first: at('2026-10-25T02:30:00+02:00'),
    last: at('2026-10-25T02:30:00+01:00'),
  });
  expect(momentsOf(at('2026-03-29T02:30:00Z'), 'Europe/Berlin').first).toBe(
    at('2026-03-29T03:30:00+02:00'),
  );
});
