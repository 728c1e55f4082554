import { useCallback, useEffect, useState } from 'react';

/** `data` is undefined until the first answer, and stays while a reload runs. */
export interface Loaded<T> {
  data: T | undefined;
  error: unknown;
  reload(): void;
}

/** Runs `load`, and again whenever it changes: keep it stable with `useCallback`. */
export function useLoaded<T>(load: () => Promise<T>): Loaded<T> {
  const [round, setRound] = useState(0);
  const [answer, setAnswer] = useState<{
    from: typeof load;
    data?: T;
    error?: unknown;
  }>();

  useEffect(() => {
    let wanted = true;
    load().then(
      data => wanted && setAnswer({ from: load, data }),
      error => wanted && setAnswer({ from: load, error }),
    );
    return () => {
      wanted = false;
    };
  }, [load, round]);

  const reload = useCallback(() => setRound(count => count + 1), []);
  const current = answer?.from === load ? answer : undefined;
  return { data: current?.data, error: current?.error, reload };
}
