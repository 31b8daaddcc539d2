import type { EntryColor } from '@bellpack/domain/models/scheduleEntry';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ENTRY_COLORS } from '../../theme/colors';
import { Text } from '../text/Text';

interface AvatarProps {
  name: string;
  color: EntryColor;
  size?: 'small' | 'large';
}

/** A decorative tile with the initial of `name`. */
export function Avatar({ name, color, size = 'small' }: AvatarProps): ReactElement {
  const [initial = ''] = Array.from(name.trim());
  return (
    <View
      aria-hidden
      className={`items-center justify-center ${size === 'small' ? 'h-10 w-10 rounded-xl' : 'h-16 w-16 rounded-2xl'}`}
      style={{ backgroundColor: ENTRY_COLORS[color] }}
    >
      <Text
        variant={size === 'small' ? 'label' : 'title'}
        weight="bold"
        color="white"
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
