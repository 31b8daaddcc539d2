import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/feedback/showToast';
import { useAppStore } from '../hooks/useAppStore';
import { useServices } from './ServicesProvider';

const DISPLAY_DURATION_MILLISECONDS = 4000;

/** Shows the API's message for each refused mutation in turn, including those refused during a background sync. */
export function RefusalNotifier(): null {
  const { t } = useTranslation('sync');
  const { sync } = useServices();
  const isForeground = useAppStore((state) => state.isForeground);
  const refusal = useAppStore((state) =>
    state.queuedMutations.find(({ refusalMessage }) => refusalMessage !== null),
  );

  useEffect(() => {
    if (!refusal || !isForeground) return;
    showToast(t('editRefused', { reason: refusal.refusalMessage }), 'error');
    const timer = setTimeout(
      () => void sync.dismissRefusal(refusal.mutationId),
      DISPLAY_DURATION_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [refusal, isForeground, sync, t]);

  return null;
}
