import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { useThemeColors } from '../../providers/ThemeProvider';
import { usePressGuard } from '../buttons/usePressGuard';
import { RowContent, type RowContentProps } from './RowContent';
import { RowDivider } from './RowDivider';

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onValueChange: (value: boolean) => unknown;
}

/** The whole row is the touch target and the accessibility element. */
export function SwitchRow({ value, onValueChange, ...content }: SwitchRowProps): ReactElement {
  const colors = useThemeColors();
  const { handlePress } = usePressGuard(() => onValueChange(!value));
  return (
    <Pressable
      role="switch"
      aria-label={content.title}
      aria-checked={value}
      accessibilityHint={content.subtitle}
      onPress={handlePress}
      className="active:opacity-70"
    >
      <RowContent {...content}>
        <View aria-hidden pointerEvents="none">
          <Switch
            value={value}
            trackColor={{ false: colors.outline, true: colors.primary }}
            ios_backgroundColor={colors.outline}
            thumbColor={colors.white}
          />
        </View>
      </RowContent>
      <RowDivider />
    </Pressable>
  );
}
