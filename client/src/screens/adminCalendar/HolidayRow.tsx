import { calendarEndpoints, type FeedHoliday } from '@bellpack/domain/api/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import { ListRow } from '../../components/lists/ListRow';
import { RowActionButton } from '../../components/lists/RowActionButton';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useAdminNavigation } from '../../routes/navigation';

export function HolidayRow({ holiday }: { holiday: FeedHoliday }): ReactElement {
  const { t } = useTranslation(['adminCalendar', 'common']);
  const { formatDayNote, formatFullDate } = useFormatters();
  const navigation = useAdminNavigation();
  const editDays = useConfirmedMutation(calendarEndpoints.editCalendarDays);
  const clearDays = useConfirmedMutation(calendarEndpoints.clearCalendarDays);
  const { date, calendarDay } = holiday;
  const name = formatDayNote(holiday.name);
  const action = calendarDay.noSchool ? 'reopen' : 'close';
  const actionLabel = t(`holidays.${action}.label`);

  async function toggleHoliday(): Promise<void> {
    const message = t(`holidays.${action}.message`, { date: formatFullDate(date) });
    const confirmation = { title: name, message, confirmLabel: actionLabel, isDestructive: false };
    const body = { startsOn: date, endsOn: date, expectedDays: [calendarDay] };
    const isSaved =
      action === 'reopen'
        ? await editDays({ body: { ...body, noSchool: false } }, confirmation)
        : await clearDays({ body }, confirmation);
    if (isSaved) showToast(t('common:saved'));
  }

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(formatFullDate(date), t(calendarDay.noSchool ? 'noSchool' : 'days.schoolDay'))}
      onPress={() => navigation.navigate('EditCalendarDays', { mode: 'day', date })}
      trailing={
        <RowActionButton
          compactIcon={action === 'reopen' ? 'lock-open-variant-outline' : 'lock-outline'}
          label={actionLabel}
          accessibilityLabel={`${actionLabel}, ${name}`}
          onPress={toggleHoliday}
        />
      }
    />
  );
}
