import type { AdminCalendar } from '@bellpack/domain/api/calendar';
import { dayEditSchema } from '@bellpack/domain/calendar/calendarInputs';
import { filterDaysByRange } from '@bellpack/domain/calendar/openDays';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { FormScreen } from '../../components/forms/FormScreen';
import { useZodForm } from '../../components/forms/useZodForm';
import { DayFields } from './DayFields';
import { useDayActions } from './useDayActions';

export function DayForm({ calendar, date }: { calendar: AdminCalendar; date: CalendarDate }): ReactElement {
  const { t } = useTranslation('adminCalendar');
  const { saveEdit, buildResetAction } = useDayActions(calendar);
  const range = { startsOn: date, endsOn: date };
  const [calendarDay] = filterDaysByRange(calendar.calendarDays, range);
  const { status } = resolveSchoolDay(calendar, date);
  const form = useZodForm(dayEditSchema, {
    ...range,
    noSchool: status !== 'open',
    dayType: calendarDay?.dayType ?? null,
    bellScheduleId: calendarDay?.bellScheduleId ?? null,
    note: calendarDay?.note ?? '',
  });
  const noSchool = useWatch({ control: form.control, name: 'noSchool' });

  return (
    <FormScreen
      form={form}
      onSubmit={saveEdit}
      destructiveAction={calendarDay?.source === 'admin' ? buildResetAction(range) : undefined}
    >
      {calendarDay?.source === 'holiday_feed' && <Banner message={t('days.holidayNotice')} />}
      {status === 'outOfTerm' && <Banner message={t('days.outOfTermNotice')} />}
      <DayFields
        control={form.control}
        calendar={calendar}
        unsetDayTypeLabel={t('days.defaultDayType', { name: calendar.school.defaultDayType })}
        unsetBellsLabel={t('defaultBells')}
      />
      {status === 'open' && noSchool && <Banner message={t('days.closureNotice')} />}
    </FormScreen>
  );
}
