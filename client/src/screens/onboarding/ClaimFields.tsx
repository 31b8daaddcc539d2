import { type ClaimInput, membershipEndpoints } from '@bellpack/domain/api/memberships';
import { CLAIM_CODE_LENGTH } from '@bellpack/domain/models/codes';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { TextField } from '../../components/forms/TextField';
import { LONG_CODE_PLACEHOLDER } from '../../formatting/longCodes';
import { useActiveMembership } from '../../hooks/useActiveMembership';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useUser } from '../../hooks/useUser';
import { ApiError } from '../../services/api/errors';

/** The fields of a roster claim. The enclosing FormProvider's form must have the fields of ClaimInput. */
export function ClaimFields(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { control, getValues, setError, clearErrors } = useFormContext<ClaimInput>();
  const { email } = useUser();
  const isStudent = useActiveMembership().roles.includes('student');
  const requestCode = useApiMutation(membershipEndpoints.requestClaimCode, { shouldRefreshData: false });

  async function handleRequestCode(): Promise<void> {
    try {
      await requestCode.mutateAsync({ body: { studentNumber: getValues('studentNumber') } });
      clearErrors('studentNumber');
    } catch (error) {
      if (!(error instanceof ApiError) || error.field !== 'studentNumber') throw error;
      setError('studentNumber', { message: error.message }, { shouldFocus: true });
    }
  }

  return (
    <>
      {isStudent && (
        <TextField
          control={control}
          name="studentNumber"
          kind="code"
          autoCapitalize="none"
          isNullable
          label={t('claim.studentNumber')}
          returnKeyType="next"
        />
      )}
      <TextField
        control={control}
        name="claimCode"
        kind="code"
        isNullable
        label={t('claim.code')}
        hint={t('claim.codeHint', { length: CLAIM_CODE_LENGTH })}
        placeholder={LONG_CODE_PLACEHOLDER}
        returnKeyType="go"
      />
      {requestCode.isSuccess && (
        <Banner
          icon="email-check-outline"
          message={isStudent ? t('claim.studentCodeRequested') : t('claim.staffCodeRequested', { email })}
        />
      )}
      <Button
        variant="secondary"
        icon="email-outline"
        label={t('claim.requestCode')}
        onPress={handleRequestCode}
      />
    </>
  );
}
