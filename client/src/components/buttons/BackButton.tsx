import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';

interface BackButtonProps {
  onPress: () => void;
  isDisabled?: boolean;
}

export function BackButton(props: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="pl-1.5">
      <IconButton icon="arrow-left" accessibilityLabel={t('actions.back')} {...props} />
    </View>
  );
}
