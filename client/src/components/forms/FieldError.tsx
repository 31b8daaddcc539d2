import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

interface FieldErrorProps {
  message: string | undefined;
  maxFontSizeMultiplier?: number;
}

export function FieldError({ message, maxFontSizeMultiplier }: FieldErrorProps): ReactElement | null {
  if (!message) return null;
  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <Icon name="alert-circle-outline" size={18} color="primary" />
      <Text
        variant="secondary"
        color="primary"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="flex-1"
      >
        {message}
      </Text>
    </View>
  );
}
