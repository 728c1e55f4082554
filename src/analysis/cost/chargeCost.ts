import type { Maybe } from '../../types/common';
import type { Place, Rate, Tariff } from '../../types/places';
import type { RecordingStatsRow } from '../../types/recording';
import { DAY, MINUTE } from '../../utils/clock';
import { isKnown, sum } from '../../utils/numbers';
import { dayOf, offsetAt } from '../../utils/zone';
import { findPlace } from '../places/findPlace';
import { QUARTER_MS } from '../summary/charge';

type Charge = Pick<RecordingStatsRow, 'zone' | 'stats'>;

/** The energy that was added to the battery at one rate. */
interface CostPart {
  tariff: Tariff;
  rate: Rate;
  addedKwh: number;
  /** Without the charging loss. */
  amount: number;
}

type UnpricedReason =
  'noPosition' | 'noPlace' | 'noTariff' | 'beforeTariff' | 'noEnergy';

export type ChargeCost = { place: Place | null } & (
  | { source: 'entered'; amount: number }
  | {
      source: 'tariff';
      amount: number;
      parts: CostPart[];
      lossKwh: number;
      lossAmount: number;
    }
  | { source: 'unpriced'; amount: null; reason: UnpricedReason }
);

/** Returns the tariff in force on the `YYYY-MM-DD` `day`. `tariffs` is sorted by `fromDay`. */
export const findTariff = (
  tariffs: Tariff[],
  day: string,
): Tariff | undefined => tariffs.filter(({ fromDay }) => fromDay <= day).pop();

/** Returns the rate in force at time `t`, and the time at which it may next change. */
function findRate(tariffs: Tariff[], t: number, zone: string) {
  const msOfDay = (t + offsetAt(t, zone)) % DAY;
  const rates = findTariff(tariffs, dayOf(t, zone))?.rates ?? [];
  const startedCount = rates.filter(
    ({ fromMinute }) => fromMinute * MINUTE <= msOfDay,
  ).length;
  const nextRate = rates[startedCount];
  return {
    rate: rates[startedCount - 1] ?? rates[rates.length - 1] ?? null,
    untilT: t - msOfDay + (nextRate ? nextRate.fromMinute * MINUTE : DAY),
  };
}

/**
 * Distributes the energy added over the rates in force, in kWh. The key null
 * holds energy from before the first tariff. Power is taken as constant within
 * a quarter of an hour; UTC offsets change only between quarters.
 */
function splitEnergyByRate(
  { stats, zone }: Charge,
  tariffs: Tariff[],
): Map<Rate | null, number> {
  const kwhByRate = new Map<Rate | null, number>();
  const { fromT, toT, addedByQuarterKwh = [] } = stats;
  if (!isKnown(fromT) || !isKnown(toT)) {
    return kwhByRate;
  }
  addedByQuarterKwh.forEach((quarterKwh, index) => {
    const quarterT = (Math.floor(fromT / QUARTER_MS) + index) * QUARTER_MS;
    const startT = Math.max(quarterT, fromT);
    // At least 1 ms long, for a charge that ends exactly on the quarter.
    const endT = Math.max(Math.min(quarterT + QUARTER_MS, toT), startT + 1);
    let t = startT;
    while (quarterKwh > 0 && t < endT) {
      const { rate, untilT } = findRate(tariffs, t, zone);
      const fraction = (Math.min(untilT, endT) - t) / (endT - startT);
      kwhByRate.set(rate, (kwhByRate.get(rate) ?? 0) + quarterKwh * fraction);
      t = untilT;
    }
  });
  return kwhByRate;
}

const createUnpricedCost = (
  place: Place | null,
  reason: UnpricedReason,
): ChargeCost => ({
  place,
  source: 'unpriced',
  amount: null,
  reason,
});

function calculateTariffCost(charge: Charge, place: Place): ChargeCost {
  const kwhByRate = splitEnergyByRate(charge, place.tariffs);
  if (kwhByRate.size === 0 && charge.stats.energyAddedKwh !== 0) {
    return createUnpricedCost(place, 'noEnergy');
  }
  if (kwhByRate.has(null)) {
    return createUnpricedCost(place, 'beforeTariff');
  }
  const parts = place.tariffs
    .flatMap(tariff =>
      tariff.rates.map(rate => {
        const addedKwh = kwhByRate.get(rate) ?? 0;
        return { tariff, rate, addedKwh, amount: addedKwh * rate.pricePerKwh };
      }),
    )
    .filter(part => part.addedKwh > 0);
  const lostPerAddedKwh = place.lossPercent / (100 - place.lossPercent);
  const addedAmount = sum(parts.map(part => part.amount));
  const lossAmount = addedAmount * lostPerAddedKwh;
  return {
    place,
    source: 'tariff',
    amount: addedAmount + lossAmount,
    parts,
    lossKwh: sum(parts.map(part => part.addedKwh)) * lostPerAddedKwh,
    lossAmount,
  };
}

/** `enteredAmount`, the owner's total for this charge, overrides the place's tariffs. */
export function calculateChargeCost(
  charge: Charge,
  places: Place[],
  enteredAmount: Maybe<number>,
): ChargeCost {
  const { startPosition } = charge.stats;
  const place = findPlace(places, startPosition);
  if (isKnown(enteredAmount)) {
    return { place, source: 'entered', amount: enteredAmount };
  }
  if (!place) {
    return createUnpricedCost(null, startPosition ? 'noPlace' : 'noPosition');
  }
  return place.tariffs.length === 0
    ? createUnpricedCost(place, 'noTariff')
    : calculateTariffCost(charge, place);
}
