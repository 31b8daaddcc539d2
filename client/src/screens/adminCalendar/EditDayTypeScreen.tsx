import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import { type DayTypeInput, dayTypeInputSchema } from '@bellpack/domain/calendar/calendarInputs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { useDeleteAction } from '../../components/forms/useDeleteAction';
import { useZodForm } from '../../components/forms/useZodForm';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useApiMutation } from '../../hooks/useApiMutation';
import type { AdminScreenProps } from '../../routes/navigation';
import { useCloseWithToast } from '../../routes/useCloseWithToast';

export function EditDayTypeScreen({ route }: AdminScreenProps<'EditDayType'>): ReactElement {
  const { t } = useTranslation(['adminCalendar', 'common']);
  const closeWithToast = useCloseWithToast();
  const savedName = route.params?.dayType;
  const { defaultDayType } = useActiveSchool().schoolData.school;
  const createDayType = useApiMutation(calendarEndpoints.createDayType);
  const updateDayType = useApiMutation(calendarEndpoints.updateDayType);
  const deleteDayType = useApiMutation(calendarEndpoints.deleteDayType);
  const buildDeleteAction = useDeleteAction();
  const form = useZodForm(dayTypeInputSchema, { name: savedName ?? '', isDefault: false });

  async function handleSubmit(body: DayTypeInput): Promise<void> {
    if (savedName) await updateDayType.mutateAsync({ query: { dayType: savedName }, body });
    else await createDayType.mutateAsync({ body });
    closeWithToast(t('common:saved'));
  }

  const deleteAction = savedName
    ? buildDeleteAction({
        label: t('dayTypes.delete'),
        recordName: savedName,
        message: t('dayTypes.deleteMessage'),
        deleteRecord: () => deleteDayType.mutateAsync({ query: { dayType: savedName } }),
      })
    : undefined;

  return (
    <FormScreen form={form} onSubmit={handleSubmit} destructiveAction={deleteAction}>
      <ScreenHeader title={t(savedName ? 'dayTypes.editTitle' : 'dayTypes.newTitle')} />
      <TextField
        control={form.control}
        name="name"
        label={t('name')}
        placeholder={t('dayTypes.namePlaceholder')}
        hint={savedName && t('dayTypes.renameHint')}
        autoFocus={!savedName}
        returnKeyType="go"
      />
      {savedName === defaultDayType ? (
        <Banner icon="star-outline" title={t('dayTypes.default')} message={t('dayTypes.defaultHint')} />
      ) : (
        <SwitchField
          control={form.control}
          name="isDefault"
          label={t('dayTypes.makeDefault')}
          hint={t('dayTypes.defaultHint')}
        />
      )}
    </FormScreen>
  );
}
