import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { useThemeColors } from '../../providers/ThemeProvider';
import type { ColorToken } from '../../theme/colors';

/** The alpha channel of the unfilled track, in hexadecimal. */
const TRACK_ALPHA = '4D';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  color?: ColorToken;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const colorValue = useThemeColors()[color];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={6}
        borderWidth={0}
        borderRadius={3}
        color={colorValue}
        unfilledColor={`${colorValue}${TRACK_ALPHA}`}
      />
    </View>
  );
}
