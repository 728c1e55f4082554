import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

/**
 * Follows a tap or a sideways drag, and leaves a vertical swipe to the page.
 * Both callbacks are worklets.
 */
export const useSidewaysTouch = (
  onTouch: (x: number) => void,
  onRelease?: (end: { x: number; canceled: boolean }) => void,
  enabled = true,
) => {
  const follow = ({ x }: { x: number }) => {
    'worklet';
    onTouch(x);
  };
  const release = (end: { x: number; canceled: boolean }) => {
    'worklet';
    onRelease?.(end);
  };
  return useCompetingGestures(
    usePanGesture({
      enabled,
      activeOffsetX: [-8, 8],
      failOffsetY: [-8, 8],
      onUpdate: follow,
      onDeactivate: release,
    }),
    useTapGesture({
      enabled,
      maxDistance: 8,
      onActivate: follow,
      onDeactivate: release,
    }),
  );
};
