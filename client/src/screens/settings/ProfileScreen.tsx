import { profileInputSchema } from '@bellpack/domain/api/memberships';
import { selectColor } from '@bellpack/domain/schedule/courseColors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarHeading } from '../../components/display/AvatarHeading';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useAccountMutation } from '../../hooks/useAccountMutation';
import { useUser } from '../../hooks/useUser';
import type { AppScreenProps } from '../../routes/navigation';
import { useCloseWithToast } from '../../routes/useCloseWithToast';

const displayNameInputSchema = profileInputSchema.pick({ displayName: true });

export function ProfileScreen({ navigation }: AppScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'common', 'onboarding']);
  const closeWithToast = useCloseWithToast();
  const saveAccountMutation = useAccountMutation();
  const user = useUser();
  const form = useZodForm(displayNameInputSchema, { displayName: user.displayName });

  async function handleSubmit({ displayName }: { displayName: string }): Promise<boolean> {
    const isSaved = await saveAccountMutation({ type: 'setDisplayName', displayName });
    if (isSaved) closeWithToast(t('common:saved'));
    return isSaved;
  }

  return (
    <FormScreen form={form} onSubmit={handleSubmit}>
      <AvatarHeading name={user.displayName} color={selectColor(user.id)} details={user.email} />
      <TextField
        control={form.control}
        name="displayName"
        kind="personName"
        autoComplete="name"
        label={t('onboarding:profile.displayName')}
        returnKeyType="go"
      />
      <ListSection title={t('profile.signInSection')}>
        {user.isEmailVerified ? (
          <ListRow icon="email-check-outline" title={t('auth:email')} subtitle={t('profile.verified')} />
        ) : (
          <ListRow
            icon="email-alert-outline"
            title={t('verifyEmail.title')}
            subtitle={t('profile.notVerified')}
            onPress={() => navigation.navigate('VerifyEmail')}
          />
        )}
        <ListRow
          icon="lock-outline"
          title={t('changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListSection>
    </FormScreen>
  );
}
