import {
  type AccountDeletionInput,
  accountDeletionInputSchema,
  authEndpoints,
} from '@bellpack/domain/api/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import { type Confirmation, useConfirm } from '../../components/feedback/useConfirm';
import { FormIntroduction } from '../../components/forms/FormIntroduction';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { useServices } from '../../providers/ServicesProvider';
import { ApiError } from '../../services/api/errors';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const { api, session } = useServices();
  const confirmAction = useConfirm();
  const form = useZodForm(accountDeletionInputSchema, { currentPassword: '' });

  /** Returns false if the user cancels `confirmation`. */
  async function deleteAccountIfConfirmed(
    confirmation: Confirmation,
    body: AccountDeletionInput,
  ): Promise<boolean> {
    if (!(await confirmAction(confirmation))) return false;
    await api.callEndpoint(authEndpoints.deleteAccount, { body });
    await session.signOut();
    showToast(t('deleteAccount.done'));
    return true;
  }

  async function handleSubmit(body: AccountDeletionInput): Promise<boolean> {
    try {
      return await deleteAccountIfConfirmed(
        {
          title: t('deleteAccount.confirmTitle'),
          message: t('deleteAccount.heading'),
          confirmLabel: t('common:actions.delete'),
        },
        body,
      );
    } catch (error) {
      const isLastAdminWarning = error instanceof ApiError && error.code === 'invalid_state';
      if (!isLastAdminWarning) throw error;
      return deleteAccountIfConfirmed(
        {
          title: t('deleteAccount.lastAdminTitle'),
          message: error.message,
          confirmLabel: t('deleteAccount.lastAdminConfirm'),
        },
        { ...body, isLastAdminConfirmed: true },
      );
    }
  }

  return (
    <FormScreen
      form={form}
      onSubmit={handleSubmit}
      submitLabel={t('deleteAccount.submit')}
      confirmsDiscard={false}
    >
      <FormIntroduction
        icon="trash-can-outline"
        title={t('deleteAccount.heading')}
        message={t('deleteAccount.message')}
      />
      <TextField
        control={form.control}
        name="currentPassword"
        kind="currentPassword"
        label={t('auth:password')}
        hint={t('deleteAccount.passwordHint')}
      />
    </FormScreen>
  );
}
