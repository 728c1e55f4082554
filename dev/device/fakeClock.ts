import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Clock } from '../../src/types/common';

export interface FakeClock extends Clock {
  /** Moves time on. Each timer fires at its own moment, and what it starts settles. */
  advance(ms: number): Promise<void>;
  /** Moves time on until the promise settles. */
  until<T>(promise: Promise<T>): Promise<T>;
}

/** How long `until` waits before it calls the promise stuck. */
const PATIENCE_MS = 3_600_000;

/** A clock for Node that moves only when told to. */
export function createFakeClock(start: number): FakeClock {
  let now = start;
  const timers: { due: number; run(): void }[] = [];

  async function runTimers(end: number, stop = () => false) {
    await nextTurn();
    for (let next = timers[0]; next && next.due <= end; next = timers[0]) {
      if (stop()) {
        return;
      }
      timers.shift();
      now = next.due;
      next.run();
      await nextTurn();
    }
  }

  return {
    now: () => now,
    after(ms, run) {
      const timer = { due: now + Math.max(0, ms), run };
      const later = timers.findIndex(other => other.due > timer.due);
      timers.splice(later < 0 ? timers.length : later, 0, timer);
      return () => {
        const index = timers.indexOf(timer);
        if (index >= 0) {
          timers.splice(index, 1);
        }
      };
    },
    async advance(ms) {
      const end = now + ms;
      await runTimers(end);
      now = end;
    },
    async until(promise) {
      let settled = false;
      const mark = () => (settled = true);
      promise.then(mark, mark);
      await runTimers(now + PATIENCE_MS, () => settled);
      if (!settled) {
        throw new Error('The promise did not settle within an hour.');
      }
      return promise;
    },
  };
}
