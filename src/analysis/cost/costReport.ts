import type { RecordingStatsRow } from '../../types/recording';
import { isKnown, sum } from '../../utils/numbers';
import { containsDay, type DayRange } from '../reports/period';
import { sumKnown } from '../reports/totals';
import { LEAST_KM } from '../summary/stats';
import type { ChargeCost } from './chargeCost';

export interface CostedCharge {
  recording: RecordingStatsRow;
  cost: ChargeCost;
}

const sumAmounts = (charges: CostedCharge[]) =>
  sum(charges.map(({ cost }) => cost.amount).filter(isKnown));

const sumAddedKwh = (charges: CostedCharge[]) =>
  sumKnown(charges.map(({ recording }) => recording.stats.energyAddedKwh));

/** `amount` and `pricePerKwh` cover the priced charges, and are null without any. */
export function summarizeCosts(charges: CostedCharge[]) {
  const priced = charges.filter(({ cost }) => cost.source !== 'unpriced');
  const pricedWithEnergy = priced.filter(
    ({ recording }) => recording.stats.energyAddedKwh,
  );
  const pricedKwh = sumAddedKwh(pricedWithEnergy);
  return {
    amount: priced.length > 0 ? sumAmounts(priced) : null,
    pricePerKwh: pricedKwh ? sumAmounts(pricedWithEnergy) / pricedKwh : null,
    pricedCount: priced.length,
    unpricedCount: charges.length - priced.length,
    addedKwh: sumAddedKwh(charges),
  };
}

export const summarizeCostsInDays = (charges: CostedCharge[], days: DayRange) =>
  summarizeCosts(
    charges.filter(({ recording }) => containsDay(days, recording.day)),
  );

/** Total net energy over the distance of the drives that have a net figure. */
function calculateNetKwhPerKm(drives: RecordingStatsRow[]): number | null {
  const measured = drives
    .map(({ stats }) => stats)
    .filter(stats => isKnown(stats.energyNetKwh) && isKnown(stats.distanceKm));
  const distanceKm = sum(
    measured.map(stats => stats.distanceKm).filter(isKnown),
  );
  const netKwh = sum(measured.map(stats => stats.energyNetKwh).filter(isKnown));
  return distanceKm >= LEAST_KM && netKwh > 0 ? netKwh / distanceKm : null;
}

/** Most energy first. The place null holds the charges outside all places. */
function summarizeByPlace(charges: CostedCharge[]) {
  const places = new Set(charges.map(({ cost }) => cost.place));
  return [...places]
    .map(place => ({
      place,
      ...summarizeCosts(charges.filter(({ cost }) => cost.place === place)),
    }))
    .sort((a, b) => (b.addedKwh ?? 0) - (a.addedKwh ?? 0));
}

/**
 * `amountPerKm` is price times consumption. Dividing the total by the distance
 * would count every unpriced or unrecorded charge as free.
 */
export function buildCostReport(
  charges: CostedCharge[],
  drives: RecordingStatsRow[],
) {
  const totals = summarizeCosts(charges);
  const netKwhPerKm = calculateNetKwhPerKm(drives);
  return {
    ...totals,
    charges,
    byPlace: summarizeByPlace(charges),
    netKwhPerKm,
    amountPerKm:
      totals.pricePerKwh === null || netKwhPerKm === null
        ? null
        : totals.pricePerKwh * netKwhPerKm,
  };
}

export type CostReport = ReturnType<typeof buildCostReport>;
