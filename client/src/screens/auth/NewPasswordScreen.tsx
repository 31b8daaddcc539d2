import { authEndpoints, type PasswordResetInput, passwordResetInputSchema } from '@bellpack/domain/api/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailCodeField } from '../../components/forms/EmailCodeField';
import { FormIntroduction } from '../../components/forms/FormIntroduction';
import { FormScreen } from '../../components/forms/FormScreen';
import { NewPasswordField } from '../../components/forms/NewPasswordField';
import { useZodForm } from '../../components/forms/useZodForm';
import { useServices } from '../../providers/ServicesProvider';
import type { AppScreenProps } from '../../routes/navigation';

export function NewPasswordScreen({ route }: AppScreenProps<'NewPassword'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { api, session } = useServices();
  const form = useZodForm(passwordResetInputSchema, { email, code: '', newPassword: '' });

  async function handleSubmit(body: PasswordResetInput): Promise<void> {
    await session.startSession(await api.callEndpoint(authEndpoints.resetPassword, { body }));
  }

  return (
    <FormScreen form={form} onSubmit={handleSubmit} submitLabel={t('reset.submit')}>
      <FormIntroduction
        icon="email-outline"
        title={t('emailCode.heading')}
        message={t('reset.codeMessage', { email })}
      />
      <EmailCodeField
        control={form.control}
        name="code"
        onResend={() => api.callEndpoint(authEndpoints.requestPasswordReset, { body: { email } })}
      />
      <NewPasswordField control={form.control} name="newPassword" label={t('newPassword')} />
    </FormScreen>
  );
}
