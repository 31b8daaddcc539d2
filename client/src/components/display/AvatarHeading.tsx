import type { EntryColor } from '@bellpack/domain/models/scheduleEntry';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from '../layout/useIsCompactLayout';
import { Text } from '../text/Text';
import { Avatar } from './Avatar';

interface AvatarHeadingProps {
  name: string;
  color: EntryColor;
  details: string;
}

/** The heading of a screen about one person, course or club. In a compact layout, `name` takes the full width. */
export function AvatarHeading({ name, color, details }: AvatarHeadingProps): ReactElement {
  const isCompactLayout = useIsCompactLayout();
  return (
    <View className="flex-row items-center gap-4">
      {!isCompactLayout && <Avatar name={name} color={color} size="large" />}
      <View className="flex-1">
        <Text variant="title">{name}</Text>
        {details ? <Text color="muted">{details}</Text> : null}
      </View>
    </View>
  );
}
