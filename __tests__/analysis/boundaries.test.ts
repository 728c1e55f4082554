import {
  beginCourse,
  follow,
  isLost,
  isOver,
  kindStartedBy,
} from '../../src/analysis/boundaries';
import { HOUR, MINUTE } from '../../src/utils/clock';

/** One sample a minute, from minute `from` to minute `to`. */
const during = (from, to, fields) =>
  Array.from({ length: to - from + 1 }, (_, n) => ({
    t: (from + n) * MINUTE,
    ...fields,
  }));

const after = (kind, ...stretches) =>
  stretches.flat().reduce(follow, beginCourse(kind));

const state = chargingState => ({ chargingState });

test.each([
  [{ gear: 'D' }, 'drive'],
  [{ gear: 'R', speedKmh: 0 }, 'drive'],
  [{ gear: 'P', chargingState: 'Charging' }, 'charge'],
  [{ chargingState: 'Complete' }, null],
])('%j starts: %s', (fields, kind) => {
  expect(kindStartedBy({ t: 0, ...fields })).toBe(kind);
});

describe('a drive', () => {
  const driving = during(0, 4, { gear: 'D' });

  test.each([{ gear: 'P' }, {}])('ends after ten minutes of %j', parked => {
    expect(isOver(after('drive', driving, during(5, 14, parked)))).toBe(false);
    expect(isOver(after('drive', driving, during(5, 15, parked)))).toBe(true);
  });

  test('goes on while the odometer rises, though no gear is reported', () => {
    const samples = during(0, 20, {}).map((sample, index) => ({
      ...sample,
      odometerKm: 100 + index,
    }));
    expect(isOver(after('drive', samples))).toBe(false);
  });

  test('goes on through a jam, and through several short stops', () => {
    const jam = during(5, 60, { gear: 'D', speedKmh: 0 });
    expect(isOver(after('drive', driving, jam))).toBe(false);
    const stops = [during(0, 8), during(9, 9, { gear: 'D' }), during(10, 18)];
    expect(isOver(after('drive', ...stops))).toBe(false);
  });

  test.each([
    ['stood still', 100, true],
    ['moved', 108, false],
    ['is missing', undefined, false],
  ])(
    'counts silence as parked if the odometer %s: %p, %p',
    (_, odometerKm, over) => {
      const before = during(0, 1, { odometerKm: 100 });
      expect(
        isOver(after('drive', before, during(15, 15, { odometerKm }))),
      ).toBe(over);
    },
  );

  test('is lost after 30 minutes of silence, parked or not', () => {
    const course = after('drive', driving, during(5, 6));
    expect(isLost(course, 29 * MINUTE)).toBe(false);
    expect(isLost(course, 30 * MINUTE)).toBe(true);
  });
});

describe('a charge', () => {
  const charging = during(0, 4, state('Charging'));

  test('waits 30 minutes to begin, whatever the last charge left behind', () => {
    const waiting = after('charge', during(0, 29, state('Complete')));
    expect(isOver(waiting)).toBe(false);
    expect(isLost(waiting, MINUTE)).toBe(true);
    expect(isOver(after('charge', during(0, 30, state('Stopped'))))).toBe(true);
  });

  test.each(['Complete', 'Stopped', 'Disconnected'])('ends on %s', ending => {
    expect(isOver(after('charge', charging, during(5, 5, state(ending))))).toBe(
      true,
    );
  });

  test('ends after ten minutes of readings in another state', () => {
    const until = to =>
      after('charge', charging, during(5, to, state('NoPower')));
    expect(isOver(until(14))).toBe(false);
    expect(isOver(until(15))).toBe(true);
    expect(isOver(follow(until(6), { t: HOUR, ...state('Starting') }))).toBe(
      false,
    );
  });

  test('is lost after 12 hours of silence', () => {
    expect(isLost(after('charge', charging), 11 * HOUR)).toBe(false);
    expect(isLost(after('charge', charging), 12 * HOUR)).toBe(true);
  });
});
