import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from '../layout/useIsCompactLayout';

/** Puts short fields or buttons side by side, or in a column on a narrow phone and at large text sizes. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isCompactLayout = useIsCompactLayout();
  if (isCompactLayout) return <View className="gap-4">{children}</View>;
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (child) => child && <View className="flex-1">{child}</View>)}
    </View>
  );
}
