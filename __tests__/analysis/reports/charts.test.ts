import { plotBars } from '../../../src/analysis/geometry/bars';
import { buildBucketChart } from '../../../src/analysis/reports/bucketViews';
import { buildConsumptionChart } from '../../../src/analysis/reports/consumptionCharts';
import { buildTotalsCsv } from '../../../src/analysis/reports/totalsExport';
import { summarize } from '../../../src/analysis/summary';
import { i18n } from '../../../src/locales';
import { getMoneyFormat } from '../../../src/utils/money';
import { KM_PER_MILE, METRIC } from '../../../src/utils/units';
import { aVehicle } from '../../support/builders';
import { aFormat } from '../../support/format';
import { steadyDrive } from '../../support/samples';
import { createDrive, loadReport, NO_POWER } from './fixtures';

const { t } = i18n;
const metric = aFormat();
const imperial = aFormat({ ...METRIC, distanceUnit: 'mi', tempUnit: 'F' });

const createStats = (outsideTempC, coveredKm, energyUsedKwh) => ({
  outsideTempC,
  coveredKm,
  energyUsedKwh,
});

const listBars = chart => chart.bars.map(({ tick, value }) => [tick, value]);

describe('consumption by temperature', () => {
  const buildChart = (drives, format = metric) =>
    buildConsumptionChart(t, format, 'temperature', drives);

  test('weights the drives of a bin by distance', () => {
    const drives = [createStats(-4, 10, 3), createStats(-0.1, 90, 17)];
    expect(listBars(buildChart(drives))).toEqual([['-5', 200]]);
  });

  test('keeps an empty bin between two filled ones', () => {
    const drives = [createStats(2, 10, 2), createStats(12, 10, 1.5)];
    expect(listBars(buildChart(drives))).toEqual([
      ['0', 200],
      ['5', null],
      ['10', 150],
    ]);
  });

  test('uses bins of 10 °F and values in Wh/mi', () => {
    const chart = buildChart([createStats(20, 10, 2)], imperial);
    expect(listBars(chart)).toEqual([['60', 200 * KM_PER_MILE]]);
  });

  test.each([
    ['under 5 km', createStats(20, 4, 1)],
    ['with an impossible temperature', createStats(900, 50, 10)],
    ['without a temperature', createStats(null, 50, 10)],
  ])('has no bar for a drive %s', (_, stats) => {
    expect(buildChart([stats]).bars).toEqual([]);
  });

  test('has ticks at the edges of the bins', () => {
    const chart = buildChart([createStats(2, 10, 2), createStats(7, 10, 2)]);
    expect(plotBars(chart, { width: 200, height: 100 }).xTicks).toEqual([
      { at: 0, label: '0' },
      { at: 100, label: '5' },
      { at: 200, label: '10' },
    ]);
  });
});

test('a drive at 72 km/h and 18 kW is 250 Wh/km in the band from 60 km/h', () => {
  const { stats } = summarize('drive', steadyDrive(600));
  const chart = buildConsumptionChart(t, metric, 'speed', [stats]);
  expect(listBars(chart)).toEqual([['60', 250]]);
});

test('a speed band with under 2 % of the distance has no bar', () => {
  const speedBands = [
    [10, -1],
    [990, 148.5],
  ];
  const chart = buildConsumptionChart(t, metric, 'speed', [{ speedBands }]);
  expect(listBars(chart)).toEqual([['20', 150]]);
});

describe('a running week', () => {
  const loadWeek = stats =>
    loadReport([createDrive('2026-06-02T08:00:00Z', stats)], {
      unit: 'week',
      now: '2026-06-03T12:00:00Z',
    });

  const getCsvColumn = (report, header, charges = []) => {
    const costs = { charges, money: getMoneyFormat('en-GB', 'EUR') };
    const { columns, rows } = buildTotalsCsv(t, imperial, {
      vehicle: aVehicle(),
      report,
      costs,
    });
    return rows.map(columns.find(column => column.header === header).getCell);
  };

  test('has bars in the car’s unit, and none for future days', async () => {
    const report = await loadWeek({ distanceKm: 10 * KM_PER_MILE });
    const { bars } = buildBucketChart(t, imperial, 'distanceKm', report);
    expect(bars.map(bar => bar.value)).toEqual([
      0,
      expect.closeTo(10),
      0,
      ...Array(4).fill(null),
    ]);
  });

  test('exports one row for each day up to today, in the car’s unit', async () => {
    const report = await loadWeek({ distanceKm: 10 * KM_PER_MILE });
    expect(getCsvColumn(report, 'Distance (mi)')).toEqual([0, 10, 0]);
  });

  test('exports an unpriced charge as unpriced, not as free', async () => {
    const report = await loadWeek();
    const charges = [
      {
        recording: { day: '2026-06-01', stats: {} },
        cost: { source: 'entered', amount: 12.5 },
      },
      {
        recording: { day: '2026-06-02', stats: {} },
        cost: { source: 'unpriced', amount: null },
      },
    ];
    expect(getCsvColumn(report, 'Charging cost (EUR)', charges)).toEqual([
      12.5,
      null,
      null,
    ]);
    expect(getCsvColumn(report, 'Unpriced charges', charges)).toEqual([
      0, 1, 0,
    ]);
  });

  test('exports missing energy as an empty cell', async () => {
    const report = await loadWeek(NO_POWER);
    expect(getCsvColumn(report, 'Energy used (kWh)')).toEqual([0, null, 0]);
  });
});
