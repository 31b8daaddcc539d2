import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { Icon, type IconName } from '../icons/Icon';
import { type PressHandler, usePressGuard } from './usePressGuard';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: PressHandler;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { handlePress, isPending } = usePressGuard(onPress);
  const isInactive = isDisabled || isPending;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isInactive}
      onPress={handlePress}
      className={`h-11 w-11 items-center justify-center active:opacity-50 ${isInactive ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
