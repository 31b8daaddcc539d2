import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../providers/AdaptersProvider';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
}

/** Returns a function that shows the system's alert and resolves to true if the user confirms. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  return ({ cancelLabel = t('actions.cancel'), isDestructive = true, ...texts }) =>
    dialogs.confirmAction({ ...texts, cancelLabel, isDestructive });
}
