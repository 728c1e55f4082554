import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { MomentStore } from './useMoment';
import type { Playback } from './usePlayback';

/** How long playback stays in a gap before it skips to the next sample. */
const GAP_SKIP_DELAY_MS = 1500;

/** Skips the rest of a gap while playing: a gap can last hours and has no values. */
export function useGapSkip(
  store: MomentStore,
  { playing, skipForwardTo }: Playback,
  startT: number,
) {
  const gapEndT = useStore(store, ({ gap }) => gap?.toT);
  useEffect(() => {
    if (!playing || gapEndT === undefined) {
      return undefined;
    }
    // An interval, because a skip has no effect during a scrub.
    const timer = setInterval(
      () => skipForwardTo(gapEndT - startT),
      GAP_SKIP_DELAY_MS,
    );
    return () => clearInterval(timer);
  }, [playing, gapEndT, startT, skipForwardTo]);
}
