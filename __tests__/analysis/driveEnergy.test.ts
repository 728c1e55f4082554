import { summarize } from '../../src/analysis/summary';
import { computeDriveStats, steadyDrive } from '../support/samples';

describe('energy', () => {
  it('gives each sample half the step before it and half the step after', () => {
    expect(
      computeDriveStats([
        [0, { powerKw: 36 }],
        [20, { powerKw: -18 }],
        [80, { powerKw: 72 }],
      ]),
    ).toMatchObject({
      energyUsedKwh: 0.7,
      energyRegenKwh: 0.2,
      energyApproximate: true,
    });
  });

  it('adds none in a gap, and divides by the distance outside it', () => {
    const rows = [
      [0, 100],
      [100, 102],
      [400, 110],
      [500, 112],
    ];
    expect(
      computeDriveStats(
        rows.map(([s, odometerKm]) => [s, { odometerKm }]),
        { powerKw: 18 },
      ),
    ).toMatchObject({
      distanceKm: 12,
      coveredKm: 4,
      gapS: 300,
      energyUsedKwh: 1,
      whPerKm: 250,
    });
  });

  it('treats a short pause as a gap', () => {
    expect(
      computeDriveStats([[0], [30, { afterGap: true }]], { powerKw: 18 }),
    ).toMatchObject({ gapS: 30, energyUsedKwh: 0 });
  });

  it('has no consumption under 0.1 km', () => {
    const computeConsumption = km =>
      computeDriveStats(
        [
          [0, { odometerKm: 100 }],
          [10, { odometerKm: 100 + km }],
        ],
        { powerKw: 9 },
      ).whPerKm;
    expect([computeConsumption(0.09), computeConsumption(0.1)]).toEqual([
      null,
      250,
    ]);
  });

  it('is split by speed, net of regeneration', () => {
    const rows = [
      [0, { speedKmh: 18, powerKw: -9 }],
      [100, { speedKmh: 54, powerKw: 18 }],
    ];
    expect(computeDriveStats(rows).speedBands).toEqual([
      [0.25, -0.125],
      [0, 0],
      [0.75, 0.25],
    ]);
  });
});

describe('net energy', () => {
  const computeNetEnergy = (
    times,
    lastCharge = { energyAddedKwh: 15, rangeAddedKm: 100 },
  ) =>
    computeDriveStats(
      times.map((s, n) => [s, { ratedRangeKm: n ? 290 : 300 }]),
      { powerKw: 36, ...lastCharge },
    ).energyNetKwh;

  it('comes from power when the median step is at most 2 s', () => {
    expect(computeNetEnergy([0, 2, 4, 60])).toBe(0.6);
    expect(computeNetEnergy([0, 1, 4])).toBe(0.04);
  });

  it('comes from the range lost when steps are longer, or there is a gap', () => {
    expect(computeNetEnergy([0, 1, 5])).toBe(1.5);
    expect(computeNetEnergy([0, 1, 2, 3, 200])).toBe(1.5);
  });

  it('takes no ratio from a charge under 5 kWh', () => {
    expect(
      computeNetEnergy([0, 10], { energyAddedKwh: 4.9, rangeAddedKm: 30 }),
    ).toBeNull();
  });
});

describe('power readings that stop halfway', () => {
  const { stats } = summarize(
    'drive',
    steadyDrive(600, 1, seconds => ({
      powerKw: seconds < 300 ? 18 : undefined,
      ratedRangeKm: 300 - seconds / 30,
      energyAddedKwh: 15,
      rangeAddedKm: 100,
    })),
  );

  it('divides the energy by the distance that has power readings', () => {
    expect(stats.whPerKm).toBeCloseTo(250, 1);
  });

  it('marks the energy as approximate', () => {
    expect(stats.energyApproximate).toBe(true);
  });

  it('takes net energy from the range lost', () => {
    expect(stats).toMatchObject({ energyNetKwh: 3, netFromRange: true });
  });
});

describe('a short charging stop within a drive', () => {
  const charging = { gear: 'P', chargingState: 'Charging', powerKw: -150 };
  const stats = computeDriveStats(
    [
      [0, { ratedRangeKm: 100 }],
      [60, { ratedRangeKm: 98 }],
      [120, { ...charging, ratedRangeKm: 105 }],
      [180, { ...charging, ratedRangeKm: 122 }],
      [240, { ratedRangeKm: 130 }],
      [300, { ratedRangeKm: 128 }],
    ],
    { powerKw: 18, energyAddedKwh: 15, rangeAddedKm: 100 },
  );

  it('is not regeneration', () => {
    expect(stats).toMatchObject({ energyRegenKwh: 0, minPowerKw: 0 });
  });

  it('is not regeneration in stream frames, which have no charging state', () => {
    const frame = { gear: 'P', powerKw: -150, coarse: true };
    const rows = [[0], [1, frame], [2, frame], [3]];
    expect(computeDriveStats(rows, { powerKw: 18 }).energyRegenKwh).toBe(0);
  });

  it('does not offset the range lost', () => {
    expect(stats.energyNetKwh).toBe(0.6);
  });
});

it('marks energy as approximate after a fallback from the stream to polling', () => {
  const samples = steadyDrive(1800, 0.25).filter(
    (_, index) => index < 1200 || index % 40 === 0,
  );
  expect(summarize('drive', samples).stats.energyApproximate).toBe(true);
});
