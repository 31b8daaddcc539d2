import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdminNavigation } from '../../routes/navigation';
import { EmptyScreen } from './EmptyScreen';

/** Replaces an edit form whose record another admin deleted. */
export function DeletedRecordState(): ReactElement {
  const { t } = useTranslation(['adminSchool', 'common']);
  const navigation = useAdminNavigation();
  return (
    <EmptyScreen
      icon="delete-outline"
      title={t('deletedRecord')}
      action={{ label: t('common:actions.back'), onPress: () => navigation.goBack() }}
    />
  );
}
