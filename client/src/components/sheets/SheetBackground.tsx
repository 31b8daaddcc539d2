import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Replaces the library's background, which screen readers announce in English. */
export function SheetBackground(): ReactElement {
  return (
    <View className="absolute -bottom-px -left-px -right-px top-0 rounded-t-3xl border border-surface bg-background" />
  );
}
