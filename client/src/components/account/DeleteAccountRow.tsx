import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../routes/navigation';
import { ListRow } from '../lists/ListRow';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();

  return (
    <ListRow
      icon="trash-can-outline"
      title={t('deleteAccount.title')}
      isDestructive
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
