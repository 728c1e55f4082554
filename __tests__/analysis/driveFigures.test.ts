import fc from 'fast-check';
import { summarize } from '../../src/analysis/summary';
import { median, sum } from '../../src/utils/numbers';
import { computeDriveStats, START } from '../support/samples';

const MILE = 1.609344;
const P = { gear: 'P' };
const windowOf = rows => {
  const { fromT, toT } = computeDriveStats(rows);
  return [fromT, toT].map(t => (t - START) / 1000);
};

describe('the stretch that counts', () => {
  it('runs from the last parked sample to the first of the final stop', () => {
    expect(
      windowOf([[0, P], [10, P], [20], [30, P], [40], [50, P], [60, P]]),
    ).toEqual([10, 50]);
  });

  it('starts at the first moving sample after a gap, but not after exactly 120 s', () => {
    expect(windowOf([[0, P], [121], [131]])).toEqual([121, 131]);
    expect(windowOf([[0, P], [120], [130]])).toEqual([0, 130]);
  });

  it('is empty when the car never moves', () => {
    expect(
      computeDriveStats(
        [
          [0, P],
          [600, P],
        ],
        { odometerKm: 5 },
      ),
    ).toMatchObject({
      durationS: 0,
      distanceKm: 0,
      avgSpeed: null,
      gapS: 0,
    });
  });

  it('gives no figure for what no sample holds', () => {
    const none = {
      distanceKm: null,
      maxSpeed: null,
      energyUsedKwh: null,
      energyNetKwh: null,
      whPerKm: null,
      climbM: null,
      socEnd: null,
    };
    expect(computeDriveStats([])).toMatchObject({ ...none, durationS: null });
    expect(computeDriveStats([[0], [10]])).toMatchObject({
      ...none,
      durationS: 10,
    });
  });
});

describe.each([
  ['rounds', Math.round],
  ['cuts off', Math.floor],
])('a stream that %s the odometer', (_, step) => {
  const polled = miles => ({ odometerKm: miles * MILE });
  const frame = miles => ({
    odometerKm: (step(miles * 10) / 10) * MILE,
    coarse: true,
  });

  it('leaves the polled distance exact', () => {
    const { distanceKm, durationS } = computeDriveStats([
      [0, { ...P, ...polled(100.06) }],
      [1, { ...P, ...frame(100.06) }],
      [2, frame(100.07)],
      [30, polled(100.54)],
      [31, frame(100.56)],
      [60, { ...P, ...frame(101.04) }],
      [75, { ...P, ...polled(101.04) }],
    ]);
    expect(distanceKm).toBeCloseTo(0.98 * MILE, 4);
    expect(durationS).toBe(59);
  });

  it('counts each of its steps when no poll comes', () => {
    const rows = [100, 100.1, 100.2, 100.3].map((miles, s) => [
      s,
      frame(miles + 0.01),
    ]);
    expect(computeDriveStats(rows).distanceKm).toBeCloseTo(0.3 * MILE, 4);
  });
});

it('ignores changes of height under 5 m', () => {
  const heights = [100, 104, 99, 103, 106, 110, 112, 109, 111, 102];
  expect(
    computeDriveStats(heights.map((elevationM, s) => [s, { elevationM }])),
  ).toMatchObject({ climbM: 12, descentM: 10 });
});

it('agrees with the rules worked out over the whole list, on any log', () => {
  const row = fc.record({
    stepS: fc.constantFrom(0.25, 1, 2, 3, 22, 120, 121, 900),
    gear: fc.constantFrom('D', 'D', 'R', 'N', 'P', undefined),
    powerKw: fc.integer({ min: -60, max: 250 }),
    km: fc.integer({ min: 0, max: 3 }),
  });
  const property = fc.property(
    fc.array(row, { minLength: 1, maxLength: 30 }),
    generatedRows => {
      const isInGear = each => !!each?.gear && each.gear !== 'P';
      const rows = generatedRows.map((each, index) =>
        isInGear(each) || isInGear(generatedRows[index - 1])
          ? each
          : { ...each, km: 0 },
      );
      const all = rows.map(({ gear, powerKw }, n) => {
        const km = sum(rows.slice(0, n + 1).map(each => each.km));
        const t = 1000 * sum(rows.slice(0, n + 1).map(each => each.stepS));
        return {
          t,
          gear,
          powerKw,
          odometerKm: 1 + km,
          ratedRangeKm: 400 - km,
          energyAddedKwh: 20,
          rangeAddedKm: 100,
        };
      });
      const moving = all.map(isInGear);
      const first = moving.indexOf(true);
      fc.pre(first >= 0);
      const start = first > 0 && rows[first].stepS <= 120 ? first - 1 : first;
      const drive = all.slice(start, moving.lastIndexOf(true) + 2);
      const steps = drive.slice(1).map((sample, n) => ({
        s: (sample.t - drive[n].t) / 1000,
        km: sample.odometerKm - drive[n].odometerKm,
      }));
      const counted = n => (steps[n]?.s <= 120 ? steps[n].s : 0);
      const kwh = drive.map(
        ({ powerKw }, n) => (powerKw * (counted(n - 1) + counted(n))) / 7200,
      );
      const gaps = steps.filter(({ s }) => s > 120);
      const km = sum(steps.map(each => each.km));
      const byPower = !gaps.length && median(steps.map(({ s }) => s)) <= 2;

      expect(summarize('drive', all).stats).toMatchObject({
        durationS: sum(steps.map(({ s }) => s)),
        gapS: sum(gaps.map(({ s }) => s)),
        distanceKm: km,
        coveredKm: km - sum(gaps.map(each => each.km)),
        energyUsedKwh: expect.closeTo(sum(kwh.filter(part => part > 0)), 4),
        energyRegenKwh: expect.closeTo(-sum(kwh.filter(part => part < 0)), 4),
        energyNetKwh: expect.closeTo(byPower ? sum(kwh) : km * 0.2, 4),
      });
    },
  );
  fc.assert(property, { seed: 5, numRuns: 500 });
});

it('has no distance from a single odometer reading', () => {
  expect(
    computeDriveStats([[0, { odometerKm: 100 }], [60]]).distanceKm,
  ).toBeNull();
});

it('has no top speed when no sample in gear has a speed', () => {
  expect(computeDriveStats([[0, P], [10], [20, P]]).maxSpeed).toBeNull();
});

it('takes the exact odometer of a stop from the first poll that has one', () => {
  const { distanceKm } = computeDriveStats([
    [0, { odometerKm: 100 * MILE }],
    [60, { ...P, odometerKm: 101 * MILE, coarse: true }],
    [70, P],
    [80, { ...P, odometerKm: 101.04 * MILE }],
  ]);
  expect(distanceKm).toBeCloseTo(1.04 * MILE, 4);
});

describe('movement between two parked samples', () => {
  const createParkedFields = odometerKm => ({ ...P, odometerKm });

  it('counts when the whole drive lies in a gap', () => {
    expect(
      computeDriveStats([
        [0, createParkedFields(100)],
        [10, createParkedFields(100)],
        [910, createParkedFields(120)],
        [920, createParkedFields(120)],
      ]),
    ).toMatchObject({
      distanceKm: 20,
      durationS: 900,
      gapS: 900,
      whPerKm: null,
    });
  });

  it('makes the stop after it the final one', () => {
    const rows = [
      [0, { odometerKm: 99 }],
      [60, createParkedFields(100)],
      [960, createParkedFields(120)],
      [970, createParkedFields(120)],
    ];
    expect(computeDriveStats(rows)).toMatchObject({
      distanceKm: 21,
      durationS: 960,
    });
  });

  it('does not count before the first sample in gear', () => {
    const rows = [
      [0, createParkedFields(100)],
      [900, createParkedFields(120)],
      [960, { odometerKm: 121 }],
    ];
    expect(computeDriveStats(rows)).toMatchObject({
      distanceKm: 1,
      durationS: 60,
    });
  });
});
