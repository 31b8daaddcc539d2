import { selectColor } from '@bellpack/domain/schedule/courseColors';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/display/Avatar';
import { Text } from '../../components/text/Text';

interface RecordHeadingProps {
  /** Selects the avatar's color. */
  recordId: string;
  name: string;
  details: string;
}

export function RecordHeading({ recordId, name, details }: RecordHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-4">
      <Avatar name={name} color={selectColor(recordId)} size="large" />
      <View className="flex-1">
        <Text variant="title">{name}</Text>
        {details ? <Text color="muted">{details}</Text> : null}
      </View>
    </View>
  );
}
