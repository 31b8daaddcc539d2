import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from '../buttons/Button';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../text/Text';

const TONE_ICONS = {
  info: 'information-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: IconName;
  action?: ButtonAction;
  /** Shown before `action`. */
  secondaryAction?: ButtonAction;
  /** Applies to `message`. */
  maxFontSizeMultiplier?: number;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  secondaryAction,
  maxFontSizeMultiplier,
}: BannerProps): ReactElement {
  const isInfo = tone === 'info';
  return (
    <View className={`rounded-xl border bg-surface ${isInfo ? 'border-surface' : 'border-primary'}`}>
      <View accessible role={isInfo ? undefined : 'alert'} className="flex-row gap-3 px-4 py-3">
        <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={isInfo ? 'foreground' : 'primary'} />
        <View className="flex-1 justify-center gap-0.5">
          {title ? <Text variant="label">{title}</Text> : null}
          <Text variant="secondary" color="foreground" maxFontSizeMultiplier={maxFontSizeMultiplier}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <View className="-mt-3 flex-row flex-wrap justify-end">
          {secondaryAction && <Button variant="text" className="shrink" {...secondaryAction} />}
          <Button variant="text" className="shrink" {...action} />
        </View>
      )}
    </View>
  );
}
