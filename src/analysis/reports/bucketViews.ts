import type { TFunction } from 'i18next';
import type { Format } from '../../utils/format';
import { isKnown } from '../../utils/numbers';
import { numberAxis, quantityAxis } from '../geometry/axes';
import type { Bars } from '../geometry/bars';
import { BUCKET_UNITS, formatBucketLabel, formatBucketTick } from './period';
import { hasRecordings } from './totals';
import { formatMetric, METRICS, type MetricKey } from './totalsFigures';
import type { TotalsReport } from './totalsReport';

export const CHART_METRIC_KEYS = [
  'distanceKm',
  'whPerKm',
  'energyUsedKwh',
  'energyAddedKwh',
  'chargeCount',
  'chargeToMaxCount',
] as const satisfies MetricKey[];

export type ChartMetricKey = (typeof CHART_METRIC_KEYS)[number];

/** One bar for each bucket of the report. */
export function buildBucketChart(
  t: TFunction,
  format: Format,
  key: ChartMetricKey,
  { period, buckets }: TotalsReport,
): Bars {
  const { quantity, hue } = METRICS[key];
  const convertValue = (value: number) =>
    quantity === 'count' ? value : format.convert(quantity, value);
  return {
    title: t(`reports.metrics.${key}`),
    hue,
    y:
      quantity === 'count'
        ? numberAxis(format)
        : quantityAxis(format, quantity, { includes: [1] }),
    bars: buckets.map(bucket => {
      const value = bucket.totals[key];
      return {
        label: formatBucketLabel(t, period, bucket),
        tick: formatBucketTick(t, period, bucket),
        value: isKnown(value) && !bucket.isFuture ? convertValue(value) : null,
      };
    }),
  };
}

/** One row of text for each bucket that has recordings: its label, then the values of `keys`. */
export const buildBucketRows = (
  t: TFunction,
  format: Format,
  keys: readonly MetricKey[],
  { period, buckets }: TotalsReport,
) =>
  buckets
    .filter(bucket => hasRecordings(bucket.totals))
    .map(bucket => ({
      bucket,
      cells: [
        formatBucketLabel(t, period, bucket),
        ...keys.map(key => formatMetric(t, format, key, bucket.totals).value),
      ],
    }));

/** The column headers of `buildBucketRows`, with units. */
export const buildBucketHeaders = (
  t: TFunction,
  format: Format,
  keys: readonly ChartMetricKey[],
  { period }: TotalsReport,
): string[] => [
  t(`reports.buckets.headers.${BUCKET_UNITS[period.unit]}`),
  ...keys.map(key => {
    const { quantity } = METRICS[key];
    const label = t(`reports.buckets.headers.${key}`);
    return quantity === 'count' ? label : `${label} (${format.unit(quantity)})`;
  }),
];
