import { useEffect, useId } from 'react';
import type { ViewProps } from 'react-native';
import { create } from 'zustand';

// Paper draws modals in a portal, not in a window of their own, so screen readers
// still reach whatever is under them unless it is hidden.

/** The ids of the mounted dialogs and menus, topmost last. */
const useModalStack = create(() => ({ ids: [] as string[] }));

const getLayerProps = (isCovered: boolean): ViewProps => ({
  accessibilityElementsHidden: isCovered,
  importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  // A flattened view would reparent its native children when the props above change.
  collapsable: false,
});

/** Props for the view around the screens: hides them while any modal is mounted. */
export const useScreenLayer = (): ViewProps =>
  getLayerProps(useModalStack(({ ids }) => ids.length > 0));

/** Registers a mounted modal. The props hide it while another modal is above it. */
export function useModalLayer(): ViewProps {
  const id = useId();
  useEffect(() => {
    useModalStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useModalStack.setState(({ ids }) => ({
        ids: ids.filter(otherId => otherId !== id),
      }));
  }, [id]);
  return getLayerProps(
    useModalStack(({ ids }) => ids.slice(0, -1).includes(id)),
  );
}
