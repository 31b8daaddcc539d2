import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '../layout/useIsLargeText';

/** Below this width, a date no longer fits in half a row. */
const MIN_WINDOW_WIDTH = 360;

/** Puts short fields or buttons side by side, or in a column on a narrow phone and at large text sizes. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  if (isLargeText || width < MIN_WINDOW_WIDTH) return <View className="gap-4">{children}</View>;
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (child) => child && <View className="flex-1">{child}</View>)}
    </View>
  );
}
