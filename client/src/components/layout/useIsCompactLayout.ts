import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

/** Below this width, a date no longer fits in half a row. */
const MIN_WINDOW_WIDTH = 360;

/** Returns true on a narrow phone and at large text sizes. */
export function useIsCompactLayout(): boolean {
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  return isLargeText || width < MIN_WINDOW_WIDTH;
}
