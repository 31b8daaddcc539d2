import { type ProfileInput, profileInputSchema } from '@bellpack/domain/api/memberships';
import { GRADES, hasAnyRole, rosterRoleSchema } from '@bellpack/domain/models/membership';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LeaveSchoolRow } from '../../components/account/LeaveSchoolRow';
import { SchoolSwitcherRow } from '../../components/account/SchoolSwitcherRow';
import { SignOutRow } from '../../components/account/SignOutRow';
import { Button } from '../../components/buttons/Button';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { buildOptions } from '../../components/inputs/option';
import { ListSection } from '../../components/lists/ListSection';
import { Text } from '../../components/text/Text';
import { formatPrefilledCode } from '../../formatting/longCodes';
import { useFormatters } from '../../formatting/useFormatters';
import { useAccount } from '../../hooks/useAccount';
import { useActiveMembership } from '../../hooks/useActiveMembership';
import { useUser } from '../../hooks/useUser';
import { useServices } from '../../providers/ServicesProvider';
import { ClaimFields } from './ClaimFields';
import { LinkCodeFields } from './LinkCodeFields';

interface ProfileSetupFormProps {
  onSubmit: (input: ProfileInput) => Promise<void>;
}

export function ProfileSetupForm({ onSubmit }: ProfileSetupFormProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { formatGrade } = useFormatters();
  const { displayName } = useUser();
  const { schoolId, roles, schoolName, rosterEntryId } = useActiveMembership();
  const { profilePrefills } = useServices();
  const isFocused = useIsFocused();
  const hasOtherSchool = useAccount()?.memberships.some((membership) => membership.schoolId !== schoolId);
  const canClaim = hasAnyRole(roles, rosterRoleSchema.options) && rosterEntryId === null;
  const isParent = roles.includes('parent');
  const form = useZodForm(profileInputSchema, {
    displayName,
    claimCode: null,
    linkCodes: isParent ? [null] : [],
  });

  const applyPrefill = useEffectEvent(() => {
    const { studentNumber, claimCode, linkCode } = profilePrefills.get(schoolId) ?? {};
    if (studentNumber) form.setValue('studentNumber', studentNumber);
    if (canClaim && claimCode) form.setValue('claimCode', formatPrefilledCode(claimCode));
    const formattedLinkCode = formatPrefilledCode(linkCode);
    if (isParent && formattedLinkCode) {
      const otherCodes =
        form.getValues('linkCodes')?.filter((code) => code && code !== formattedLinkCode) ?? [];
      form.setValue('linkCodes', [...otherCodes, formattedLinkCode]);
    }
  });

  // A link that is scanned during Profile Setup opens Join School, which then returns here.
  useEffect(() => {
    if (isFocused) applyPrefill();
  }, [isFocused]);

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
            options={buildOptions(GRADES, formatGrade)}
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
          {hasOtherSchool && <SchoolSwitcherRow />}
          <SignOutRow />
          <LeaveSchoolRow />
        </ListSection>
      </FormScreen>
    </FormProvider>
  );
}
