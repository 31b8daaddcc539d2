import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <Icon name="alert-circle-outline" size={18} color="primary" />
      <Text variant="secondary" color="primary" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
