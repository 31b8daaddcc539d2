import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../text/Text';

interface FormIntroductionProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The heading of a form that is one step of a flow. */
export function FormIntroduction({ icon, title, message }: FormIntroductionProps): ReactElement {
  return (
    <View className="gap-1 pb-1">
      <View className="mb-2 h-14 w-14 items-center justify-center rounded-2xl bg-primary">
        <Icon name={icon} size={30} color="on-primary" />
      </View>
      <Text variant="title">{title}</Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}
