import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../text/Text';

interface BadgeProps {
  label: string | number;
  tone?: 'primary' | 'neutral';
  size?: 'small' | 'large';
}

export function Badge({ label, tone = 'primary', size = 'small' }: BadgeProps): ReactElement {
  const toneClass = tone === 'primary' ? 'bg-primary' : 'border border-outline';
  const sizeClass = size === 'small' ? 'min-w-6 px-2 py-0.5' : 'px-3.5 py-1.5';
  return (
    <View className={`shrink items-center rounded-2xl ${toneClass} ${sizeClass}`}>
      <Text variant="secondary" weight="semibold" color={tone === 'primary' ? 'on-primary' : 'muted'}>
        {label}
      </Text>
    </View>
  );
}
