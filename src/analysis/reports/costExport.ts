import type { TFunction } from 'i18next';
import type { CsvColumn, PdfBlock } from '../../types/exports';
import { createColumnBuilder } from '../../utils/csvColumns';
import type { Format } from '../../utils/format';
import type { MoneyFormat } from '../../utils/money';
import {
  summarizeCosts,
  summarizeCostsInDays,
  type CostedCharge,
} from '../cost/costReport';
import { type DayRange } from './period';

export interface PeriodCosts {
  charges: CostedCharge[];
  money: MoneyFormat;
}

/** The cost and the number of unpriced charges in each row's days. */
export function buildCostColumns(
  t: TFunction,
  format: Format,
  { charges, money }: PeriodCosts,
): CsvColumn<DayRange>[] {
  const builder = createColumnBuilder<DayRange>(format);
  const summarizeDays = (days: DayRange) => summarizeCostsInDays(charges, days);
  return [
    builder.createNumberColumn(
      t('cost.title'),
      days => summarizeDays(days).amount,
      {
        unit: money.currency,
        decimals: money.fractionDigits,
      },
    ),
    builder.createNumberColumn(
      t('reports.unpricedCharges'),
      days => summarizeDays(days).unpricedCount,
    ),
  ];
}

/** Empty if no charge has a price. */
export function buildCostBlocks(
  t: TFunction,
  format: Format,
  { charges, money }: PeriodCosts,
): PdfBlock[] {
  const { amount, pricedCount, unpricedCount } = summarizeCosts(charges);
  if (amount === null) {
    return [];
  }
  const figures = [
    {
      label: t('cost.title'),
      measure: { value: money.formatAmount(amount) },
      note: t('cost.pricedCharges', { count: pricedCount }),
    },
    {
      label: t('reports.unpricedCharges'),
      measure: { value: format.number(unpricedCount) },
    },
  ];
  return [{ kind: 'figures', figures }];
}
