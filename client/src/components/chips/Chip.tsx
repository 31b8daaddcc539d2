import type { ReactElement } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../text/Text';

interface ChipProps extends Pick<PressableProps, 'onLayout'> {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  onLayout,
  isSelected = false,
  icon,
  role = 'button',
}: ChipProps): ReactElement {
  const color = isSelected ? 'on-primary' : 'foreground';
  const isCheckable = role === 'radio' || role === 'checkbox';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      onPress={onPress}
      onLayout={onLayout}
      className="min-h-11 min-w-11 max-w-full justify-center py-[3px] active:opacity-70"
    >
      <View
        className={`min-h-[38px] flex-row items-center justify-center gap-1 rounded-[20px] px-3.5 py-1 ${isSelected ? 'bg-primary' : 'bg-surface'}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="secondary" weight="semibold" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
