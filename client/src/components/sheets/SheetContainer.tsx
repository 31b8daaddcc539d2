import { type PropsWithChildren, type ReactElement, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { useRequiredContext } from '../../providers/useRequiredContext';
import { SheetCountContext } from './sheetCountContext';

/** Keeps a screen reader's focus inside the open sheet. A native View ignores `aria-modal`. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const setSheetCount = useRequiredContext(SheetCountContext, 'SheetProvider');

  useLayoutEffect(() => {
    setSheetCount((sheetCount) => sheetCount + 1);
    return () => setSheetCount((sheetCount) => sheetCount - 1);
  }, [setSheetCount]);

  return (
    <View testID="sheet" accessibilityViewIsModal pointerEvents="box-none" className="absolute inset-0">
      {children}
    </View>
  );
}
