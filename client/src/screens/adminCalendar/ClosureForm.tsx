import { type AdminCalendar, calendarEndpoints } from '@bellpack/domain/api/calendar';
import { type Closure, closureSchema } from '@bellpack/domain/calendar/calendarInputs';
import { filterDaysByRange } from '@bellpack/domain/calendar/openDays';
import { suggestClosureDate } from '@bellpack/domain/calendar/suggestClosureDate';
import { MAX_ANNOUNCEMENT_BODY_LENGTH } from '@bellpack/domain/models/announcement';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import { convertToLocalDateTime } from '@bellpack/domain/time/timezone';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/feedback/useConfirm';
import { ChipSelectField } from '../../components/forms/ChipSelectField';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { Text } from '../../components/text/Text';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAdapters } from '../../providers/AdaptersProvider';
import { useCloseWithToast } from '../../routes/useCloseWithToast';
import { ClosureDeliveryNotice } from './ClosureDeliveryNotice';
import { DelayFields } from './DelayFields';
import { RotationShiftField } from './RotationShiftField';
import { useClosureAnnouncement } from './useClosureAnnouncement';

// The form holds the fields of both kinds of change. The schema drops those of the other kind.
const INITIAL_CHANGE = {
  kind: 'close',
  shiftsRotation: false,
  bellScheduleId: null,
  delayMinutes: 120,
} as const;

export function ClosureForm({ calendar }: { calendar: AdminCalendar }): ReactElement {
  const { t } = useTranslation('adminCalendar');
  const { formatLongDate } = useFormatters();
  const { clock } = useAdapters();
  const closeWithToast = useCloseWithToast();
  const confirmAction = useConfirm();
  const closeOrDelaySchool = useApiMutation(calendarEndpoints.closeOrDelaySchool);
  const [initialDate] = useState(() =>
    suggestClosureDate(calendar, convertToLocalDateTime(clock.getNow(), calendar.school.timezone)),
  );
  const form = useZodForm(closureSchema, {
    date: initialDate,
    change: INITIAL_CHANGE,
    note: '',
    announcement: { title: '', body: '' },
  });
  const { control } = form;
  const [date, kind] = useWatch({ control, name: ['date', 'change.kind'] });
  const { dayType, bellSchedule } = resolveSchoolDay(calendar, date);
  useClosureAnnouncement(form, calendar);

  async function handleSubmit(closure: Closure): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: closure.announcement.title,
      message: t('closure.confirmMessage'),
      confirmLabel: t(`closure.submit.${kind}`),
    });
    if (!isConfirmed) return false;
    const expectedDays = filterDaysByRange(calendar.calendarDays, { startsOn: date, endsOn: date });
    await closeOrDelaySchool.mutateAsync({ body: { ...closure, expectedDays } });
    closeWithToast(t('closure.done'));
    return true;
  }

  const kindOptions = [
    { value: 'close', label: t('closure.close') },
    { value: 'delay', label: t('closure.delay') },
  ];

  return (
    <FormScreen form={form} onSubmit={handleSubmit} submitLabel={t(`closure.submit.${kind}`)}>
      <ChipSelectField control={control} name="change.kind" label={t('closure.kind')} options={kindOptions} />
      <DateField
        control={control}
        name="date"
        label={t('closure.date')}
        hint={joinDetails(formatLongDate(date), dayType ?? t('noSchool'), bellSchedule?.name)}
      />
      {kind === 'close' ? (
        <RotationShiftField control={control} calendar={calendar} date={date} />
      ) : (
        <DelayFields control={control} calendar={calendar} />
      )}
      <TextField
        control={control}
        name="note"
        label={t('closure.reason')}
        placeholder={t('closure.reasonPlaceholder')}
      />
      <Text variant="section">{t('closure.announcement')}</Text>
      <TextField control={control} name="announcement.title" label={t('closure.announcementTitle')} />
      <TextField
        control={control}
        name="announcement.body"
        label={t('closure.announcementBody')}
        multiline
        counterLimit={MAX_ANNOUNCEMENT_BODY_LENGTH}
      />
      <ClosureDeliveryNotice />
    </FormScreen>
  );
}
