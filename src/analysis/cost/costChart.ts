import type { TFunction } from 'i18next';
import type { Format } from '../../utils/format';
import type { MoneyFormat } from '../../utils/money';
import { numberAxis } from '../geometry/axes';
import type { Bars } from '../geometry/bars';
import {
  BUCKET_UNITS,
  formatBucketLabel,
  formatBucketTick,
  splitPeriod,
  type Period,
} from '../reports/period';
import { summarizeCostsInDays, type CostedCharge } from './costReport';

export interface CostChartData {
  period: Period;
  charges: CostedCharge[];
}

/** One bar for each day or month. A bucket with only unpriced charges has no value. */
export function buildCostChart(
  t: TFunction,
  format: Format,
  money: MoneyFormat,
  { period, charges }: CostChartData,
): Bars {
  const bucketUnit = BUCKET_UNITS[period.unit];
  return {
    title: t(`cost.chart.${bucketUnit}`),
    hue: 'sky',
    y: {
      ...numberAxis(format, { unit: money.currency }),
      text: money.formatAmount,
    },
    bars: splitPeriod(period).map(bucket => {
      const label = formatBucketLabel(t, period, bucket);
      const { amount, unpricedCount } = summarizeCostsInDays(charges, bucket);
      const hasUnpriced = unpricedCount > 0;
      return {
        label: hasUnpriced
          ? `${label} · ${t('cost.byPlace.unpriced', { count: unpricedCount })}`
          : label,
        tick: formatBucketTick(t, period, bucket),
        value: hasUnpriced ? amount : (amount ?? 0),
      };
    }),
  };
}
