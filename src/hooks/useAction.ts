import { useRef, useState } from 'react';
import { useErrorText } from './useErrorText';
import { useToast } from './useToast';

/** Runs `action` one at a time, and shows its failure. `run` never rejects. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
) {
  const toast = useToast();
  const errorText = useErrorText();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  const run = async (...args: Args): Promise<void> => {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      toast.error(errorText(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  };

  return { run, busy };
}
