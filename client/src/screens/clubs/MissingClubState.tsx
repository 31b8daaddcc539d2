import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyScreen } from '../../components/feedback/EmptyScreen';

export function MissingClubState(): ReactElement {
  const { t } = useTranslation('clubs');
  return (
    <EmptyScreen
      icon="account-group-outline"
      title={t('detail.missingTitle')}
      message={t('detail.missingMessage')}
    />
  );
}
