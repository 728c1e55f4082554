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
  /** The value at which the track starts, if below `min`. A released thumb is clamped to `min`. */
  trackMin?: number;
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
  onChange,
  disabled,
}: SliderProps) {
  const [draft, setDraft] = useState<{ value: number; dragging?: boolean }>();
  const shown = draft?.value ?? value;
  const dragging = draft?.dragging;
  const span = max - trackMin || 1;
  const valueFraction = clamp(((shown ?? trackMin) - trackMin) / span, 0, 1);
  const share = useSharedValue(valueFraction);
  const trackWidth = useSharedValue(1);

  useEffect(() => {
    if (!dragging) {
      share.set(withTiming(valueFraction, { duration: 150 }));
    }
  }, [dragging, valueFraction, share]);

  const commitValue = async (next: number) => {
    const pendingDraft = { value: next };
    setDraft(pendingDraft);
    try {
      await onChange(next);
    } finally {
      setDraft(latest => (latest === pendingDraft ? undefined : latest));
    }
  };

  const getFractionAt = (x: number) => {
    'worklet';
    return clamp((x - THUMB / 2) / trackWidth.get(), 0, 1);
  };
  const getValueAt = (x: number) => {
    'worklet';
    return snap(trackMin + getFractionAt(x) * span, min, max, step);
  };
  const handleDrag = (x: number) => {
    'worklet';
    share.set(getFractionAt(x));
    scheduleOnRN(setDraft, { value: getValueAt(x), dragging: true });
  };
  const handleRelease = ({ x, canceled }: { x: number; canceled: boolean }) => {
    'worklet';
    if (canceled) {
      scheduleOnRN(setDraft, undefined);
    } else {
      scheduleOnRN(commitValue, getValueAt(x));
    }
  };
  const gesture = useSidewaysTouch(handleDrag, handleRelease, !disabled);

  const getSteppedValue = (name: string) => {
    const direction = DIRECTIONS[name];
    return direction && !disabled
      ? snap((shown ?? min) + direction * step, min, max, step)
      : null;
  };
  const handlers = {
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      trackWidth.set(Math.max(1, nativeEvent.layout.width - THUMB));
    },
    onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
      const next = getSteppedValue(nativeEvent.actionName);
      if (next !== null) {
        void commitValue(next);
      }
    },
    onKeyDown(event: KeyEvent) {
      const next = getSteppedValue(event.nativeEvent.key);
      if (next !== null) {
        event.preventDefault();
        setDraft({ value: next });
      }
    },
    onKeyUp({ nativeEvent }: KeyEvent) {
      if (draft && getSteppedValue(nativeEvent.key) !== null) {
        void commitValue(draft.value);
      }
    },
  };

  return { shown, share, gesture, handlers };
}
