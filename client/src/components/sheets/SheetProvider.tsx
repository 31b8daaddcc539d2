import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SheetCountContext } from './sheetCountContext';

/** Hosts the sheets. Android has no modal views, so `children` are hidden from TalkBack under an open sheet. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SheetCountContext value={setSheetCount}>
      <View className="flex-1 overflow-hidden">
        <BottomSheetModalProvider>
          <View
            testID="screens"
            collapsable={false}
            importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
            className="flex-1"
          >
            {children}
          </View>
        </BottomSheetModalProvider>
      </View>
    </SheetCountContext>
  );
}
