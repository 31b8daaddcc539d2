import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** Keeps VoiceOver's focus inside the open sheet. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View testID="sheet" aria-modal pointerEvents="box-none" className="absolute inset-0">
      {children}
    </View>
  );
}
