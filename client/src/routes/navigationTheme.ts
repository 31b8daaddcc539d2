import type { Theme } from '@react-navigation/native';

import { type ColorScheme, THEME_COLORS } from '../theme/colors';
import { FONT_FAMILIES } from '../theme/fonts';

function buildNavigationTheme(colorScheme: ColorScheme): Theme {
  const { primary, background, foreground, surface } = THEME_COLORS[colorScheme];
  return {
    dark: colorScheme === 'dark',
    colors: {
      primary,
      background,
      card: background,
      text: foreground,
      border: surface,
      notification: primary,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
    },
  };
}

export const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: buildNavigationTheme('light'),
  dark: buildNavigationTheme('dark'),
};
