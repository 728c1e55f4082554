import { useWindowDimensions } from 'react-native';

/** The least width, at the usual text size, at which tiles show all their parts. */
const ROOMY_WIDTH = 350;

/** Whether a small phone or large text leaves little room for words. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
