import { MINUTE, SECOND } from '../../../utils/clock';
import { momentsOf } from '../../../utils/zone';
import type { Timestamp } from '../text/timestamps';

/** Rows of two cars in one file can be this far out of order. */
const ORDER_TOLERANCE_MS = MINUTE;

/** About TeslaFi's polling interval while driving. */
const ESTIMATED_STEP_MS = 20 * SECOND;

/**
 * Returns a function that converts one file's timestamps, in row order, to
 * epoch milliseconds. Row order resolves the hour that a clock change repeats.
 */
export function createTimeResolver(zone: string, isNewestFirst: boolean) {
  let previousT = isNewestFirst ? Infinity : -Infinity;

  function resolveLocalTime(localMs: number): number {
    const { first, last } = momentsOf(localMs, zone);
    if (isNewestFirst) {
      return last <= previousT + ORDER_TOLERANCE_MS ? last : first;
    }
    return first >= previousT - ORDER_TOLERANCE_MS ? first : last;
  }

  return ({ ms, isLocal }: Timestamp): number => {
    previousT = isLocal ? resolveLocalTime(ms) : ms;
    return previousT;
  };
}

/**
 * A spreadsheet drops the seconds when it saves a CSV. Returns a function that gives
 * consecutive rows with the same `minuteT` distinct times in that minute, in row order.
 */
export function createSecondsEstimator(isNewestFirst: boolean) {
  let currentMinuteT: number | undefined;
  let offsetMs = 0;

  return (minuteT: number): number => {
    const stepMs = Math.min(ESTIMATED_STEP_MS, (MINUTE - offsetMs) / 2);
    offsetMs = minuteT === currentMinuteT ? offsetMs + Math.floor(stepMs) : 0;
    currentMinuteT = minuteT;
    return minuteT + (isNewestFirst ? MINUTE - 1 - offsetMs : offsetMs);
  };
}
