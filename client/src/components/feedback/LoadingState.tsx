import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useThemeColors } from '../../providers/ThemeProvider';
import { Text } from '../text/Text';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message ?? t('states.loading')}
      className="items-center gap-4 px-4 py-12"
    >
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      {message ? (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}
