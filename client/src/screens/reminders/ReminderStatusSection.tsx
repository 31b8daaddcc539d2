import { REMINDER_WINDOW_DAYS } from '@bellpack/domain/reminders/planReminders';
import type { Reminder } from '@bellpack/domain/reminders/schoolReminders';
import { convertToLocalDateTime, getLocalDate } from '@bellpack/domain/time/timezone';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../components/feedback/Banner';
import { showToast } from '../../components/feedback/showToast';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../providers/ServicesProvider';
import { TEST_REMINDER_DELAY_SECONDS } from '../../services/reminders/reminderScheduler';
import { useExactAlarmSettings } from './useExactAlarmSettings';

export function ReminderStatusSection(): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const { reminders } = useServices();
  const { plan, hasRefillFailed } = useStore(reminders.store);
  const { formatRelativeDate, formatShortDate, formatTime } = useFormatters();
  const openExactAlarmSettings = useExactAlarmSettings();
  const now = useNow('minute');
  const nextReminder = plan.reminders[0];
  const lastReminder = plan.reminders.at(-1);

  // A reminder that fires while the app is open stays in the plan until the next refill.
  useEffect(() => void reminders.refillReminders(), [reminders, now]);

  function describeReminder({ title, fireAt, school }: Reminder): string {
    const { date, time } = convertToLocalDateTime(fireAt, school.timezone);
    return joinDetails(
      title,
      `${formatRelativeDate(date, getLocalDate(now, school.timezone))}, ${formatTime(time)}`,
    );
  }

  async function sendTestReminder(): Promise<void> {
    if (await reminders.sendTestReminder()) {
      showToast(t('settings.testSent', { delaySeconds: TEST_REMINDER_DELAY_SECONDS }));
    }
  }

  return (
    <>
      {hasRefillFailed && (
        <Banner
          tone="error"
          message={t('settings.refillFailed')}
          action={{ label: t('common:actions.retry'), onPress: reminders.refillReminders }}
        />
      )}
      <ListSection title={t('settings.device')}>
        <ListRow
          icon="bell-ring-outline"
          title={t('settings.nextReminder')}
          subtitle={
            nextReminder
              ? describeReminder(nextReminder)
              : t('settings.noReminders', { dayCount: REMINDER_WINDOW_DAYS })
          }
        />
        {lastReminder && (
          <ListRow
            icon="calendar-check-outline"
            title={t('settings.coverage', { date: formatShortDate(lastReminder.date) })}
            subtitle={t('settings.coverageDetail')}
          />
        )}
        {openExactAlarmSettings && (
          <ListRow
            icon="alarm"
            title={t('settings.exactAlarms')}
            subtitle={t('settings.exactAlarmsDetail')}
            onPress={openExactAlarmSettings}
          />
        )}
        <ListRow
          icon="send-outline"
          title={t('settings.sendTest')}
          hasChevron={false}
          onPress={sendTestReminder}
        />
      </ListSection>
    </>
  );
}
