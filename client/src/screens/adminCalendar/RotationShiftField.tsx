import type { AdminCalendar } from '@bellpack/domain/api/calendar';
import type { Closure } from '@bellpack/domain/calendar/calendarInputs';
import { planRotationShift } from '@bellpack/domain/calendar/planRotationShift';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import { type ReactElement, useMemo } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useField } from '../../components/forms/useField';
import { CheckRow } from '../../components/lists/CheckRow';
import { ListSection } from '../../components/lists/ListSection';
import { useFormatters } from '../../formatting/useFormatters';

interface RotationShiftFieldProps {
  control: Control<Closure>;
  calendar: AdminCalendar;
  date: CalendarDate;
}

/** Renders nothing if `date` is in no rotation. */
export function RotationShiftField({
  control,
  calendar,
  date,
}: RotationShiftFieldProps): ReactElement | null {
  const { t } = useTranslation('adminCalendar');
  const { formatWeekdayDate, formatFullDate } = useFormatters();
  const { value: shiftsRotation, onChange } = useField<boolean, Closure, Closure>({
    control,
    name: 'change.shiftsRotation',
  });
  const shiftedDays = useMemo(() => planRotationShift(calendar, date), [calendar, date]);
  const nextDay = shiftedDays[0];
  const lastDay = shiftedDays.at(-1);
  if (!nextDay || !lastDay) return null;

  const nextDate = formatWeekdayDate(nextDay.date);
  return (
    <ListSection
      footer={shiftsRotation ? t('closure.shiftFooter', { date: formatFullDate(lastDay.date) }) : undefined}
    >
      <CheckRow
        title={t('closure.keepRotation')}
        subtitle={t('closure.keptDay', {
          date: nextDate,
          dayType: resolveSchoolDay(calendar, nextDay.date).dayType,
        })}
        isChecked={!shiftsRotation}
        onPress={() => onChange(false)}
      />
      <CheckRow
        title={t('closure.shiftRotation')}
        subtitle={t('closure.shiftedDay', { date: nextDate, dayType: nextDay.dayType })}
        isChecked={shiftsRotation === true}
        onPress={() => onChange(true)}
      />
    </ListSection>
  );
}
