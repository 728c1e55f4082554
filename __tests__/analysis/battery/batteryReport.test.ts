import fc from 'fast-check';
import {
  buildEstimateFigures,
  listRequirements,
} from '../../../src/analysis/battery/batteryFigures';
import {
  buildBatteryReport,
  computeCurrentShare,
  computeHealth,
} from '../../../src/analysis/battery/batteryReport';
import { buildTrendChart } from '../../../src/analysis/battery/trendChart';
import { i18n } from '../../../src/locales';
import { sum } from '../../../src/utils/numbers';
import { KM_PER_MILE, METRIC } from '../../../src/utils/units';
import { aFormat } from '../../support/format';
import { AS_NEW_KWH, simulatePack } from './simulatedPack';

const { t } = i18n;

const estimateHealth = (readings, charges = []) =>
  computeHealth(buildBatteryReport(readings, charges), AS_NEW_KWH);

const overrideStats = (charge, stats) => ({
  ...charge,
  stats: { ...charge.stats, ...stats },
});

const packArbitrary = fc.record({
  seed: fc.nat(1e6),
  dayCount: fc.oneof(
    fc.integer({ min: 10, max: 30 }),
    fc.integer({ min: 31, max: 500 }),
  ),
  initialHealth: fc.integer({ min: 70, max: 100 }),
});

const assertProperty = (...parameters) =>
  fc.assert(fc.property(...parameters), { seed: 1, numRuns: 200 });

describe('health of a simulated pack', () => {
  test('is within one point, with or without recorded charges', () => {
    assertProperty(packArbitrary, fc.boolean(), (options, hasCharges) => {
      const { readings, charges, health } = simulatePack(options);
      const estimate = estimateHealth(readings, hasCharges ? charges : []);
      expect(Math.abs(estimate - health)).toBeLessThan(1);
    });
  });

  test('is within one point from imported charges alone', () => {
    const { charges, health } = simulatePack();
    expect(Math.abs(estimateHealth([], charges) - health)).toBeLessThan(1);
  });

  test.each(['ratedRangeKm', 'rangeAddedKm'])(
    'moves by less than half a point for one outlier in %s',
    field => {
      const factorArbitrary = fc.constantFrom(0.01, 0.5, 0.9, 1.1, 2, 100);
      assertProperty(
        packArbitrary,
        fc.nat(9),
        factorArbitrary,
        (options, daysAgo, factor) => {
          const { readings } = simulatePack(options);
          const baseline = estimateHealth(readings);
          readings[readings.length - 1 - daysAgo][field] *= factor;
          expect(baseline).not.toBeNull();
          expect(Math.abs(estimateHealth(readings) - baseline)).toBeLessThan(
            0.5,
          );
        },
      );
    },
  );

  test('is unaffected by a wheel setting that changes the rated consumption', () => {
    const { readings, health } = simulatePack({
      getKwhPerKm: dayIndex => (dayIndex < 300 ? 0.15 : 0.163),
    });
    expect(Math.abs(estimateHealth(readings) - health)).toBeLessThan(1);
  });

  test('is null without an as-new value', () => {
    const report = buildBatteryReport(simulatePack().readings, []);
    expect(computeHealth(report, undefined)).toBeNull();
  });
});

describe('observations', () => {
  const { readings, charges } = simulatePack({ dayCount: 30 });

  test('a day with a daily reading and a charge counts once', () => {
    expect(buildBatteryReport(readings, charges).observations).toHaveLength(30);
  });

  test('a charge repeated in daily readings counts once', () => {
    expect(buildBatteryReport(readings, charges).consumptionSampleCount).toBe(
      charges.length,
    );
  });

  test.each([
    ['below 40 %', { soc: 39, usableSoc: 39 }],
    ['of a cold pack', { soc: 80, usableSoc: 77 }],
  ])('a reading %s is excluded', (_, levels) => {
    const report = buildBatteryReport([{ ...readings[0], ...levels }], []);
    expect(report.observations).toEqual([]);
  });
});

describe('insufficient data', () => {
  const listProgress = report =>
    listRequirements(t, report).map(
      ({ label, progressText }) => `${label}: ${progressText}`,
    );
  const listFigureLabels = report =>
    buildEstimateFigures(t, aFormat(), report).map(figure => figure.label);

  test('nine readings give no figure', () => {
    const report = buildBatteryReport(
      simulatePack({ dayCount: 9 }).readings,
      [],
    );
    expect(listFigureLabels(report)).toEqual([]);
    expect(computeHealth(report, AS_NEW_KWH)).toBeNull();
  });

  test('each missing input is listed with its count', () => {
    const report = buildBatteryReport(
      simulatePack({ dayCount: 4 }).readings,
      [],
    );
    expect(listProgress(report)).toEqual([
      'Days with a reading: 4 of 10',
      'Charges seen: 2 of 3',
      'Charges recorded: 0 of 3',
    ]);
  });

  test('readings without charge counters give a full range but no capacity', () => {
    const readings = simulatePack().readings.map(reading => ({
      ...reading,
      energyAddedKwh: null,
    }));
    expect(listFigureLabels(buildBatteryReport(readings, []))).toEqual([
      'Full range',
    ]);
  });

  test('old readings do not complete a few recent ones', () => {
    const { readings } = simulatePack();
    const report = buildBatteryReport(
      [...readings.slice(0, 60), ...readings.slice(-3)],
      [],
    );
    expect(report.capacity).toMatchObject({
      estimate: null,
      availableCount: 3,
    });
  });
});

describe('capacity from charging', () => {
  const { charges, capacityKwh } = simulatePack();

  test('is within 1 kWh of the true capacity', () => {
    const { estimate } = buildBatteryReport([], charges).chargeCapacity;
    expect(Math.abs(estimate.value - capacityKwh)).toBeLessThan(1);
  });

  test.each([
    ['a gain under 20 %', { socStart: 61, socEnd: 80 }],
    ['an unknown start level', { socStart: null }],
    ['energy estimated from power', { addedEstimated: true }],
  ])('excludes a charge with %s', (_, stats) => {
    const report = buildBatteryReport([], [overrideStats(charges[0], stats)]);
    expect(report.chargeCapacity.availableCount).toBe(0);
  });
});

test('the DC share is by energy, among charges of known current', () => {
  const [charge] = simulatePack().charges;
  const charges = [
    { current: 'AC', energyAddedKwh: 10 },
    { current: 'AC', energyAddedKwh: 10 },
    { current: 'DC', energyAddedKwh: 60 },
    { current: null, energyAddedKwh: 40 },
  ].map(stats => overrideStats(charge, stats));
  expect(computeCurrentShare(buildBatteryReport([], charges), 'DC')).toBe(75);
});

describe('trend', () => {
  const report = buildBatteryReport(simulatePack().readings, []);
  const { trend } = report.capacity;

  test('uses every reading once', () => {
    expect(sum(trend.map(point => point.valueCount))).toBe(365);
  });

  test('shows the simulated wear of 3 % a year', () => {
    const lossKwh = trend[0].value - trend[trend.length - 1].value;
    expect(lossKwh).toBeCloseTo(0.03 * AS_NEW_KWH, 0);
  });

  test('converts the odometer, the range and its band to miles', () => {
    const format = aFormat({ ...METRIC, distanceUnit: 'mi' });
    const chart = buildTrendChart(t, format, report, 'fullRange', 'odometer');
    const [{ x, y, band }] = chart.series[0].points;
    const [point] = report.fullRange.trend;
    expect([x, y, ...band]).toEqual(
      [point.odometerKm, point.value, ...point.band].map(km =>
        expect.closeTo(km / KM_PER_MILE),
      ),
    );
  });

  test('has date ticks at the starts of months', () => {
    const { x } = buildTrendChart(t, aFormat(), report, 'capacity', 'date');
    const { ticks } = x.scale(
      trend.map(point => point.t),
      3,
    );
    expect(ticks.map(tick => tick.label)).toEqual([
      'Feb ’25',
      'Jun ’25',
      'Oct ’25',
    ]);
  });
});
