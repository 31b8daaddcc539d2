import type { AdminCalendar } from '@bellpack/domain/api/calendar';
import { type DayEdit, dayEditSchema, editedRangeSchema } from '@bellpack/domain/calendar/calendarInputs';
import { listOpenDays } from '@bellpack/domain/calendar/openDays';
import type { School } from '@bellpack/domain/models/school';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { DateRangeFields } from './DateRangeFields';
import { DayFields } from './DayFields';
import { useDayActions } from './useDayActions';

interface DateRangeFormProps {
  calendar: AdminCalendar;
  firstDate: CalendarDate;
  isBreak: boolean;
}

/** In this form an empty field keeps each date's value, and the default schedule's id removes special bells. */
function buildRangeEdit(values: DayEdit, { defaultBellScheduleId }: School): DayEdit {
  const bellScheduleId = values.bellScheduleId ?? undefined;
  return {
    ...values,
    dayType: values.dayType ?? undefined,
    bellScheduleId: bellScheduleId === defaultBellScheduleId ? null : bellScheduleId,
    note: values.note || undefined,
  };
}

export function DateRangeForm({ calendar, firstDate, isBreak }: DateRangeFormProps): ReactElement {
  const { t } = useTranslation('adminCalendar');
  const { saveEdit, buildResetAction } = useDayActions(calendar);
  const form = useZodForm(dayEditSchema, {
    startsOn: firstDate,
    endsOn: '',
    noSchool: isBreak,
    dayType: null,
    bellScheduleId: null,
    note: '',
  });
  const { control } = form;
  const [startsOn, endsOn, noSchool] = useWatch({ control, name: ['startsOn', 'endsOn', 'noSchool'] });
  const range = editedRangeSchema.safeParse({ startsOn, endsOn }).data;

  async function handleSubmit(values: DayEdit): Promise<boolean> {
    // The API would treat a range of one day off as a request to open it.
    if (!values.noSchool && listOpenDays(calendar, values).length === 0) {
      form.setError('endsOn', { message: t('days.noSchoolDays') });
      return false;
    }
    await saveEdit(buildRangeEdit(values, calendar.school));
    return true;
  }

  return (
    <FormScreen
      form={form}
      onSubmit={handleSubmit}
      destructiveAction={range && !isBreak ? buildResetAction(range) : undefined}
    >
      <DateRangeFields control={control} startName="startsOn" endName="endsOn" />
      {isBreak ? (
        <TextField
          control={control}
          name="note"
          label={t('name')}
          placeholder={t('days.breakPlaceholder')}
          hint={t('days.noteHint')}
        />
      ) : (
        <DayFields
          control={control}
          calendar={calendar}
          unsetDayTypeLabel={t('days.unchanged')}
          unsetBellsLabel={t('days.unchanged')}
        />
      )}
      {range && (
        <Banner
          message={t(noSchool ? 'days.closedCount' : 'days.editedCount', {
            count: listOpenDays(calendar, range).length,
          })}
        />
      )}
    </FormScreen>
  );
}
