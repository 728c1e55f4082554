import {
  beginCourse,
  follow,
  isLost,
  isOver,
  kindStartedBy,
} from '../../src/analysis/boundaries';
import { HOUR, MINUTE } from '../../src/utils/clock';

/** One sample a minute, from minute `from` to minute `to`. */
const createSamples = (from, to, fields) =>
  Array.from({ length: to - from + 1 }, (_, index) => ({
    t: (from + index) * MINUTE,
    ...fields,
  }));

const buildCourse = (kind, ...sampleLists) =>
  sampleLists.flat().reduce(follow, beginCourse(kind));

test.each([
  [{ gear: 'D' }, 'drive'],
  [{ gear: 'R', speedKmh: 0 }, 'drive'],
  [{ gear: 'P', chargingState: 'Charging' }, 'charge'],
  [{ chargingState: 'Complete' }, null],
])('%j starts: %s', (fields, kind) => {
  expect(kindStartedBy({ t: 0, ...fields })).toBe(kind);
});

describe('a drive', () => {
  const driving = createSamples(0, 4, { gear: 'D' });

  test.each([{ gear: 'P' }, {}])('ends after ten minutes of %j', parked => {
    expect(
      isOver(buildCourse('drive', driving, createSamples(5, 14, parked))),
    ).toBe(false);
    expect(
      isOver(buildCourse('drive', driving, createSamples(5, 15, parked))),
    ).toBe(true);
  });

  test('continues while the odometer rises, though no gear is reported', () => {
    const samples = createSamples(0, 20, {}).map((sample, index) => ({
      ...sample,
      odometerKm: 100 + index,
    }));
    expect(isOver(buildCourse('drive', samples))).toBe(false);
  });

  test('continues through a traffic jam, and through several short stops', () => {
    const jam = createSamples(5, 60, { gear: 'D', speedKmh: 0 });
    expect(isOver(buildCourse('drive', driving, jam))).toBe(false);
    const stops = [
      createSamples(0, 8),
      createSamples(9, 9, { gear: 'D' }),
      createSamples(10, 18),
    ];
    expect(isOver(buildCourse('drive', ...stops))).toBe(false);
  });

  test.each([
    ['stood still', 100, true],
    ['moved', 108, false],
    ['is missing', undefined, false],
  ])(
    'counts silence as parked if the odometer %s: %p, %p',
    (_, odometerKm, expected) => {
      const before = createSamples(0, 1, { odometerKm: 100 });
      expect(
        isOver(
          buildCourse('drive', before, createSamples(15, 15, { odometerKm })),
        ),
      ).toBe(expected);
    },
  );

  test('is lost after 30 minutes of silence, parked or not', () => {
    const course = buildCourse('drive', driving, createSamples(5, 6));
    expect(isLost(course, 29 * MINUTE)).toBe(false);
    expect(isLost(course, 30 * MINUTE)).toBe(true);
  });
});

describe('a charge', () => {
  const charging = createSamples(0, 4, { chargingState: 'Charging' });

  test('waits 30 minutes to begin, whatever state the last charge ended in', () => {
    const waiting = buildCourse(
      'charge',
      createSamples(0, 29, { chargingState: 'Complete' }),
    );
    expect(isOver(waiting)).toBe(false);
    expect(isLost(waiting, MINUTE)).toBe(true);
    expect(
      isOver(
        buildCourse(
          'charge',
          createSamples(0, 30, { chargingState: 'Stopped' }),
        ),
      ),
    ).toBe(true);
  });

  test.each(['Complete', 'Stopped', 'Disconnected'])(
    'ends on %s',
    chargingState => {
      expect(
        isOver(
          buildCourse(
            'charge',
            charging,
            createSamples(5, 5, { chargingState }),
          ),
        ),
      ).toBe(true);
    },
  );

  test('ends after ten minutes of readings in another state', () => {
    const buildCourseUntil = to =>
      buildCourse(
        'charge',
        charging,
        createSamples(5, to, { chargingState: 'NoPower' }),
      );
    expect(isOver(buildCourseUntil(14))).toBe(false);
    expect(isOver(buildCourseUntil(15))).toBe(true);
    expect(
      isOver(
        follow(buildCourseUntil(6), { t: HOUR, chargingState: 'Starting' }),
      ),
    ).toBe(false);
  });

  test('is lost after 12 hours of silence', () => {
    expect(isLost(buildCourse('charge', charging), 11 * HOUR)).toBe(false);
    expect(isLost(buildCourse('charge', charging), 12 * HOUR)).toBe(true);
  });
});
