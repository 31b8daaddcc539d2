import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from '../buttons/Button';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../text/Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Tells the user what to do next. */
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full bg-surface">
        <Icon name={icon} size={36} color="muted" />
      </View>
      <Text variant="section" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-3 min-w-40" {...action} />}
    </View>
  );
}
