import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../feedback/useConfirm';

/** Asks before a screen with `isDirty` input is closed, unless `isSaving` returns true at that moment. */
export function useDiscardConfirmation(isDirty: boolean, isSaving?: () => boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();

  function confirmDiscard(): Promise<boolean> {
    return confirmAction({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
    });
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaving?.() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
