import type { Sample } from '../../types/sample';
import { HOUR } from '../../utils/clock';

const NEAR_ZERO_KWH = 1;

/** Follows the car's count of energy added, through its resets. */
export interface Counter {
  /** What it rose by before its last reset. */
  bankedKwh: number;
  baseKwh: number;
  peakKwh: number;
}

export const risenBy = ({ bankedKwh, baseKwh, peakKwh }: Counter): number =>
  bankedKwh + peakKwh - baseKwh;

export function nextCounter(
  counter: Counter | undefined,
  { energyAddedKwh: kwh, chargerPowerKw = 0 }: Sample,
  stepMs: number,
): Counter | undefined {
  if (kwh === undefined) {
    return counter;
  }
  if (!counter) {
    return { bankedKwh: 0, baseKwh: kwh, peakKwh: kwh };
  }
  // A fast charger has already lifted it off zero by the next reading.
  const nearZero = NEAR_ZERO_KWH + (chargerPowerKw * stepMs) / HOUR;
  return kwh <= nearZero && kwh < counter.peakKwh / 2
    ? { bankedKwh: risenBy(counter), baseKwh: 0, peakKwh: kwh }
    : { ...counter, peakKwh: Math.max(counter.peakKwh, kwh) };
}
