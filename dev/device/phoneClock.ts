import type { Clock } from '../../src/types/common';

/** The phone's view of true time: it can be set wrong, and its timers can stall. */
export function createPhoneClock(truth: Clock) {
  const overdue = new Set<() => void>();
  let offset = 0;
  let frozen = false;

  const clock: Clock = {
    now: () => truth.now() + offset,
    after(ms, run) {
      const fire = () => {
        overdue.delete(fire);
        run();
      };
      const cancel = truth.after(ms, () =>
        frozen ? overdue.add(fire) : fire(),
      );
      return () => {
        overdue.delete(fire);
        cancel();
      };
    },
  };

  return {
    clock,
    jump(ms: number) {
      offset += ms;
    },
    /** Timers that come due while frozen fire at the thaw. */
    freeze(on = true) {
      frozen = on;
      if (!on) {
        overdue.forEach(fire => fire());
      }
    },
  };
}
