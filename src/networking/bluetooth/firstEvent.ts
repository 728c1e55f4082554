import type { Cancel, Clock } from '../../types/common';

/** The first value that `listen` reports, or undefined if none comes within `ms`. */
export async function firstEvent<T>(
  clock: Clock,
  ms: number,
  listen: (report: (value: T | undefined) => void) => Cancel,
): Promise<T | undefined> {
  const stops: Cancel[] = [];
  try {
    return await new Promise(resolve => {
      stops.push(clock.after(ms, () => resolve(undefined)));
      stops.push(listen(resolve));
    });
  } finally {
    stops.forEach(stop => stop());
  }
}
