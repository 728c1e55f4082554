import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { SECOND } from '../utils/clock';
import { clamp } from '../utils/numbers';

export const RATES = [1, 4, 16];

/** A play head that runs from 0 to `length` milliseconds, off the JavaScript thread. */
export function usePlayback(length: number) {
  const position = useSharedValue(0);
  const [playing, setPlaying] = useState(false);
  // Each release is a new object, so that playing restarts after a mere tap too.
  const [touch, setTouch] = useState({ held: false });
  const [rate, setRate] = useState(1);
  const running = playing && !touch.held;

  /** At rest the head stands on a whole second, which is what its clock shows. */
  const seek = useCallback(
    (ms: number) => {
      'worklet';
      const whole = ms >= length ? length : Math.round(ms / SECOND) * SECOND;
      position.set(clamp(whole, 0, length));
    },
    [length, position],
  );

  useEffect(() => {
    if (!running) {
      return undefined;
    }
    scheduleOnUI(() => {
      'worklet';
      const timing = {
        duration: (length - position.get()) / rate,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      };
      position.set(
        withTiming(length, timing, finished => {
          if (finished) {
            scheduleOnRN(setPlaying, false);
          }
        }),
      );
    });
    return () => cancelAnimation(position);
  }, [running, touch, rate, length, position]);

  return useMemo(
    () => ({
      length,
      position,
      playing,
      running,
      rate,
      setRate,
      seek,
      /** A finger on the scrubber holds the head, and playing goes on after it. */
      hold: (held: boolean) =>
        setTouch(last => (held && last.held ? last : { held })),
      toggle() {
        const at = position.get();
        seek(!playing && at >= length ? 0 : at);
        setPlaying(!playing);
      },
    }),
    [length, position, playing, running, rate, seek],
  );
}

export type Playback = ReturnType<typeof usePlayback>;
