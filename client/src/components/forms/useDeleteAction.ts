import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../routes/navigation';
import { showToast } from '../feedback/showToast';
import type { DestructiveAction } from './FormScreen';

interface DeleteActionOptions {
  label: string;
  recordName: string;
  /** The text of the confirmation. */
  message: string;
  deleteRecord: () => Promise<unknown>;
  /** Defaults to 1. Is 2 if the record's detail screen is under the form. */
  closedScreenCount?: number;
}

/** Returns the function that builds the `destructiveAction` with which a form deletes its record. */
export function useDeleteAction(): (options: DeleteActionOptions) => DestructiveAction {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return ({ label, recordName, message, deleteRecord, closedScreenCount = 1 }) => ({
    label,
    confirmation: {
      title: t('forms.deleteTitle', { recordName }),
      message,
      confirmLabel: t('actions.delete'),
    },
    async onConfirm() {
      await deleteRecord();
      showToast(t('deleted'));
      if (navigation.isFocused()) navigation.pop(closedScreenCount);
    },
  });
}
