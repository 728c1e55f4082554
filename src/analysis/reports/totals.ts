import type { Maybe } from '../../types/common';
import type { RecordingKind, RecordingStatsRow } from '../../types/recording';
import type { RecordingStats } from '../../types/summary';
import { isKnown, sum } from '../../utils/numbers';
import { LEAST_KM } from '../summary/stats';

/** A charge that ends at this battery level or above is a charge to max. */
export const CHARGE_TO_MAX_SOC = 99;

export const selectStats = (
  recordings: RecordingStatsRow[],
  kind: RecordingKind,
): RecordingStats[] =>
  recordings.filter(row => row.kind === kind).map(row => row.stats);

/** Returns 0 for an empty list, and null if every value of a non-empty list is missing. */
export function sumKnown(values: Maybe<number>[]): number | null {
  const knownValues = values.filter(isKnown);
  return values.length > 0 && knownValues.length === 0
    ? null
    : sum(knownValues);
}

/** Energy used and the distance that it covers. */
export interface EnergyUse {
  distanceKm: number;
  energyKwh: number;
}

/** Excludes a drive that lacks either value, so that the quotient is unbiased. */
export function sumEnergyUse(drives: RecordingStats[]): EnergyUse {
  const total = { distanceKm: 0, energyKwh: 0 };
  for (const { coveredKm, energyUsedKwh } of drives) {
    if (isKnown(coveredKm) && isKnown(energyUsedKwh)) {
      total.distanceKm += coveredKm;
      total.energyKwh += energyUsedKwh;
    }
  }
  return total;
}

/** In Wh/km. Null if `distanceKm` is below `minDistanceKm`. */
export const computeConsumption = (
  { distanceKm, energyKwh }: EnergyUse,
  minDistanceKm: number,
): number | null =>
  distanceKm >= minDistanceKm ? (energyKwh * 1000) / distanceKm : null;

/** Metric, with durations in seconds. Null is "not available". */
export function computeTotals(recordings: RecordingStatsRow[]) {
  const drives = selectStats(recordings, 'drive');
  const charges = selectStats(recordings, 'charge');
  const energyUse = sumEnergyUse(drives);
  return {
    driveCount: drives.length,
    distanceKm: sumKnown(drives.map(drive => drive.distanceKm)),
    drivingS: sumKnown(drives.map(drive => drive.durationS)),
    energyUsedKwh: sumKnown(drives.map(drive => drive.energyUsedKwh)),
    energyRegenKwh: sumKnown(drives.map(drive => drive.energyRegenKwh)),
    isEnergyApproximate: drives.some(drive => drive.energyApproximate),
    coveredKm: energyUse.distanceKm,
    whPerKm: computeConsumption(energyUse, LEAST_KM),
    chargeCount: charges.length,
    chargeToMaxCount: charges.filter(
      ({ socEnd }) => isKnown(socEnd) && socEnd >= CHARGE_TO_MAX_SOC,
    ).length,
    chargingS: sumKnown(charges.map(charge => charge.durationS)),
    energyAddedKwh: sumKnown(charges.map(charge => charge.energyAddedKwh)),
    isAddedEstimated: charges.some(charge => charge.addedEstimated),
  };
}

export type Totals = ReturnType<typeof computeTotals>;

/** False for a drive that never moved, a charge that never began, or no samples. */
export const hasActivity = ({ stats }: RecordingStatsRow): boolean =>
  isKnown(stats.durationS) && stats.durationS > 0;

export const hasRecordings = (totals: Totals): boolean =>
  totals.driveCount + totals.chargeCount > 0;
