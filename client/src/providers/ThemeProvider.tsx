import '../../global.css';

import type { Theme } from '@bellpack/domain/models/user';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '../theme/colors';

const CSS_VARIABLES = { light: vars(THEME_COLORS.light), dark: vars(THEME_COLORS.dark) };

const ColorSchemeContext = createContext<ColorScheme>('light');

interface ThemeProviderProps {
  theme: Theme;
  children: ReactNode;
}

export function ThemeProvider({ theme, children }: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  const backgroundColor = THEME_COLORS[colorScheme].background;

  // Alerts, pickers and the keyboard take their colors from the native appearance.
  useEffect(() => nativeColorScheme.set(theme), [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={CSS_VARIABLES[colorScheme]}>
        <View testID="theme-root" style={{ flex: 1, backgroundColor }}>
          {children}
        </View>
      </View>
    </ColorSchemeContext>
  );
}

/** Returns the color scheme on screen, with the `system` theme resolved. */
export function useActiveColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Returns the token values, for props that cannot take a class name. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useActiveColorScheme()];
}
