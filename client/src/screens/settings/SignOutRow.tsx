import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { useSignOut } from '../../hooks/useSignOut';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const handleSignOut = useSignOut();

  return <ListRow icon="logout" title={t('actions.signOut')} hasChevron={false} onPress={handleSignOut} />;
}
