import { type AdminTerm, calendarEndpoints } from '@bellpack/domain/api/calendar';
import { type TermInput, termInputSchema } from '@bellpack/domain/calendar/calendarInputs';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useDeleteAction } from '../../components/forms/useDeleteAction';
import { useZodForm } from '../../components/forms/useZodForm';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseWithToast } from '../../routes/useCloseWithToast';
import { DateRangeFields } from './DateRangeFields';

export function TermForm({ term }: { term?: AdminTerm }): ReactElement {
  const { t } = useTranslation(['adminCalendar', 'common']);
  const closeWithToast = useCloseWithToast();
  const createTerm = useApiMutation(calendarEndpoints.createTerm);
  const updateTerm = useApiMutation(calendarEndpoints.updateTerm);
  const deleteTerm = useApiMutation(calendarEndpoints.deleteTerm);
  const buildDeleteAction = useDeleteAction();
  const form = useZodForm(termInputSchema, term ?? { name: '', startsOn: '', endsOn: '' });
  const { control } = form;
  const [startsOn, endsOn] = useWatch({ control, name: ['startsOn', 'endsOn'] });
  const isShortened = term !== undefined && (startsOn > term.startsOn || endsOn < term.endsOn);

  async function handleSubmit(input: TermInput): Promise<void> {
    if (term) {
      await updateTerm.mutateAsync({
        params: { termId: term.id },
        body: { ...input, version: term.version },
      });
    } else {
      await createTerm.mutateAsync({ body: input });
    }
    closeWithToast(t('common:saved'));
  }

  const deleteAction =
    term &&
    buildDeleteAction({
      label: t('terms.delete'),
      recordName: term.name,
      message: t('terms.deleteMessage'),
      deleteRecord: () => deleteTerm.mutateAsync({ params: { termId: term.id } }),
    });

  return (
    <FormScreen form={form} onSubmit={handleSubmit} destructiveAction={deleteAction}>
      <TextField control={control} name="name" label={t('name')} placeholder={t('terms.namePlaceholder')} />
      <DateRangeFields control={control} startName="startsOn" endName="endsOn" />
      {isShortened && <Banner tone="warning" message={t('terms.shortenedNotice')} />}
    </FormScreen>
  );
}
