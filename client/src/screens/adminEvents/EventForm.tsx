import { type AdminEvent, eventEndpoints } from '@bellpack/domain/api/events';
import {
  convertEventToInput,
  DEFAULT_EVENT_TIMES,
  type EventInput,
  eventInputSchema,
} from '@bellpack/domain/events/eventInput';
import type { SchoolEvent } from '@bellpack/domain/models/event';
import { roleSchema } from '@bellpack/domain/models/membership';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { showToast } from '../../components/feedback/showToast';
import { type DestructiveAction, FormScreen } from '../../components/forms/FormScreen';
import { RolesField } from '../../components/forms/RolesField';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import { useAdminNavigation } from '../../routes/navigation';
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
  const navigation = useAdminNavigation();
  const { timezone } = useActiveSchool().schoolData.school;
  const today = useSchoolToday();
  const createEvent = useApiMutation(eventEndpoints.createEvent);
  const updateEvent = useApiMutation(eventEndpoints.updateEvent);
  const deleteEvent = useApiMutation(eventEndpoints.deleteEvent);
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
    showToast(t('common:saved'));
    navigation.goBack();
  }

  function buildDeleteAction({ id, title }: SchoolEvent): DestructiveAction {
    return {
      label: t('form.delete'),
      confirmation: {
        title: t('form.deleteTitle', { title }),
        message: t('form.deleteMessage'),
        confirmLabel: t('common:actions.delete'),
      },
      async onConfirm() {
        await deleteEvent.mutateAsync({ params: { eventId: id } });
        showToast(t('common:deleted'));
        navigation.goBack();
      },
    };
  }

  return (
    <FormScreen
      form={form}
      onSubmit={handleSubmit}
      destructiveAction={record && buildDeleteAction(record.event)}
    >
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
