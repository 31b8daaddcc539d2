import { type ClaimInput, claimInputSchema, membershipEndpoints } from '@bellpack/domain/api/memberships';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormIntroduction } from '../../components/forms/FormIntroduction';
import { FormScreen } from '../../components/forms/FormScreen';
import { useZodForm } from '../../components/forms/useZodForm';
import { formatPrefilledCode } from '../../formatting/longCodes';
import { useActiveMembership } from '../../hooks/useActiveMembership';
import { useApiMutation } from '../../hooks/useApiMutation';
import type { AppScreenProps } from '../../routes/navigation';
import { useCloseWithToast } from '../../routes/useCloseWithToast';
import { ClaimFields } from './ClaimFields';

export function ClaimRosterEntryScreen({ route }: AppScreenProps<'ClaimRosterEntry'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const closeWithToast = useCloseWithToast();
  const claimRosterEntry = useApiMutation(membershipEndpoints.claimRosterEntry);
  const { studentNumber } = useActiveMembership();
  const form = useZodForm(claimInputSchema, {
    studentNumber: route.params?.studentNumber ?? studentNumber,
    claimCode: formatPrefilledCode(route.params?.claimCode),
  });

  async function handleSubmit(body: ClaimInput): Promise<void> {
    await claimRosterEntry.mutateAsync({ body });
    closeWithToast(t('claim.claimed'));
  }

  return (
    <FormProvider {...form}>
      <FormScreen form={form} onSubmit={handleSubmit} submitLabel={t('claim.submit')}>
        <FormIntroduction icon="key-outline" title={t('claim.heading')} message={t('claim.message')} />
        <ClaimFields />
      </FormScreen>
    </FormProvider>
  );
}
