import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { NetworkError } from '../../services/api/errors';
import type { Inbox } from './useInbox';

export function OlderAnnouncementsButton({ inbox }: { inbox: Inbox }): ReactElement | null {
  const { t } = useTranslation(['announcements', 'common']);
  const getErrorMessage = useErrorMessage();
  const { hasOlderPage, isLoadingOlderPage, olderPageError, loadOlderPage } = inbox;

  if (olderPageError && !isLoadingOlderPage) {
    return (
      <Banner
        tone="error"
        message={olderPageError instanceof NetworkError ? t('olderOffline') : getErrorMessage(olderPageError)}
        action={{ label: t('common:actions.retry'), onPress: loadOlderPage }}
      />
    );
  }
  if (!hasOlderPage) return null;
  return (
    <Button
      variant="secondary"
      label={t('showOlder')}
      isLoading={isLoadingOlderPage}
      onPress={loadOlderPage}
    />
  );
}
