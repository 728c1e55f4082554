import type { ChargeCurrent, Sample } from '../../types/sample';
import { HOUR, MINUTE } from '../../utils/clock';
import { clamp } from '../../utils/numbers';
import { isCharging } from '../steps';
import type { Spread } from './accumulators';
import { nextCounter, risenBy, type Counter } from './counter';

export const QUARTER_MS = 15 * MINUTE;

export interface Charge {
  counter?: Counter;
  addedKwh?: number;
  estimated?: boolean;
  current?: ChargeCurrent;
  /** `addedKwh` as each quarter of an hour struck. */
  byQuarterKwh: number[];
}

const quarterOf = (t: number) => Math.floor(t / QUARTER_MS);

/** Takes every sample from the first that is charging, and the charger's power so far. */
export function addToCharge(
  charge: Charge,
  before: Sample,
  sample: Sample,
  power: Spread,
) {
  const stepMs = sample.t - before.t;
  const kwhBefore = charge.addedKwh ?? 0;
  // The counter of a resting car wanders up as well as down.
  if (isCharging(before) || isCharging(sample)) {
    charge.counter = nextCounter(charge.counter, sample, stepMs);
  }
  const counted = charge.counter && risenBy(charge.counter);
  // A counter that never moves means 0 kWh only if power readings confirm it.
  const isCounterValid = !!counted || power.ms > 0 || stepMs === 0;
  const countedKwh = isCounterValid ? counted : undefined;
  charge.estimated = !counted && power.area > 0;
  charge.addedKwh = charge.estimated ? power.area / HOUR : countedKwh;
  if (isCharging(sample)) {
    charge.current = sample.current ?? charge.current;
  }

  const stepKwh = (charge.addedKwh ?? 0) - kwhBefore;
  for (let n = quarterOf(before.t) + 1; n <= quarterOf(sample.t); n++) {
    const share = (n * QUARTER_MS - before.t) / stepMs;
    charge.byQuarterKwh.push(kwhBefore + stepKwh * share);
  }
}

/** Splits `totalKwh` over the quarters of an hour that the charge touched. */
export function splitByQuarter(
  marksKwh: number[],
  totalKwh: number,
  fromT: number,
  toT: number,
): number[] {
  const struck = marksKwh.slice(0, quarterOf(toT) - quarterOf(fromT));
  let reached = 0;
  return [...struck, totalKwh].map(mark => {
    const part = clamp(mark, reached, totalKwh) - reached;
    reached += part;
    return part;
  });
}
