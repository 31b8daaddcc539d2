import { type ProfileInput, profileInputSchema } from '@bellpack/domain/api/memberships';
import type { JoinLinkParams } from '@bellpack/domain/links/joinLink';
import { GRADES, hasAnyRole, rosterRoleSchema } from '@bellpack/domain/models/membership';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { ListSection } from '../../components/lists/ListSection';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveMembership } from '../../hooks/useActiveMembership';
import { useUser } from '../../hooks/useUser';
import { LeaveSchoolRow } from '../settings/LeaveSchoolRow';
import { SignOutRow } from '../settings/SignOutRow';
import { ClaimFields } from './ClaimFields';
import { LinkCodeFields } from './LinkCodeFields';
import { formatPrefilledCode } from './longCodes';

interface ProfileSetupFormProps {
  linkParams: Partial<JoinLinkParams>;
  onSubmit: (input: ProfileInput) => Promise<void>;
}

export function ProfileSetupForm({ linkParams, onSubmit }: ProfileSetupFormProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { formatGrade } = useFormatters();
  const { displayName } = useUser();
  const { roles, schoolName, rosterEntryId } = useActiveMembership();
  const canClaim = hasAnyRole(roles, rosterRoleSchema.options) && rosterEntryId === null;
  const isParent = roles.includes('parent');
  const form = useZodForm(profileInputSchema, {
    displayName,
    studentNumber: linkParams.studentNumber,
    claimCode: canClaim ? formatPrefilledCode(linkParams.claimCode) : null,
    linkCodes: isParent ? [formatPrefilledCode(linkParams.linkCode) ?? null] : [],
  });

  function handleSkip(): Promise<void> {
    form.setValue('claimCode', null);
    form.setValue('linkCodes', [null]);
    return form.handleSubmit(onSubmit)();
  }

  return (
    <FormProvider {...form}>
      <FormScreen form={form} onSubmit={onSubmit} submitLabel={t('profile.submit')} confirmsDiscard={false}>
        <View className="gap-1">
          <Text variant="title">{t('profile.heading', { schoolName })}</Text>
          <Text color="muted">{t('profile.message')}</Text>
        </View>
        <TextField
          control={form.control}
          name="displayName"
          kind="personName"
          autoComplete="name"
          label={t('profile.displayName')}
        />
        {roles.includes('student') && (
          <SelectField
            control={form.control}
            name="grade"
            label={t('profile.grade')}
            options={GRADES.map((grade) => ({ value: grade, label: formatGrade(grade) }))}
          />
        )}
        {canClaim && (
          <>
            <Text variant="section" className="-mb-2 mt-1">
              {t('claim.heading')}
            </Text>
            <ClaimFields />
          </>
        )}
        {isParent && (
          <>
            <Text variant="section" className="-mb-2 mt-1">
              {t('link.heading')}
            </Text>
            <LinkCodeFields />
          </>
        )}
        {(canClaim || isParent) && (
          <View className="mb-2">
            <Button variant="text" label={t('profile.skip')} onPress={handleSkip} />
            <Text variant="secondary" className="text-center">
              {t('profile.skipHint')}
            </Text>
          </View>
        )}
        <ListSection>
          <SignOutRow />
          <LeaveSchoolRow />
        </ListSection>
      </FormScreen>
    </FormProvider>
  );
}
