import type { TFunction } from 'i18next';
import type {
  CsvTable,
  PdfBlock,
  PdfChart,
  PdfDocument,
  PdfTable,
} from '../../types/exports';
import type { RecordingKind } from '../../types/recording';
import type { Vehicle } from '../../types/vehicle';
import { createColumnBuilder } from '../../utils/csvColumns';
import type { Format } from '../../utils/format';
import {
  buildBucketChart,
  buildBucketHeaders,
  buildBucketRows,
  CHART_METRIC_KEYS,
  type ChartMetricKey,
} from './bucketViews';
import {
  buildConsumptionChart,
  CONSUMPTION_FACTORS,
  describeConsumptionChart,
} from './consumptionCharts';
import {
  buildCostBlocks,
  buildCostColumns,
  type PeriodCosts,
} from './costExport';
import { BUCKET_UNITS, formatPeriod } from './period';
import {
  buildTotalsFigures,
  describeBaseline,
  describeTotals,
  formatMetric,
  METRIC_KEYS,
  METRICS,
  type MetricKey,
} from './totalsFigures';
import type { Bucket, TotalsReport } from './totalsReport';

interface TotalsContent {
  vehicle: Vehicle;
  report: TotalsReport;
  costs: PeriodCosts;
}

/** One row for each bucket up to today. There is no total row, so columns can be summed. */
export function buildTotalsCsv(
  t: TFunction,
  format: Format,
  { vehicle, report, costs }: TotalsContent,
): CsvTable<Bucket> {
  const builder = createColumnBuilder<Bucket>(format);
  const createMetricColumn = (key: MetricKey) => {
    const { quantity } = METRICS[key];
    const label = t(`reports.metrics.${key}`);
    const getValue = (bucket: Bucket) => bucket.totals[key];
    if (quantity === 'count') {
      return builder.createNumberColumn(label, getValue);
    }
    if (quantity === 'duration') {
      const unit = t('reports.seconds');
      return builder.createNumberColumn(label, getValue, { unit, decimals: 0 });
    }
    return builder.createQuantityColumn(label, quantity, getValue);
  };
  return {
    columns: [
      builder.createTextColumn(t('reports.csv.car'), () =>
        format.carName(vehicle),
      ),
      builder.createTextColumn(t('reports.csv.from'), bucket => bucket.from),
      builder.createTextColumn(t('reports.csv.to'), bucket => bucket.to),
      ...METRIC_KEYS.drive.map(createMetricColumn),
      builder.createQuantityColumn(
        t('reports.csv.coveredDistance'),
        'distance',
        bucket => bucket.totals.coveredKm,
      ),
      ...METRIC_KEYS.charge.map(createMetricColumn),
      ...buildCostColumns(t, format, costs),
    ],
    rows: report.buckets.filter(bucket => !bucket.isFuture),
  };
}

const buildBucketTable = (
  t: TFunction,
  format: Format,
  report: TotalsReport,
): PdfTable => ({
  kind: 'table',
  title: t(`reports.buckets.titles.${BUCKET_UNITS[report.period.unit]}`),
  columns: buildBucketHeaders(t, format, CHART_METRIC_KEYS, report).map(
    (header, index) => ({ header, numeric: index > 0 }),
  ),
  rows: buildBucketRows(t, format, CHART_METRIC_KEYS, report).map(
    row => row.cells,
  ),
  totals: [
    t('reports.buckets.total'),
    ...CHART_METRIC_KEYS.map(
      key => formatMetric(t, format, key, report.totals).value,
    ),
  ],
});

const buildConsumptionBlocks = (
  t: TFunction,
  format: Format,
  report: TotalsReport,
) =>
  CONSUMPTION_FACTORS.flatMap((factor): PdfBlock[] => {
    const chart = buildConsumptionChart(t, format, factor, report.drives);
    if (chart.bars.length === 0) {
      return [];
    }
    return [
      { kind: 'bars', chart },
      { kind: 'note', text: describeConsumptionChart(t, format, factor) },
    ];
  });

export function buildTotalsPdf(
  t: TFunction,
  format: Format,
  { vehicle, report, costs }: TotalsContent,
): PdfDocument {
  const buildFigures = (kind: RecordingKind): PdfBlock => ({
    kind: 'figures',
    title: t(`reports.kinds.${kind}.title`),
    figures: buildTotalsFigures(t, format, kind, report),
  });
  const buildChart = (key: ChartMetricKey): PdfChart => ({
    kind: 'bars',
    chart: buildBucketChart(t, format, key, report),
  });
  return {
    title: t('reports.pdf.title', { period: formatPeriod(t, report.period) }),
    subtitle: `${format.carName(vehicle)} · ${format.modelAndYear(vehicle)}`,
    blocks: [
      buildFigures('drive'),
      buildFigures('charge'),
      ...buildCostBlocks(t, format, costs),
      {
        kind: 'note',
        text: [
          describeTotals(t, format, 'drive', report.totals),
          describeTotals(t, format, 'charge', report.totals),
          describeBaseline(t, format, report),
        ].join(' '),
      },
      {
        kind: 'chartPair',
        charts: [buildChart('distanceKm'), buildChart('whPerKm')],
      },
      {
        kind: 'chartPair',
        charts: [buildChart('energyUsedKwh'), buildChart('energyAddedKwh')],
      },
      ...buildConsumptionBlocks(t, format, report),
      buildBucketTable(t, format, report),
    ],
  };
}
