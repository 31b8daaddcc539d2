import type { ReactElement } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon, type IconName } from '../icons/Icon';
import { useBottomInset } from '../layout/useBottomInset';
import { Text } from '../text/Text';
import type { ToastType } from './showToast';

/** Keeps a toast above the tab bar and a form's submit button. */
const BOTTOM_OFFSET = 80;

function renderToast(icon: IconName, message: string | undefined): ReactElement | null {
  if (!message) return null;
  return (
    <View className="mx-4 flex-row items-center gap-3 self-stretch rounded-xl bg-foreground px-4 py-3">
      <Icon name={icon} size={22} color="background" />
      <Text variant="secondary" weight="semibold" color="background" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: ({ text1 }) => renderToast('check-circle-outline', text1),
  error: ({ text1 }) => renderToast('alert-circle-outline', text1),
  info: ({ text1 }) => renderToast('information-outline', text1),
};

export function ToastHost(): ReactElement {
  // The library's own keyboard avoidance works only on iOS.
  const bottomOffset = useBottomInset() + BOTTOM_OFFSET;
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottomOffset} avoidKeyboard={false} />;
}
