import type { ReactElement } from 'react';
import { View } from 'react-native';

/** The line at the bottom of a row. The enclosing card clips the line of its last row. */
export function RowDivider(): ReactElement {
  return <View className="absolute bottom-0 left-4 right-4 h-px bg-background" />;
}
