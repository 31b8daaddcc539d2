import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../theme/fonts';
import { Text } from '../text/Text';

export interface DayAppearance {
  /** A few characters under the number, such as "A" or "Off". */
  caption?: string;
  /** Shows `caption` in the primary color. */
  isCaptionHighlighted?: boolean;
  /** Fills the cell, as for a school day. */
  isFilled?: boolean;
  /** Shows a dot, as for a day with events. */
  hasMarker?: boolean;
  /** What a screen reader says after the date. Defaults to `caption`. */
  description?: string;
}

interface MonthGridDayProps {
  dayOfMonth: number;
  accessibilityLabel: string;
  appearance: DayAppearance;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

export function MonthGridDay({
  dayOfMonth,
  accessibilityLabel,
  appearance,
  isSelected,
  isToday,
  onPress,
}: MonthGridDayProps): ReactElement {
  const fillClass = appearance.isFilled ? 'bg-surface' : 'bg-background';
  const captionColor = appearance.isCaptionHighlighted ? 'primary' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 active:opacity-60"
    >
      <View
        className={`m-0.5 min-h-[50px] grow items-center rounded-lg border-2 py-1 ${isSelected ? 'bg-primary' : fillClass} ${isToday ? 'border-primary' : 'border-transparent'}`}
      >
        <Text
          variant="label"
          color={isSelected ? 'on-primary' : 'foreground'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {dayOfMonth}
        </Text>
        <Text
          variant="caption"
          color={isSelected ? 'on-primary' : captionColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {appearance.caption}
        </Text>
        {appearance.hasMarker && (
          <View
            className={`absolute right-0.5 top-0.5 h-1.5 w-1.5 rounded-full ${isSelected ? 'bg-on-primary' : 'bg-primary'}`}
          />
        )}
      </View>
    </Pressable>
  );
}
