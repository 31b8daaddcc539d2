import {
  rosterEndpoints,
  type RosterEntryDetail,
  type RosterEntryInput,
  rosterEntryInputSchema,
} from '@bellpack/domain/api/roster';
import { GRADES, type RosterRole } from '@bellpack/domain/models/membership';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { buildOptions } from '../../components/inputs/option';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useFormatters } from '../../formatting/useFormatters';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAdminNavigation } from '../../routes/navigation';
import { useCloseWithToast } from '../../routes/useCloseWithToast';

const BLANK_ENTRY: RosterEntryInput = { name: '', studentNumber: null, grade: null, email: null };

interface RosterEntryFormProps {
  role: RosterRole;
  /** Omitted for a new entry. */
  entry?: RosterEntryDetail;
}

export function RosterEntryForm({ role, entry }: RosterEntryFormProps): ReactElement {
  const { t } = useTranslation(['adminRoster', 'common']);
  const { formatGrade } = useFormatters();
  const navigation = useAdminNavigation();
  const closeWithToast = useCloseWithToast();
  const createEntry = useApiMutation(rosterEndpoints.createRosterEntry);
  const updateEntry = useApiMutation(rosterEndpoints.updateRosterEntry);
  const form = useZodForm(rosterEntryInputSchema, entry ?? BLANK_ENTRY);
  const { control } = form;
  const gradeOptions = buildOptions(GRADES, formatGrade);

  async function handleSubmit(input: RosterEntryInput): Promise<void> {
    if (entry) {
      await updateEntry.mutateAsync({
        params: { rosterEntryId: entry.id },
        body: { ...input, version: entry.version },
      });
      closeWithToast(t('common:saved'));
    } else {
      const { id } = await createEntry.mutateAsync({ body: { ...input, role } });
      showToast(t('common:saved'));
      navigation.replace('RosterEntry', { rosterEntryId: id });
    }
  }

  // Autofill is off, because it would offer the admin's own name and address.
  return (
    <FormScreen form={form} onSubmit={handleSubmit}>
      <ScreenHeader title={t(entry ? `${role}.edit` : `${role}.add`)} />
      <TextField
        control={control}
        name="name"
        label={t('form.name')}
        kind="personName"
        autoComplete="off"
        returnKeyType="next"
      />
      <TextField
        isNullable
        control={control}
        name="studentNumber"
        label={t(`${role}.number`)}
        hint={t(`${role}.numberHint`)}
        kind="code"
      />
      {role === 'student' && (
        <SelectField
          control={control}
          name="grade"
          label={t('form.grade')}
          options={[{ value: null, label: t('common:none') }, ...gradeOptions]}
        />
      )}
      <TextField
        isNullable
        control={control}
        name="email"
        label={t('form.email')}
        hint={t('form.emailHint')}
        kind="email"
        autoComplete="off"
      />
    </FormScreen>
  );
}
