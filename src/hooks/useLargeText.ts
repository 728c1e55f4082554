import { useWindowDimensions } from 'react-native';

/** The window width, divided by the font scale, that a row's icon, text and control need. */
const MIN_ROW_WIDTH = 260;

/** Whether text is so large that rows must drop decoration and stack their parts. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
