import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { type FontWeight, MAX_TITLE_FONT_SCALE } from '../../theme/fonts';

const VARIANTS = {
  display: { sizeClass: 'text-[48px] leading-[56px]', weight: 'bold', color: 'foreground' },
  title: { sizeClass: 'text-[24px] leading-[30px]', weight: 'bold', color: 'foreground' },
  section: { sizeClass: 'text-[20px] leading-[26px]', weight: 'bold', color: 'foreground' },
  heading: { sizeClass: 'text-[18px] leading-[24px]', weight: 'semibold', color: 'foreground' },
  label: { sizeClass: 'text-[16px] leading-[22px]', weight: 'semibold', color: 'foreground' },
  body: { sizeClass: 'text-[16px] leading-[22px]', weight: 'regular', color: 'foreground' },
  secondary: { sizeClass: 'text-[14px] leading-[19px]', weight: 'regular', color: 'muted' },
  caption: { sizeClass: 'text-[12px] leading-[16px]', weight: 'regular', color: 'muted' },
} satisfies Record<string, { sizeClass: string; weight: FontWeight; color: ColorToken }>;

const WEIGHT_CLASSES: Record<FontWeight, string> = {
  regular: 'font-regular',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const COLOR_CLASSES: Record<ColorToken, string> = {
  background: 'text-background',
  surface: 'text-surface',
  foreground: 'text-foreground',
  muted: 'text-muted',
  primary: 'text-primary',
  'on-primary': 'text-on-primary',
  outline: 'text-outline',
  brand: 'text-brand',
  white: 'text-white',
  black: 'text-black',
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  weight?: FontWeight;
}

/** `className` is for layout and alignment. Size, color and weight have props, since conflicting classes have no defined order. */
export function Text({ variant = 'body', color, weight, className = '', ...props }: TextProps): ReactElement {
  const defaults = VARIANTS[variant];
  const weightClass = WEIGHT_CLASSES[weight ?? defaults.weight];
  const colorClass = COLOR_CLASSES[color ?? defaults.color];
  const isHeading = variant === 'title' || variant === 'section';
  return (
    <NativeText
      accessibilityRole={isHeading ? 'header' : undefined}
      maxFontSizeMultiplier={isHeading ? MAX_TITLE_FONT_SCALE : undefined}
      className={`${defaults.sizeClass} ${weightClass} ${colorClass} ${className}`}
      {...props}
    />
  );
}
