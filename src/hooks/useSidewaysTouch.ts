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
  onRelease?: () => void,
) =>
  useCompetingGestures(
    usePanGesture({
      activeOffsetX: [-4, 4],
      failOffsetY: [-12, 12],
      onUpdate: ({ x }) => {
        'worklet';
        onTouch(x);
      },
      onDeactivate: () => {
        'worklet';
        onRelease?.();
      },
    }),
    useTapGesture({
      maxDistance: 8,
      onActivate: ({ x }) => {
        'worklet';
        onTouch(x);
        onRelease?.();
      },
    }),
  );
