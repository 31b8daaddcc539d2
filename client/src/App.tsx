import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { AppErrorBoundary } from './components/feedback/AppErrorBoundary';
import { UiProviders } from './components/layout/UiProviders';
import { DataProviders } from './providers/DataProviders';
import { LanguageProvider } from './providers/LanguageProvider';
import { RefusalNotifier } from './providers/RefusalNotifier';
import { ThemeProvider } from './providers/ThemeProvider';
import { RootNavigator } from './routes/RootNavigator';
import type { Services } from './services/createServices';
import { FONT_ASSETS } from './theme/fonts';

export function App({ services }: { services: Services }): ReactElement | null {
  const { store, preferences } = services;
  const isLoaded = useStore(store, (state) => state.isLoaded);
  const theme = useStore(store, (state) => state.preferences.theme);
  const language = useSyncExternalStore(store.subscribe, preferences.getLanguage);
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  // After a font error, text falls back to the system font.
  const isReady = isLoaded && (hasLoadedFonts || fontError !== null);

  // The splash screen stays until the first frame can show cached data in the saved theme.
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <DataProviders services={services}>
      <ThemeProvider theme={theme}>
        <LanguageProvider language={language}>
          <UiProviders>
            <AppErrorBoundary>
              <RootNavigator />
            </AppErrorBoundary>
            <RefusalNotifier />
          </UiProviders>
        </LanguageProvider>
      </ThemeProvider>
    </DataProviders>
  );
}
