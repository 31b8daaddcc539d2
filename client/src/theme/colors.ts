import type { EntryColor } from '@bellpack/domain/models/scheduleEntry';

import palette from './palette.json';

export type ColorScheme = 'light' | 'dark';
export type ColorToken = keyof typeof palette.light | keyof typeof palette.fixed;
export type ThemeColors = Record<ColorToken, string>;

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: { ...palette.fixed, ...palette.light },
  dark: { ...palette.fixed, ...palette.dark },
};

/** Backgrounds for white text, identical in both color schemes. */
export const ENTRY_COLORS: Record<EntryColor, string> = palette.entry;
