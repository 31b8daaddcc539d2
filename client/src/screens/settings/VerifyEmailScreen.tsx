import {
  authEndpoints,
  type EmailVerificationInput,
  emailVerificationInputSchema,
} from '@bellpack/domain/api/auth';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyScreen } from '../../components/feedback/EmptyScreen';
import { EmailCodeField } from '../../components/forms/EmailCodeField';
import { FormIntroduction } from '../../components/forms/FormIntroduction';
import { FormScreen } from '../../components/forms/FormScreen';
import { useZodForm } from '../../components/forms/useZodForm';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useUser } from '../../hooks/useUser';
import { useServices } from '../../providers/ServicesProvider';
import { useCloseWithToast } from '../../routes/useCloseWithToast';

export function VerifyEmailScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const closeWithToast = useCloseWithToast();
  const { api } = useServices();
  const { email } = useUser();
  const verifyEmail = useApiMutation(authEndpoints.verifyEmail);
  const form = useZodForm(emailVerificationInputSchema, { code: '' });
  const [isCodeRequested, setIsCodeRequested] = useState(false);

  async function requestCode(): Promise<void> {
    await api.callEndpoint(authEndpoints.requestEmailVerification, {});
    setIsCodeRequested(true);
  }

  async function handleSubmit(body: EmailVerificationInput): Promise<void> {
    await verifyEmail.mutateAsync({ body });
    closeWithToast(t('verifyEmail.done'));
  }

  if (!isCodeRequested) {
    return (
      <EmptyScreen
        icon="email-outline"
        title={t('verifyEmail.heading')}
        message={t('verifyEmail.message', { email })}
        action={{ label: t('auth:emailCode.send'), onPress: requestCode }}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      onSubmit={handleSubmit}
      submitLabel={t('verifyEmail.submit')}
      confirmsDiscard={false}
    >
      <FormIntroduction
        icon="email-outline"
        title={t('auth:emailCode.heading')}
        message={t('verifyEmail.codeMessage', { email })}
      />
      <EmailCodeField control={form.control} name="code" onResend={requestCode} />
    </FormScreen>
  );
}
