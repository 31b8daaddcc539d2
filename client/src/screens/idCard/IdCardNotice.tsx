import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import type { ColorToken } from '../../theme/colors';

interface IdCardNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  color?: ColorToken;
}

/** Explains why a card has no barcode. */
export function IdCardNotice({ icon, title, message, color }: IdCardNoticeProps): ReactElement {
  return (
    <View className="items-center gap-1 rounded-xl bg-background p-4">
      <Icon name={icon} size={32} color={color} />
      <Text variant="section" color={color} className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
