import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomInset } from './useBottomInset';
import { type RefreshHandler, useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  children: ReactNode;
  onRefresh?: RefreshHandler;
  /** Centers short content vertically. */
  isCentered?: boolean;
}

/** A scrolling page with the standard margins and a 16-point gap between its children. */
export function Screen({ children, onRefresh, isCentered = false }: ScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      testID="screen"
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
    >
      <View className={`grow gap-4 px-4 pb-4 pt-2 ${isCentered ? 'justify-center' : ''}`}>{children}</View>
    </ScrollView>
  );
}
