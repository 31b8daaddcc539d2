import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useThemeColors } from '../../providers/ThemeProvider';
import type { ColorToken } from '../../theme/colors';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../text/Text';
import { type PressHandler, usePressGuard } from './usePressGuard';

const VARIANTS = {
  primary: { containerClass: 'bg-primary', color: 'on-primary' },
  secondary: { containerClass: 'border border-outline bg-surface', color: 'foreground' },
  text: { containerClass: '', color: 'primary' },
  destructive: { containerClass: 'border border-primary', color: 'primary' },
} satisfies Record<string, { containerClass: string; color: ColorToken }>;

export interface ButtonAction {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: PressHandler;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { handlePress, isPending } = usePressGuard(onPress);
  const { containerClass, color } = VARIANTS[variant];
  const isBusy = isLoading || isPending;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 active:opacity-70 ${containerClass} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="label" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
