import { type BulkIssueInput, bulkIssueInputSchema, idCardEndpoints } from '@bellpack/domain/api/idCards';
import { rosterRoleSchema } from '@bellpack/domain/models/membership';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { showToast } from '../../components/feedback/showToast';
import { useConfirm } from '../../components/feedback/useConfirm';
import { ChipSelectField } from '../../components/forms/ChipSelectField';
import { DateField } from '../../components/forms/DateField';
import { FormIntroduction } from '../../components/forms/FormIntroduction';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { useZodForm } from '../../components/forms/useZodForm';
import { buildOptions } from '../../components/inputs/option';
import { useFormatters } from '../../formatting/useFormatters';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseWithToast } from '../../routes/useCloseWithToast';
import { useSuggestedValidThrough } from './useSuggestedValidThrough';

export function IssueAllIdCardsScreen(): ReactElement {
  const { t } = useTranslation(['adminIdCards', 'common']);
  const closeWithToast = useCloseWithToast();
  const { formatFullDate } = useFormatters();
  const confirmAction = useConfirm();
  const previewIssue = useApiMutation(idCardEndpoints.previewBulkIssue, { shouldRefreshData: false });
  const issueCards = useApiMutation(idCardEndpoints.issueAllIdCards);
  const validThrough = useSuggestedValidThrough();
  const form = useZodForm(bulkIssueInputSchema, {
    roles: rosterRoleSchema.options,
    validThrough,
    shouldRenewExpired: true,
  });
  const roleOptions = buildOptions(rosterRoleSchema.options, (value) => t(`common:audiences.${value}`));
  const duplicateCount = previewIssue.data?.duplicateCount ?? 0;

  async function handleSubmit(body: BulkIssueInput): Promise<boolean> {
    const preview = await previewIssue.mutateAsync({ body });
    if (preview.issuedCount + preview.renewedCount === 0) {
      showToast(t('issueAll.nothingToIssue'), 'info');
      return true;
    }
    const date = formatFullDate(body.validThrough);
    const confirmation = t('issueAll.confirmation', { ...preview, date, returnObjects: true });
    if (!(await confirmAction({ ...confirmation, isDestructive: false }))) return false;

    const result = await issueCards.mutateAsync({ body });
    const message = t('issueAll.success', { count: result.issuedCount + result.renewedCount });
    if (preview.duplicateCount > 0) showToast(message);
    else closeWithToast(message);
    return true;
  }

  return (
    <FormScreen form={form} onSubmit={handleSubmit} submitLabel={t('issueAll.submit')}>
      {duplicateCount > 0 && (
        <Banner tone="warning" message={t('issueAll.duplicates', { count: duplicateCount })} />
      )}
      <FormIntroduction
        icon="card-multiple-outline"
        title={t('issueAll.title')}
        message={t('issueAll.message')}
      />
      <ChipSelectField
        isMultiple
        control={form.control}
        name="roles"
        label={t('issueAll.roles')}
        options={roleOptions}
      />
      <DateField control={form.control} name="validThrough" label={t('form.validThrough')} />
      <SwitchField control={form.control} name="shouldRenewExpired" label={t('issueAll.renewExpired')} />
    </FormScreen>
  );
}
