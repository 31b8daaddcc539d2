import { authEndpoints, resetRequestInputSchema } from '@bellpack/domain/api/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormIntroduction } from '../../components/forms/FormIntroduction';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { useServices } from '../../providers/ServicesProvider';
import type { AppScreenProps } from '../../routes/navigation';

export function ResetPasswordScreen({ route, navigation }: AppScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const form = useZodForm(resetRequestInputSchema, { email: route.params?.email ?? '' });

  async function handleSubmit({ email }: { email: string }): Promise<void> {
    await api.callEndpoint(authEndpoints.requestPasswordReset, { body: { email } });
    navigation.navigate('NewPassword', { email });
  }

  return (
    <FormScreen form={form} onSubmit={handleSubmit} submitLabel={t('emailCode.send')} confirmsDiscard={false}>
      <FormIntroduction icon="lock-reset" title={t('reset.heading')} message={t('reset.message')} />
      <TextField control={form.control} name="email" kind="email" label={t('email')} returnKeyType="go" />
    </FormScreen>
  );
}
