import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyScreen } from './EmptyScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyScreen
      icon="alert-circle-outline"
      title={t('states.crashTitle')}
      message={t('states.crashMessage')}
      action={{ label: t('actions.retry'), onPress: resetErrorBoundary }}
    />
  );
}
