import type { TFunction } from 'i18next';
import type { Rate, Tariff } from '../../types/places';
import type { Format } from '../../utils/format';
import type { MoneyFormat } from '../../utils/money';
import type { ChargeCost } from './chargeCost';

/** Such as "€0.31/kWh" or "€0.22 – €0.34/kWh". */
export function formatPriceRange(
  t: TFunction,
  money: MoneyFormat,
  rates: Rate[],
): string {
  const prices = rates.map(rate => rate.pricePerKwh);
  const bounds = new Set([Math.min(...prices), Math.max(...prices)]);
  return t('cost.pricePerKwh', {
    price: [...bounds].map(money.formatPrice).join(' – '),
  });
}

/** Such as "22:00 – 06:00". Undefined for a flat price. */
export function formatRateHours(
  t: TFunction,
  format: Format,
  { rates }: Tariff,
  rate: Rate,
): string | undefined {
  const nextRate = rates[(rates.indexOf(rate) + 1) % rates.length];
  return nextRate && nextRate !== rate
    ? t('cost.tariff.hours', {
        from: format.timeOfDay(rate.fromMinute),
        to: format.timeOfDay(nextRate.fromMinute),
      })
    : undefined;
}

/** Says how the cost was reached, or why the charge is unpriced. */
export function describeCostSource(t: TFunction, cost: ChargeCost): string {
  const place = cost.place?.name;
  return cost.source === 'unpriced'
    ? t(`cost.reasons.${cost.reason}`, { place })
    : t(`cost.charge.${cost.source}`, { place });
}
