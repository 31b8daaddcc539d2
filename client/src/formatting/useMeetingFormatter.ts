import type { EntryDays, EntryFields } from '@bellpack/domain/models/scheduleEntry';
import { useTranslation } from 'react-i18next';

import { listWeekdays } from '../components/calendar/monthDates';
import { joinDetails } from './joinDetails';
import { useFirstWeekday, useFormatters } from './useFormatters';

/** Returns the function that says when an entry meets, such as "A day · Period 2". */
export function useMeetingFormatter(): (entry: EntryFields) => string {
  const { t } = useTranslation('entries');
  const { formatPeriod, formatTimeRange, formatWeekday } = useFormatters();
  const firstWeekday = useFirstWeekday();

  function formatDays(days: EntryDays): string {
    if (days.kind === 'everySchoolDay') return t('days.everySchoolDay');
    if (days.kind === 'dayTypes') return days.dayTypes.join(', ');
    return listWeekdays(firstWeekday)
      .filter((weekday) => days.weekdays.includes(weekday))
      .map((weekday) => formatWeekday(weekday, 'short'))
      .join(', ');
  }

  return ({ days, timing }) =>
    joinDetails(
      formatDays(days),
      timing.kind === 'period' ? formatPeriod(timing.periodLabel) : formatTimeRange(timing),
    );
}
