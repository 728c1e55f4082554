import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { SECOND } from '../utils/clock';
import { clamp } from '../utils/numbers';

/**
 * Real time between two updates of the values while playing. 250 ms is the
 * stream's interval. At high rates every digit changes, so each value stays longer.
 */
const getReadoutIntervalMs = (rate: number): number => (rate > 4 ? 400 : 250);

/** Caps one frame's step, so that time spent in the background does not move the playhead. */
const MAX_FRAME_MS = 500;

/** A playhead from 0 to `durationMs` that advances on the UI thread, with no render. */
export function usePlayback(durationMs: number) {
  const position = useSharedValue(0);
  /** Follows `position` on every seek, and at intervals while playing. */
  const readoutPosition = useSharedValue(0);
  const isScrubbing = useSharedValue(false);
  /** Mirrors `playing` on the UI thread, where a pause must precede the seek after it. */
  const isAdvancing = useSharedValue(false);
  const [playing, setPlaying] = useState(false);
  const [rate, setRate] = useState(1);
  const readoutStepMs = getReadoutIntervalMs(rate) * rate;

  const seekTo = useCallback(
    (ms: number) => {
      'worklet';
      const clampedMs = clamp(ms, 0, durationMs);
      position.set(clampedMs);
      readoutPosition.set(clampedMs);
    },
    [durationMs, position, readoutPosition],
  );

  /** Rounds to a whole second, so that the values belong to the time displayed. */
  const seekToSecond = useCallback(
    (ms: number) => {
      'worklet';
      seekTo(ms >= durationMs ? ms : Math.round(ms / SECOND) * SECOND);
    },
    [durationMs, seekTo],
  );

  const advancePlayhead = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      if (!isAdvancing.get() || isScrubbing.get()) {
        return;
      }
      const frameMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
      const nextMs = position.get() + frameMs * rate;
      if (nextMs >= durationMs) {
        seekTo(durationMs);
        isAdvancing.set(false);
        scheduleOnRN(setPlaying, false);
      } else if (nextMs - readoutPosition.get() >= readoutStepMs) {
        seekTo(nextMs);
      } else {
        position.set(nextMs);
      }
    },
    [
      durationMs,
      rate,
      readoutStepMs,
      seekTo,
      position,
      readoutPosition,
      isAdvancing,
      isScrubbing,
    ],
  );

  const frameCallback = useFrameCallback(advancePlayhead, false);
  useEffect(() => frameCallback.setActive(playing), [frameCallback, playing]);

  const controls = useMemo(
    () => ({
      play() {
        setPlaying(true);
        scheduleOnUI(() => {
          'worklet';
          seekTo(position.get() < durationMs ? position.get() : 0);
          isAdvancing.set(true);
        });
      },
      pause() {
        setPlaying(false);
        scheduleOnUI(() => {
          'worklet';
          isAdvancing.set(false);
          seekToSecond(position.get());
        });
      },
      pauseAt(ms: number) {
        setPlaying(false);
        scheduleOnUI(() => {
          'worklet';
          isAdvancing.set(false);
          seekTo(ms);
        });
      },
      seekBy(offsetMs: number) {
        scheduleOnUI(() => {
          'worklet';
          seekToSecond(position.get() + offsetMs);
        });
      },
      /** Does nothing during a scrub, or once the playhead is past `ms`. */
      skipForwardTo(ms: number) {
        scheduleOnUI(() => {
          'worklet';
          if (!isScrubbing.get() && ms > position.get()) {
            seekTo(ms);
          }
        });
      },
    }),
    [durationMs, seekTo, seekToSecond, position, isAdvancing, isScrubbing],
  );

  const playhead = useMemo(
    () => ({
      durationMs,
      position,
      readoutPosition,
      isScrubbing,
      seekToSecond,
    }),
    [durationMs, position, readoutPosition, isScrubbing, seekToSecond],
  );

  return { ...controls, playhead, playing, rate, setRate };
}

export type Playback = ReturnType<typeof usePlayback>;

/** The shared values and worklets of a playback. Its identity is stable. */
export type Playhead = Playback['playhead'];
