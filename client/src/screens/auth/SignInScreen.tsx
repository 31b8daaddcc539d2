import { authEndpoints, type Credentials, signInInputSchema } from '@bellpack/domain/api/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { AppLogo } from '../../components/display/AppLogo';
import { Banner } from '../../components/feedback/Banner';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { Text } from '../../components/text/Text';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../providers/ServicesProvider';
import type { AppScreenProps } from '../../routes/navigation';

export function SignInScreen({ navigation }: AppScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const { api, session } = useServices();
  const expiredSessionEmail = useAppStore((state) => state.account?.user.email);
  const form = useZodForm(signInInputSchema, { email: expiredSessionEmail ?? '', password: '' });

  async function handleSubmit(body: Credentials): Promise<void> {
    await session.startSession(await api.callEndpoint(authEndpoints.signIn, { body }));
  }

  return (
    <FormScreen form={form} onSubmit={handleSubmit} submitLabel={t('signIn.title')} confirmsDiscard={false}>
      <View className="items-center gap-1 px-4 pb-4 pt-10">
        <AppLogo />
        <Text variant="display" maxFontSizeMultiplier={1}>
          {t('appName')}
        </Text>
        <Text color="muted" className="text-center">
          {t('tagline')}
        </Text>
      </View>
      {expiredSessionEmail !== undefined && <Banner message={t('signIn.sessionEnded')} />}
      <TextField control={form.control} name="email" kind="email" label={t('email')} returnKeyType="next" />
      <View>
        <TextField
          control={form.control}
          name="password"
          kind="currentPassword"
          label={t('password')}
          returnKeyType="go"
        />
        <Button
          variant="text"
          className="-mr-4 self-end"
          label={t('signIn.forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
      </View>
      <View className="gap-2">
        <Text variant="secondary" className="text-center">
          {t('signIn.newUser')}
        </Text>
        <Button
          variant="secondary"
          label={t('signIn.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </FormScreen>
  );
}
