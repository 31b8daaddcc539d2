import { type AdminEvent, eventEndpoints } from '@bellpack/domain/api/events';
import {
  convertEventToInput,
  DEFAULT_EVENT_TIMES,
  type EventInput,
  eventInputSchema,
} from '@bellpack/domain/events/eventInput';
import { roleSchema } from '@bellpack/domain/models/membership';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { FormScreen } from '../../components/forms/FormScreen';
import { RolesField } from '../../components/forms/RolesField';
import { TextField } from '../../components/forms/TextField';
import { useDeleteAction } from '../../components/forms/useDeleteAction';
import { useZodForm } from '../../components/forms/useZodForm';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import { useCloseWithToast } from '../../routes/useCloseWithToast';
import { EventTimingFields } from './EventTimingFields';

function buildBlankEvent(date: CalendarDate): EventInput {
  return {
    title: '',
    description: '',
    location: '',
    audienceRoles: roleSchema.options,
    allDay: false,
    startsOn: date,
    endsOn: date,
    ...DEFAULT_EVENT_TIMES,
  };
}

/** Creates an event if `record` is omitted. */
export function EventForm({ record }: { record?: AdminEvent }): ReactElement {
  const { t } = useTranslation(['adminEvents', 'common']);
  const closeWithToast = useCloseWithToast();
  const { timezone } = useActiveSchool().schoolData.school;
  const today = useSchoolToday();
  const createEvent = useApiMutation(eventEndpoints.createEvent);
  const updateEvent = useApiMutation(eventEndpoints.updateEvent);
  const deleteEvent = useApiMutation(eventEndpoints.deleteEvent);
  const buildDeleteAction = useDeleteAction();
  const form = useZodForm(
    eventInputSchema,
    record ? convertEventToInput(record.event, timezone) : buildBlankEvent(today),
  );
  const { control } = form;

  async function handleSubmit(input: EventInput): Promise<void> {
    if (record) {
      await updateEvent.mutateAsync({
        params: { eventId: record.event.id },
        body: { ...input, version: record.version },
      });
    } else {
      await createEvent.mutateAsync({ body: input });
    }
    closeWithToast(t('common:saved'));
  }

  const deleteAction =
    record &&
    buildDeleteAction({
      label: t('form.delete'),
      recordName: record.event.title,
      message: t('form.deleteMessage'),
      deleteRecord: () => deleteEvent.mutateAsync({ params: { eventId: record.event.id } }),
    });

  return (
    <FormScreen form={form} onSubmit={handleSubmit} destructiveAction={deleteAction}>
      <ScreenHeader title={t(record ? 'form.editTitle' : 'form.newTitle')} />
      {record?.isImported && <Banner message={t('form.imported')} />}
      <TextField control={control} name="title" label={t('form.title')} returnKeyType="next" />
      <TextField
        control={control}
        name="location"
        label={t('form.location')}
        placeholder={t('form.optional')}
      />
      <EventTimingFields form={form} />
      <RolesField control={control} name="audienceRoles" label={t('form.audience')} />
      <TextField
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.optional')}
        multiline
      />
    </FormScreen>
  );
}
