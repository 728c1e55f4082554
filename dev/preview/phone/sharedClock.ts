import type { Clock } from '../../../src/types/common';
import { SECOND, sleep, systemClock } from '../../../src/utils/clock';
import { createQueue } from '../../../src/utils/queue';

/** The longest jump, well short of any timeout in the app. */
const STRIDE_MS = 2 * SECOND;

/** How often, in real time, the clock looks for work. */
const TICK_MS = 50;

const pause = (realMs: number) => sleep(systemClock, realMs);

export interface SharedClock extends Clock {
  /** Moves time on. Each timer fires at its own moment, and what it starts ends. */
  advance(ms: number): Promise<void>;
  /** No timer fires and time makes no jump until this work has ended. */
  waitFor<T>(work: Promise<T>): Promise<T>;
  /** A multiple of real time. At 0, only `advance` moves the clock. */
  setSpeed(speed: number): void;
  /** Keeps time from now on. */
  run(): Promise<never>;
}

/**
 * The page's clock, which leads the service's. It flows with real time, and
 * goes faster by jumping while nothing is on the wire. So a slow machine makes
 * the clock slow, and never makes a request time out.
 *
 * `leadService` moves the service to a time, and tells how many requests it is
 * keeping unanswered. The clock does not wait for those.
 */
export function createSharedClock(
  start: number,
  leadService: (now: number) => Promise<{ held: number }>,
): SharedClock {
  const timers = new Set<{ due: number; run(): void }>();
  const pending = new Set<Promise<boolean>>();
  const inTurn = createQueue();
  let speed = 1;
  let time = start;
  let readAt = performance.now();

  function now() {
    const real = performance.now();
    time += speed > 0 ? real - readAt : 0;
    readAt = real;
    return Math.floor(time);
  }

  const byDue = () => [...timers].sort((a, b) => a.due - b.due);

  /** Waits for all pending work, and for the work that it starts in turn. */
  async function settle() {
    for (await pause(0); pending.size > 0; await pause(0)) {
      const ended = await Promise.race([...pending, pause(TICK_MS)]);
      if (!ended && (await leadService(now())).held >= pending.size) {
        return;
      }
    }
  }

  async function stepTowards(end: number) {
    const from = now();
    const nextDue = byDue()[0]?.due ?? end;
    time = Math.max(time, Math.min(end, nextDue, from + STRIDE_MS));
    await leadService(now());
    await settle();
    const overdue = byDue().filter(timer => timer.due <= time);
    // As with real timers, one that throws is reported and stops no other.
    overdue.forEach(timer =>
      queueMicrotask(() => timers.delete(timer) && timer.run()),
    );
    if (overdue.length > 0) {
      await settle();
    }
  }

  const advance = (ms: number) =>
    inTurn(async () => {
      const end = now() + ms;
      do {
        await stepTowards(end);
      } while (time < end);
    });

  return {
    now,
    advance,
    after(ms, run) {
      const timer = { due: now() + Math.ceil(ms), run };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    waitFor(work) {
      const ended: Promise<boolean> = Promise.allSettled([work]).then(() =>
        pending.delete(ended),
      );
      pending.add(ended);
      return work;
    },
    setSpeed(next) {
      now();
      speed = next;
    },
    async run() {
      for (let realMs = 0; ;) {
        const begun = performance.now();
        await advance(realMs * Math.max(0, speed - 1));
        await pause(TICK_MS);
        // A machine that cannot keep up builds no backlog.
        realMs = Math.min(performance.now() - begun, 4 * TICK_MS);
      }
    },
  };
}
