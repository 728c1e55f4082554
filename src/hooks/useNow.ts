import { useEffect, useState } from 'react';
import { SECOND } from '../utils/clock';
import { useServices } from './useServices';

/** The time, for ages and countdowns. Renders again every `everyMs`. */
export function useNow(everyMs = SECOND): number {
  const { clock } = useServices();
  const [ticks, setTicks] = useState(0);
  useEffect(
    () => clock.after(everyMs, () => setTicks(ticks + 1)),
    [clock, everyMs, ticks],
  );
  return clock.now();
}
