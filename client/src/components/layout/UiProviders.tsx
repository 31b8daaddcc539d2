import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_ASSETS } from '../../theme/fonts';
import { ToastHost } from '../feedback/ToastHost';

/** Sheets render in a portal here, so a provider that their content reads must be an ancestor of this one. */
export function UiProviders({ children }: { children: ReactNode }): ReactElement | null {
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  // After a font error, text falls back to the system font.
  const isReady = hasLoadedFonts || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <View className="flex-1 overflow-hidden">
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          </View>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
