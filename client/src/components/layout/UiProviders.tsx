import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '../feedback/ToastHost';
import { SheetProvider } from '../sheets/SheetProvider';

/** Sheets render in a portal here, so a provider that their content reads must be an ancestor of this one. */
export function UiProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {/* Preloading opens a hidden keyboard during an iOS launch, and most launches involve no typing. */}
        <KeyboardProvider preload={false}>
          <SheetProvider>{children}</SheetProvider>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
