import type { AdminCalendar } from '@bellpack/domain/api/calendar';
import type { Closure } from '@bellpack/domain/calendar/calendarInputs';
import { delayPeriods } from '@bellpack/domain/calendar/delayPeriods';
import { planRotationShift } from '@bellpack/domain/calendar/planRotationShift';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import type { WallClockTime } from '@bellpack/domain/time/wallClockTime';
import { useEffect, useMemo, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../formatting/useFormatters';

type Delay = Extract<Closure['change'], { kind: 'delay' }>;

function findDelayedStart(
  calendar: AdminCalendar,
  date: CalendarDate,
  delay: Delay,
): WallClockTime | undefined {
  const periods = delay.bellScheduleId
    ? calendar.bellSchedules.find(({ id }) => id === delay.bellScheduleId)?.periods
    : delayPeriods(resolveSchoolDay(calendar, date).bellSchedule?.periods ?? [], delay.delayMinutes);
  return periods?.[0]?.start;
}

function useDefaultText(
  form: UseFormReturn<Closure>,
  name: 'announcement.title' | 'announcement.body',
  text: string,
): void {
  const previousTextRef = useRef('');
  useEffect(() => {
    if (form.getValues(name) === previousTextRef.current) form.resetField(name, { defaultValue: text });
    previousTextRef.current = text;
  }, [form, name, text]);
}

/** Derives the announcement's title and body from the other fields of `form`, until the admin edits them. */
export function useClosureAnnouncement(form: UseFormReturn<Closure>, calendar: AdminCalendar): void {
  const { t } = useTranslation('adminCalendar');
  const { formatLongDate, formatTime } = useFormatters();
  const [date, change, note] = useWatch({ control: form.control, name: ['date', 'change', 'note'] });
  const [nextDay] = useMemo(() => planRotationShift(calendar, date), [calendar, date]);
  const dateText = formatLongDate(date);

  function describeChange(): string {
    if (change.kind === 'close') return t('closure.text.closed', { date: dateText });
    const start = findDelayedStart(calendar, date, change);
    return start
      ? t('closure.text.delayed', { date: dateText, time: formatTime(start) })
      : t('closure.text.delayedWithoutTime', { date: dateText });
  }

  function describeNextDay(): string {
    if (change.kind !== 'close' || !nextDay) return '';
    const { dayType } = change.shiftsRotation ? nextDay : resolveSchoolDay(calendar, nextDay.date);
    return t('closure.text.nextDay', { date: formatLongDate(nextDay.date), dayType });
  }

  const reason = note.trim() && t('closure.text.reason', { reason: note.trim() });
  useDefaultText(form, 'announcement.title', t(`closure.text.titles.${change.kind}`, { date: dateText }));
  useDefaultText(
    form,
    'announcement.body',
    [describeChange(), reason, describeNextDay()].filter(Boolean).join(' '),
  );
}
