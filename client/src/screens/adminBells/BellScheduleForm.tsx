import {
  type AdminBellSchedule,
  bellScheduleEndpoints,
  type BellScheduleInput,
  bellScheduleInputSchema,
} from '@bellpack/domain/api/bellSchedules';
import type { Period } from '@bellpack/domain/models/bellSchedule';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useDeleteAction } from '../../components/forms/useDeleteAction';
import { useZodForm } from '../../components/forms/useZodForm';
import { ListSection } from '../../components/lists/ListSection';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseWithToast } from '../../routes/useCloseWithToast';
import { BellScheduleActions } from './BellScheduleActions';
import { PeriodList } from './PeriodList';
import { usePeriodRenames } from './usePeriodRenames';

interface BellScheduleFormProps {
  initialValues: BellScheduleInput;
  /** Omitted for a new schedule or a copy. */
  savedSchedule?: AdminBellSchedule;
  /** The periods of all the school's bell schedules. */
  schoolPeriods: Period[];
}

export function BellScheduleForm({
  initialValues,
  savedSchedule,
  schoolPeriods,
}: BellScheduleFormProps): ReactElement {
  const { t } = useTranslation(['adminBells', 'common']);
  const closeWithToast = useCloseWithToast();
  const createSchedule = useApiMutation(bellScheduleEndpoints.createBellSchedule);
  const updateSchedule = useApiMutation(bellScheduleEndpoints.updateBellSchedule);
  const deleteSchedule = useApiMutation(bellScheduleEndpoints.deleteBellSchedule);
  const buildDeleteAction = useDeleteAction();
  const form = useZodForm(bellScheduleInputSchema, initialValues);
  const periodArray = useFieldArray({ control: form.control, name: 'periods' });
  const { renames, acceptedRenames, toggleRename } = usePeriodRenames(
    form.control,
    periodArray.fields,
    schoolPeriods,
  );

  async function handleSubmit(input: BellScheduleInput): Promise<void> {
    if (savedSchedule) {
      const body = { ...input, version: savedSchedule.version, renames: acceptedRenames };
      await updateSchedule.mutateAsync({ params: { bellScheduleId: savedSchedule.id }, body });
    } else {
      await createSchedule.mutateAsync({ body: input });
    }
    closeWithToast(t('common:saved'));
  }

  const deleteAction =
    savedSchedule &&
    buildDeleteAction({
      label: t('delete'),
      recordName: savedSchedule.name,
      message: t('deleteMessage'),
      deleteRecord: () => deleteSchedule.mutateAsync({ params: { bellScheduleId: savedSchedule.id } }),
    });

  return (
    <FormScreen form={form} onSubmit={handleSubmit} destructiveAction={deleteAction}>
      <TextField control={form.control} name="name" label={t('name')} placeholder={t('namePlaceholder')} />
      <PeriodList control={form.control} periodArray={periodArray} />
      {savedSchedule && renames.length > 0 && (
        <ListSection footer={t('renameFooter')}>
          {renames.map((rename) => (
            <SwitchRow
              key={`${rename.field}:${rename.oldName}`}
              title={t('renameEverywhere', { oldName: rename.oldName, newName: rename.newName })}
              value={acceptedRenames.includes(rename)}
              onValueChange={() => toggleRename(rename)}
            />
          ))}
        </ListSection>
      )}
      {savedSchedule && <BellScheduleActions bellScheduleId={savedSchedule.id} />}
    </FormScreen>
  );
}
