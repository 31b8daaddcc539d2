import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/feedback/useConfirm';
import { ListRow } from '../../components/lists/ListRow';
import { useServices } from '../../providers/ServicesProvider';
import { selectUnsentMutations } from '../../services/store/selectors';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { session, store } = useServices();
  const confirmAction = useConfirm();

  async function handleSignOut(): Promise<void> {
    const unsentCount = selectUnsentMutations(store.getState()).length;
    const isConfirmed = await confirmAction({
      title: t('signOut.title'),
      message: unsentCount > 0 ? t('signOut.unsentWarning', { count: unsentCount }) : t('signOut.message'),
      confirmLabel: t('common:actions.signOut'),
    });
    if (isConfirmed) await session.signOut();
  }

  return (
    <ListRow icon="logout" title={t('common:actions.signOut')} hasChevron={false} onPress={handleSignOut} />
  );
}
