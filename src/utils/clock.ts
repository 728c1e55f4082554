import type { Cancel, Clock } from '../types/common';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

export const sleep = (clock: Clock, ms: number) =>
  new Promise<void>(resolve => clock.after(ms, resolve));

export interface PulsedClock extends Clock {
  /** For measuring waits: like `now`, but it runs on when the clock is set back. */
  steady(): number;
  /** Runs every timer that is overdue. */
  pulse(): void;
}

/**
 * Timers stall while the app is in the background, but location updates and
 * socket messages still arrive. Whoever receives one calls `pulse`, so polls,
 * backoffs and request timeouts all keep time.
 */
export function withPulse(clock: Clock): PulsedClock {
  const waiting = new Set<{ due: number; fire(): void }>();
  let lastSeen = clock.now();
  let setBack = 0;
  const steady = () => {
    const now = clock.now();
    setBack += Math.max(0, lastSeen - now);
    lastSeen = now;
    return now + setBack;
  };
  return {
    now: () => clock.now(),
    steady,
    after(ms, run) {
      const cancel: Cancel = () => {
        waiting.delete(timer);
        cancelTimer();
      };
      const timer = {
        due: steady() + ms,
        fire() {
          if (waiting.has(timer)) {
            cancel();
            run();
          }
        },
      };
      const cancelTimer = clock.after(ms, timer.fire);
      waiting.add(timer);
      return cancel;
    },
    pulse() {
      const now = steady();
      [...waiting]
        .filter(timer => timer.due <= now)
        .sort((a, b) => a.due - b.due)
        .forEach(timer => timer.fire());
    },
  };
}
