import type { RecordingStats } from '../../types/summary';
import type { BatteryReading } from '../../types/vehicle';
import { DAY } from '../../utils/clock';
import { isKnown } from '../../utils/numbers';
import type { TimedValue } from './estimates';
import {
  estimateRatedConsumption,
  type RatedConsumptionSample,
} from './ratedConsumption';

/** At this level, rounding to a whole percent is an error of up to 1.25 %. */
export const MIN_USABLE_SOC = 40;

/** A larger difference between the displayed and usable levels indicates a cold pack. */
const MAX_UNUSABLE_SOC = 1;

/** Rounding both ends of a gain this small is an error of up to 5 %. */
export const MIN_SOC_GAIN = 20;

interface RangeReading {
  t: number;
  odometerKm: number | null;
  soc: number;
  usableSoc: number;
  ratedRangeKm: number;
}

/** One day's reading, extrapolated to a full battery. */
export interface Observation extends Omit<RangeReading, 'soc'> {
  fullRangeKm: number;
  /** This and `capacityKwh` are null until enough charges have been seen. */
  kwhPerRatedKm: number | null;
  capacityKwh: number | null;
}

const isReliable = ({ soc, usableSoc }: RangeReading): boolean =>
  usableSoc >= MIN_USABLE_SOC && soc - usableSoc <= MAX_UNUSABLE_SOC;

function getEndReading(charge: RecordingStats): RangeReading | null {
  const { toT, socEnd, rangeEndKm } = charge;
  if (!isKnown(toT) || !isKnown(socEnd) || !rangeEndKm) {
    return null;
  }
  return {
    t: toT,
    odometerKm: charge.odometerEndKm,
    soc: socEnd,
    usableSoc: charge.usableSocEnd ?? socEnd,
    ratedRangeKm: rangeEndKm,
  };
}

/** Keeps the reading with the highest `usableSoc` of each UTC day, so that no day is counted twice. */
function selectRangeReadings(
  dailyReadings: BatteryReading[],
  charges: RecordingStats[],
): RangeReading[] {
  const candidates = [
    ...dailyReadings.map(({ t, odometerKm, usableSoc, soc, ratedRangeKm }) => ({
      t,
      odometerKm,
      soc,
      usableSoc: usableSoc ?? soc,
      ratedRangeKm,
    })),
    ...charges.map(getEndReading),
  ];
  const readingsByDay = new Map<number, RangeReading>();
  for (const reading of candidates) {
    if (reading && isReliable(reading)) {
      const dayIndex = Math.floor(reading.t / DAY);
      if (reading.usableSoc > (readingsByDay.get(dayIndex)?.usableSoc ?? 0)) {
        readingsByDay.set(dayIndex, reading);
      }
    }
  }
  return [...readingsByDay.values()].sort((a, b) => a.t - b.t);
}

/** Returns at most one observation for each day, oldest first. */
export function collectObservations(
  dailyReadings: BatteryReading[],
  charges: RecordingStats[],
  consumptionSamples: RatedConsumptionSample[],
): Observation[] {
  const readings = selectRangeReadings(dailyReadings, charges);
  const ratedConsumptions = estimateRatedConsumption(
    consumptionSamples,
    readings.map(reading => reading.t),
  );
  return readings.map(({ t, odometerKm, usableSoc, ratedRangeKm }, index) => {
    const fullRangeKm = (ratedRangeKm / usableSoc) * 100;
    const kwhPerRatedKm = ratedConsumptions[index] ?? null;
    return {
      t,
      odometerKm,
      usableSoc,
      ratedRangeKm,
      fullRangeKm,
      kwhPerRatedKm,
      capacityKwh: kwhPerRatedKm === null ? null : fullRangeKm * kwhPerRatedKm,
    };
  });
}

/** Capacity in kWh from each charge whose counter measured a gain of `MIN_SOC_GAIN` or more. */
export const collectChargeCapacities = (
  charges: RecordingStats[],
): TimedValue[] =>
  charges.flatMap(charge => {
    const { toT, socStart, socEnd, energyAddedKwh, addedEstimated } = charge;
    const socGain =
      isKnown(socStart) && isKnown(socEnd) ? socEnd - socStart : 0;
    const isUsable = socGain >= MIN_SOC_GAIN && !addedEstimated;
    return isUsable && isKnown(toT) && energyAddedKwh
      ? { t: toT, value: (energyAddedKwh / socGain) * 100 }
      : [];
  });
