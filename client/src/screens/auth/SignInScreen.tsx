import { authEndpoints, signInInputSchema } from '@bellpack/domain/api/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/buttons/Button';
import { AppLogo } from '../../components/display/AppLogo';
import { Banner } from '../../components/feedback/Banner';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { SubmitContext } from '../../components/forms/submitContext';
import { TextField } from '../../components/forms/TextField';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { useZodForm } from '../../components/forms/useZodForm';
import { Text } from '../../components/text/Text';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../providers/ServicesProvider';
import type { AppScreenProps } from '../../routes/navigation';

/** The space under the focused field that keeps the submit button above the keyboard. */
const FIELD_BOTTOM_OFFSET = 140;

/** Unlike in a FormScreen, the submit button follows the fields, so that it precedes "Create an account". */
export function SignInScreen({ navigation }: AppScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const { api, session } = useServices();
  const insets = useSafeAreaInsets();
  const expiredSessionEmail = useAppStore((state) => state.account?.user.email);
  const form = useZodForm(signInInputSchema, { email: expiredSessionEmail ?? '', password: '' });
  const submission = useFormSubmit(form, async (body) => {
    await session.startSession(await api.callEndpoint(authEndpoints.signIn, { body }));
  });

  return (
    <KeyboardAwareScrollView
      bottomOffset={FIELD_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      <View className="grow justify-center gap-4 px-4 py-6">
        <View className="items-center gap-2 pb-4">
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
        <SubmitContext value={submission.submitForm}>
          <TextField
            control={form.control}
            name="password"
            kind="currentPassword"
            label={t('password')}
            returnKeyType="go"
          />
        </SubmitContext>
        <View className="mt-1 gap-1">
          <SubmitButton label={t('signIn.title')} submission={submission} />
          <Button
            variant="text"
            label={t('signIn.forgotPassword')}
            onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
          />
        </View>
      </View>
      <View className="gap-2 px-4 pb-4">
        <Text variant="secondary" className="text-center">
          {t('signIn.newUser')}
        </Text>
        <Button
          variant="secondary"
          label={t('signIn.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </KeyboardAwareScrollView>
  );
}
