import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

/** Font files by family name. */
export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, MaterialDesignIcons };

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** The `maxFontSizeMultiplier` of text in a container that cannot grow, such as a header or a grid cell. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** The `maxFontSizeMultiplier` of headings, at which a word such as "Mathematics" still fits a card on a 320-point screen. */
export const MAX_TITLE_FONT_SCALE = 1.6;
