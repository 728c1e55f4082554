import { useEffect, useState } from 'react';
import type {
  AccessibilityActionEvent,
  LayoutChangeEvent,
  NativeSyntheticEvent,
} from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSidewaysTouch } from '../../hooks/useSidewaysTouch';
import { clamp } from '../../utils/numbers';
import { DIRECTIONS, snap, type RangeProps } from './range';

export const THUMB = 24;

export interface SliderProps extends RangeProps {
  /** The track may be drawn wider than the allowed range. The thumb snaps back into it. */
  trackMin?: number;
  trackMax?: number;
  /** A muted word after the label. */
  note?: string;
}

type KeyEvent = NativeSyntheticEvent<{ key: string }>;

/** Reports a value on release, and shows it until what `onChange` returns has settled. */
export function useSlider({
  value,
  min,
  max,
  step = 1,
  trackMin = min,
  trackMax = max,
  onChange,
  disabled,
}: SliderProps) {
  const [draft, setDraft] = useState<{ value: number; dragging?: boolean }>();
  const shown = draft?.value ?? value;
  const dragging = draft?.dragging;
  const span = trackMax - trackMin || 1;
  const resting = clamp(((shown ?? trackMin) - trackMin) / span, 0, 1);
  const share = useSharedValue(resting);
  const travel = useSharedValue(1);

  useEffect(() => {
    if (!dragging) {
      share.set(withTiming(resting, { duration: 150 }));
    }
  }, [dragging, resting, share]);

  const commit = async (next: number) => {
    const held = { value: next };
    setDraft(held);
    try {
      await onChange(next);
    } finally {
      setDraft(latest => (latest === held ? undefined : latest));
    }
  };

  const shareAt = (x: number) => {
    'worklet';
    return clamp((x - THUMB / 2) / travel.get(), 0, 1);
  };
  const valueAt = (x: number) => {
    'worklet';
    return snap(trackMin + shareAt(x) * span, min, max, step);
  };
  const follow = (x: number) => {
 'worklet';
 share.set(shareAt(x));
 scheduleOnRN(setDraft, { value: valueAt(x), dragging: true });
};
  const release = ({ x, canceled }: { x: number; canceled: boolean }) => {
    'worklet';
    if (canceled) {
      scheduleOnRN(setDraft, undefined);
    } else {
      scheduleOnRN(commit, valueAt(x));
    }
  };
  const gesture = useSidewaysTouch(follow, release, !disabled);

  const nudged = (name: string) => {
    const direction = DIRECTIONS[name];
    return direction && !disabled
      ? snap((shown ?? min) + direction * step, min, max, step)
      : null;
  };
  const handlers = {
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      travel.set(Math.max(1, nativeEvent.layout.width - THUMB));
    },
    onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
      const next = nudged(nativeEvent.actionName);
      if (next !== null) {
        void commit(next);
      }
    },
    onKeyDown(event: KeyEvent) {
      const next = nudged(event.nativeEvent.key);
      if (next !== null) {
        event.preventDefault();
        setDraft({ value: next });
      }
    },
    onKeyUp({ nativeEvent }: KeyEvent) {
      if (draft && nudged(nativeEvent.key) !== null) {
        void commit(draft.value);
      }
    },
  };

  return { shown, share, gesture, handlers };
}
