import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/feedback/useConfirm';
import { useServices } from '../providers/ServicesProvider';
import { selectUnsentMutations } from '../services/store/selectors';

/** Returns the function that signs out after a confirmation, which warns about unsent edits. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation(['settings', 'common']);
  const { session, store } = useServices();
  const confirmAction = useConfirm();

  return async () => {
    const unsentCount = selectUnsentMutations(store.getState()).length;
    const isConfirmed = await confirmAction({
      title: t('signOut.title'),
      message: unsentCount > 0 ? t('signOut.unsentWarning', { count: unsentCount }) : t('signOut.message'),
      confirmLabel: t('common:actions.signOut'),
    });
    if (isConfirmed) await session.signOut();
  };
}
