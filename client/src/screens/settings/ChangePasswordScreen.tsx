import {
  authEndpoints,
  type PasswordChangeInput,
  passwordChangeInputSchema,
} from '@bellpack/domain/api/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { NewPasswordField } from '../../components/forms/NewPasswordField';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { Text } from '../../components/text/Text';
import { useServices } from '../../providers/ServicesProvider';
import { useCloseWithToast } from '../../routes/useCloseWithToast';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const closeWithToast = useCloseWithToast();
  const { api } = useServices();
  const form = useZodForm(passwordChangeInputSchema, { currentPassword: '', newPassword: '' });

  async function handleSubmit(body: PasswordChangeInput): Promise<void> {
    await api.callEndpoint(authEndpoints.changePassword, { body });
    closeWithToast(t('changePassword.done'));
  }

  return (
    <FormScreen form={form} onSubmit={handleSubmit}>
      <Text color="muted">{t('changePassword.message')}</Text>
      <TextField
        control={form.control}
        name="currentPassword"
        kind="currentPassword"
        label={t('changePassword.currentPassword')}
        returnKeyType="next"
      />
      <NewPasswordField control={form.control} name="newPassword" label={t('auth:newPassword')} />
    </FormScreen>
  );
}
