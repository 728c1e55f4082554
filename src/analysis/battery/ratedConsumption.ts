import type { RecordingStats } from '../../types/summary';
import type { BatteryReading } from '../../types/vehicle';
import { clamp, isKnown, median } from '../../utils/numbers';

/** Range added is reported in half miles, an error of up to 0.7 % in a charge this small. */
export const MIN_CHARGE_KWH = 10;

/** With fewer charges, one outlier would determine the median. */
export const MIN_CHARGE_COUNT = 3;

const WINDOW_SIZE = 15;

/** Stored statistics are rounded to five decimals. */
const DUPLICATE_TOLERANCE = 1e-5;

/** Energy added over rated range added, in one charge. */
export interface RatedConsumptionSample {
  t: number;
  kwhPerKm: number;
  /** False if it comes from a daily reading. */
  isRecorded: boolean;
}

/** Returns one sample for each charge of at least `MIN_CHARGE_KWH`, oldest first. */
export function collectRatedConsumption(
  dailyReadings: BatteryReading[],
  charges: RecordingStats[],
): RatedConsumptionSample[] {
  const samples: RatedConsumptionSample[] = [];
  for (const { toT, energyAddedKwh, kwhPerRatedKm } of charges) {
    const isLargeEnough = (energyAddedKwh ?? 0) >= MIN_CHARGE_KWH;
    if (isLargeEnough && isKnown(toT) && kwhPerRatedKm) {
      samples.push({ t: toT, kwhPerKm: kwhPerRatedKm, isRecorded: true });
    }
  }
  for (const { t, energyAddedKwh, rangeAddedKm } of dailyReadings) {
    if (energyAddedKwh && energyAddedKwh >= MIN_CHARGE_KWH && rangeAddedKm) {
      const kwhPerKm = energyAddedKwh / rangeAddedKm;
      samples.push({ t, kwhPerKm, isRecorded: false });
    }
  }
  samples.sort((a, b) => a.t - b.t);
  // The car repeats the counters of its last charge in every daily reading.
  return samples.filter(({ kwhPerKm, isRecorded }, index) => {
    const difference = kwhPerKm - (samples[index - 1]?.kwhPerKm ?? 0);
    return isRecorded || Math.abs(difference) > DUPLICATE_TOLERANCE;
  });
}

/**
 * Returns, for each of the ascending `times`, the median kWh per rated km of the
 * nearest samples. The window is local because a wheel setting or a firmware
 * update can change the constant, and rated range with it, but not the capacity.
 */
export function estimateRatedConsumption(
  samples: RatedConsumptionSample[],
  times: number[],
): (number | null)[] {
  if (samples.length < MIN_CHARGE_COUNT) {
    return times.map(() => null);
  }
  const values = samples.map(sample => sample.kwhPerKm);
  const lastStartIndex = Math.max(values.length - WINDOW_SIZE, 0);
  const rollingMedians = values.map((_, index) => {
    const centeredIndex = index - Math.floor(WINDOW_SIZE / 2);
    const startIndex = clamp(centeredIndex, 0, lastStartIndex);
    return median(values.slice(startIndex, startIndex + WINDOW_SIZE));
  });

  let sampleIndex = 0;
  return times.map(time => {
    while ((samples[sampleIndex + 1]?.t ?? Infinity) <= time) {
      sampleIndex++;
    }
    return rollingMedians[sampleIndex] ?? null;
  });
}
