import type { Maybe } from '../../types/common';
import type { RecordingStatsRow } from '../../types/recording';
import type { ChargeCurrent } from '../../types/sample';
import type { BatteryReading } from '../../types/vehicle';
import { isKnown } from '../../utils/numbers';
import { computeTotals, hasActivity, selectStats } from '../reports/totals';
import { computeTrend, estimateLatest, type TimedValue } from './estimates';
import {
  collectChargeCapacities,
  collectObservations,
  type Observation,
} from './observations';
import { collectRatedConsumption, MIN_CHARGE_COUNT } from './ratedConsumption';

const MIN_READING_COUNT = 10;

function analyzeField(
  observations: Observation[],
  field: 'fullRangeKm' | 'capacityKwh',
) {
  const values: TimedValue[] = [];
  for (const observation of observations) {
    const { t, odometerKm } = observation;
    const value = observation[field];
    if (isKnown(value)) {
      values.push({ t, odometerKm, value });
    }
  }
  return {
    ...estimateLatest(values, MIN_READING_COUNT),
    trend: computeTrend(values),
  };
}

/** Both lists hold one car's whole history, oldest first. */
export function buildBatteryReport(
  dailyReadings: BatteryReading[],
  chargeRecordings: RecordingStatsRow[],
) {
  const activeRecordings = chargeRecordings.filter(hasActivity);
  const charges = selectStats(activeRecordings, 'charge');
  const consumptionSamples = collectRatedConsumption(dailyReadings, charges);
  const observations = collectObservations(
    dailyReadings,
    charges,
    consumptionSamples,
  );
  const computeCurrentTotals = (current: ChargeCurrent) =>
    computeTotals(
      activeRecordings.filter(row => row.stats.current === current),
    );

  return {
    observations,
    consumptionSampleCount: consumptionSamples.length,
    kwhPerRatedKm: observations[observations.length - 1]?.kwhPerRatedKm ?? null,
    capacity: analyzeField(observations, 'capacityKwh'),
    fullRange: analyzeField(observations, 'fullRangeKm'),
    chargeCapacity: estimateLatest(
      collectChargeCapacities(charges),
      MIN_CHARGE_COUNT,
    ),
    chargeTotals: {
      all: computeTotals(activeRecordings),
      AC: computeCurrentTotals('AC'),
      DC: computeCurrentTotals('DC'),
    },
  };
}

export type BatteryReport = ReturnType<typeof buildBatteryReport>;

/** Usable capacity as a percentage of `asNewKwh`. It is not capped at 100. */
export function computeHealth(
  { capacity }: BatteryReport,
  asNewKwh: Maybe<number>,
): number | null {
  return capacity.estimate && asNewKwh
    ? (capacity.estimate.value / asNewKwh) * 100
    : null;
}

/** The percentage of energy added on `current`, among charges whose current is known. */
export function computeCurrentShare(
  { chargeTotals }: BatteryReport,
  current: ChargeCurrent,
): number | null {
  const { AC, DC } = chargeTotals;
  const totalKwh = (AC.energyAddedKwh ?? NaN) + (DC.energyAddedKwh ?? NaN);
  const currentKwh = chargeTotals[current].energyAddedKwh;
  return isKnown(currentKwh) && totalKwh > 0
    ? (currentKwh / totalKwh) * 100
    : null;
}
