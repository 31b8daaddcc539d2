import { authEndpoints, type Credentials, signUpInputSchema } from '@bellpack/domain/api/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { FormIntroduction } from '../../components/forms/FormIntroduction';
import { FormScreen } from '../../components/forms/FormScreen';
import { NewPasswordField } from '../../components/forms/NewPasswordField';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { useServices } from '../../providers/ServicesProvider';
import type { AppScreenProps } from '../../routes/navigation';

export function SignUpScreen({ navigation }: AppScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation('auth');
  const { api, session } = useServices();
  const form = useZodForm(signUpInputSchema, { email: '', password: '' });

  async function handleSubmit(body: Credentials): Promise<void> {
    await session.startSession(await api.callEndpoint(authEndpoints.signUp, { body }));
  }

  return (
    <FormScreen form={form} onSubmit={handleSubmit} submitLabel={t('signUp.title')} confirmsDiscard={false}>
      <FormIntroduction
        icon="account-plus-outline"
        title={t('signUp.heading')}
        message={t('signUp.message')}
      />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('email')}
        hint={t('signUp.emailHint')}
        returnKeyType="next"
      />
      <NewPasswordField control={form.control} name="password" label={t('password')} />
      <Button variant="text" label={t('signUp.privacy')} onPress={() => navigation.navigate('Privacy')} />
    </FormScreen>
  );
}
