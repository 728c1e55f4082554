import type { TFunction } from 'i18next';
import type { Format } from '../../utils/format';
import type { MoneyFormat } from '../../utils/money';
import { calendarDay } from '../../utils/zone';
import { numberAxis } from '../geometry/axes';
import type { Bars } from '../geometry/bars';
import { containsDay } from '../logbook/entries';
import { BUCKET_UNITS, splitPeriod, type Period } from '../reports/period';
import { summarizeCosts, type CostedCharge } from './costReport';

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
      const firstDay = calendarDay(bucket.from);
      const label = firstDay.format(
        t(`reports.buckets.labelFormats.${bucketUnit}`),
      );
      const { amount, unpricedCount } = summarizeCosts(
        charges.filter(({ recording }) => containsDay(bucket, recording.day)),
      );
      const hasUnpriced = unpricedCount > 0;
      return {
        label: hasUnpriced
          ? `${label} · ${t('cost.byPlace.unpriced', { count: unpricedCount })}`
          : label,
        tick: firstDay.format(t(`reports.buckets.tickFormats.${period.unit}`)),
        value: hasUnpriced ? amount : (amount ?? 0),
      };
    }),
  };
}
