import { useEffect, useReducer } from 'react';

const EVERY_MS = 500;

/** Renders again twice a real second, and whenever the result is called. */
export function useRedraw(): () => void {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return redraw;
}
