import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';

export function MissingClubState(): ReactElement {
  const { t } = useTranslation('clubs');
  return (
    <Screen isCentered>
      <EmptyState
        icon="account-group-outline"
        title={t('detail.missingTitle')}
        message={t('detail.missingMessage')}
      />
    </Screen>
  );
}
