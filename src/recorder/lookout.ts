import type { PhoneFix } from '../types/device';
import { HOUR, MINUTE } from '../utils/clock';
import { metresBetween } from '../utils/geo';

const DRIVING_KMH = 20;
/** How far back speed is measured, for the many fixes that carry none. */
const BASELINE_MS = MINUTE;
/** Standing this long ends a journey, as between a train and the car. */
const NEW_JOURNEY_MS = 3 * MINUTE;
const FIRST_BACKOFF_MS = MINUTE / 2;
/** Longer than a car's idle timer, so that a day on the train cannot keep it awake. */
const LONGEST_BACKOFF_MS = 20 * MINUTE;

export interface TimedFix extends PhoneFix {
  at: number;
}

/** Automatic start for one car, as a pure machine: it says when to check the car. */
export type Lookout = {
  baseline: TimedFix | null;
  movedAt: number;
  /** Checks on this journey that found the car at rest or out of reach. */
  misses: number;
} & ({ tag: 'waiting'; until: number } | { tag: 'checking' | 'recording' });

export type LookoutEvent =
  | { type: 'fix'; fix: TimedFix }
  /** `offline`: the check did not reach the service, so it does not lengthen the backoff. */
  | { type: 'missed'; at: number; offline: boolean }
  | { type: 'started' }
  /** A drive that the owner stops on the road is not started again on this journey. */
  | { type: 'ended'; dismissed: boolean };

export const NEW_LOOKOUT: Lookout = {
  tag: 'waiting',
  until: 0,
  baseline: null,
  movedAt: -Infinity,
  misses: 0,
};

/** The least speed that explains the two fixes, however wrong each may be. */
function provenKmh(from: TimedFix, to: TimedFix): number {
  const metres = metresBetween(from, to) - from.accuracyM - to.accuracyM;
  return to.at > from.at ? metres / 1000 / ((to.at - from.at) / HOUR) : 0;
}

function takeFix(before: Lookout, fix: TimedFix): Lookout {
  const from = before.baseline ?? fix;
  const moving =
    Math.max(fix.speedKmh ?? 0, provenKmh(from, fix)) >= DRIVING_KMH;
  const baseline = moving || fix.at - from.at >= BASELINE_MS ? fix : from;
  if (!moving) {
    return { ...before, baseline };
  }
  const lookout = { ...before, baseline, movedAt: fix.at };
  if (lookout.tag !== 'waiting') {
    return lookout;
  }
  if (fix.at - before.movedAt >= NEW_JOURNEY_MS) {
    return { ...lookout, tag: 'checking', misses: 0 };
  }
  return fix.at >= lookout.until ? { ...lookout, tag: 'checking' } : lookout;
}

function scheduleNextCheck(
  lookout: Lookout,
  now: number,
  offline: boolean,
): Lookout {
  if (offline) {
    return { ...lookout, tag: 'waiting', until: now + FIRST_BACKOFF_MS };
  }
  const { misses } = lookout;
  const backoffMs = Math.min(
    FIRST_BACKOFF_MS * 2 ** misses,
    LONGEST_BACKOFF_MS,
  );
  return {
    ...lookout,
    tag: 'waiting',
    until: now + backoffMs,
    misses: misses + 1,
  };
}

export function stepLookout(lookout: Lookout, event: LookoutEvent): Lookout {
  switch (event.type) {
    case 'fix':
      return takeFix(lookout, event.fix);
    case 'started':
      return { ...lookout, tag: 'recording', misses: 0 };
    case 'ended':
      return {
        ...lookout,
        tag: 'waiting',
        until: event.dismissed ? Infinity : 0,
      };
    case 'missed':
      return lookout.tag === 'checking'
        ? scheduleNextCheck(lookout, event.at, event.offline)
        : lookout;
  }
}
