import type { Sample } from '../../types/sample';
import { HOUR } from '../../utils/clock';
import { GAP_MS } from '../steps';

const NEAR_ZERO_KWH = 1;

/** Follows the car's count of energy added, through its resets. */
export interface Counter {
  /** What it rose by before its last reset. */
  bankedKwh: number;
  baseKwh: number;
  peakKwh: number;
  /** The state before a decrease to near 0, until a later reading confirms the reset. */
  beforeReset?: Counter;
}

export const risenBy = ({ bankedKwh, baseKwh, peakKwh }: Counter): number =>
  bankedKwh + peakKwh - baseKwh;

export function nextCounter(
  counter: Counter | undefined,
  { energyAddedKwh: kwh, chargerPowerKw }: Sample,
  stepMs: number,
): Counter | undefined {
  if (kwh === undefined) {
    return counter;
  }
  if (!counter) {
    return { bankedKwh: 0, baseKwh: kwh, peakKwh: kwh };
  }
  const { beforeReset, ...current } = counter;
  const maxStepKwh = NEAR_ZERO_KWH + ((chargerPowerKw ?? 0) * stepMs) / HOUR;
  // A fast charger has already raised a reset counter by the next reading.
  if (kwh <= maxStepKwh && kwh < current.peakKwh / 2) {
    const bankedKwh = risenBy(current);
    return { bankedKwh, baseKwh: 0, peakKwh: kwh, beforeReset: current };
  }
  if (kwh <= current.peakKwh) {
    return counter;
  }
  // A return to the previous `peakKwh` by more than `maxStepKwh` means that the low value was an outlier.
  const wasFalseReset =
    beforeReset !== undefined &&
    chargerPowerKw !== undefined &&
    stepMs <= GAP_MS &&
    kwh >= beforeReset.peakKwh &&
    kwh - current.peakKwh > maxStepKwh;
  return { ...(wasFalseReset ? beforeReset : current), peakKwh: kwh };
}
