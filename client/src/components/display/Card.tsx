import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A padded surface for free content. Rows belong in a ListSection. */
export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`rounded-xl bg-surface p-4 ${className}`} {...props} />;
}
