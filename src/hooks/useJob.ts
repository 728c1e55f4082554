import { useCallback, useEffect, useRef, useState } from 'react';
import type { Job } from '../types/common';
import { Cancelled } from '../utils/job';
import { round } from '../utils/numbers';
import { createTimeSlicer } from '../utils/timeSlicer';
import { useServices } from './useServices';

/** Runs long work in pieces, with progress. Leaving the screen cancels it. */
export function useJob() {
  const { device } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<{ cancelled: boolean } | null>(null);

  const cancel = useCallback(() => {
    if (running.current) {
      running.current.cancelled = true;
    }
  }, []);
  useEffect(() => cancel, [cancel]);

  /** Gives undefined if cancelled, or if a job is running already. */
  const run = useCallback(
    async <T>(work: (job: Job) => Promise<T>): Promise<T | undefined> => {
      if (running.current) {
        return undefined;
      }
      const state = { cancelled: false };
      running.current = state;
      setProgress(0);
      let latestProgress = 0;
      const yieldIfDue = createTimeSlicer(() => {
        setProgress(round(latestProgress, 2));
        return device.nextTurn();
      });
      try {
        return await work({
          async step(done) {
            latestProgress = done;
            await yieldIfDue();
            if (state.cancelled) {
              throw new Cancelled();
            }
          },
        });
      } catch (error) {
        if (error instanceof Cancelled) {
          return undefined;
        }
        throw error;
      } finally {
        running.current = null;
        setProgress(null);
      }
    },
    [device],
  );

  return { run, cancel, progress };
}
