import { calendarEndpoints, type FeedHoliday } from '@bellpack/domain/api/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import { useConfirm } from '../../components/feedback/useConfirm';
import { ListRow } from '../../components/lists/ListRow';
import { RowActionButton } from '../../components/lists/RowActionButton';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAdminNavigation } from '../../routes/navigation';

export function HolidayRow({ holiday }: { holiday: FeedHoliday }): ReactElement {
  const { t } = useTranslation(['adminCalendar', 'common']);
  const { formatDayNote, formatFullDate } = useFormatters();
  const navigation = useAdminNavigation();
  const confirmAction = useConfirm();
  const editDays = useApiMutation(calendarEndpoints.editCalendarDays);
  const clearDays = useApiMutation(calendarEndpoints.clearCalendarDays);
  const { date, calendarDay } = holiday;
  const name = formatDayNote(holiday.name);
  const action = calendarDay.noSchool ? 'reopen' : 'close';
  const actionLabel = t(`holidays.${action}.label`);

  async function toggleHoliday(): Promise<void> {
    const message = t(`holidays.${action}.message`, { date: formatFullDate(date) });
    if (!(await confirmAction({ title: name, message, confirmLabel: actionLabel, isDestructive: false })))
      return;
    const body = { startsOn: date, endsOn: date, expectedDays: [calendarDay] };
    if (action === 'reopen') await editDays.mutateAsync({ body: { ...body, noSchool: false } });
    else await clearDays.mutateAsync({ body });
    showToast(t('common:saved'));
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
