import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-9 rounded-full bg-outline" />
    </View>
  );
}
