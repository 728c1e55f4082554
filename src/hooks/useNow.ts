import { useEffect, useReducer } from 'react';
import { SECOND } from '../utils/clock';
import { useServices } from './useServices';

/** The time, for ages and countdowns. Renders again every `everyMs`. */
export function useNow(everyMs = SECOND): number {
  const { clock } = useServices();
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    let cancelTimer = clock.after(everyMs, handleTick);
    // Rescheduling here, not after the render, keeps a slow render from delaying later ticks.
    function handleTick() {
      cancelTimer = clock.after(everyMs, handleTick);
      rerender();
    }
    return () => cancelTimer();
  }, [clock, everyMs]);
  return clock.now();
}
