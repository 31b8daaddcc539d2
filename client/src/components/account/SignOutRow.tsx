import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/useSignOut';
import { ListRow } from '../lists/ListRow';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const handleSignOut = useSignOut();

  return <ListRow icon="logout" title={t('actions.signOut')} hasChevron={false} onPress={handleSignOut} />;
}
