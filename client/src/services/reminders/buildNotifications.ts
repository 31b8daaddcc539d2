import type { Language } from '@bellpack/domain/localization/localizedText';
import type { ReminderPlan } from '@bellpack/domain/reminders/planReminders';
import { buildReminderIdentifier } from '@bellpack/domain/reminders/reminderIdentifier';
import type { Reminder } from '@bellpack/domain/reminders/schoolReminders';

import type { LocalNotification } from '../../adapters/notifications';
import { joinDetails } from '../../formatting/joinDetails';
import { createSchoolFormatters } from '../../formatting/schoolFormatters';
import { createTimeFormatters } from '../../formatting/timeFormatters';
import { getTranslator } from '../../locales/i18n';

const TEST_REMINDER_SUBJECT = 'test';
const REFILL_NOTICE_SUBJECT = 'refill_notice';

interface NotificationTextSettings {
  language: Language;
  uses24HourClock: boolean;
  hasSeveralSchools: boolean;
}

/** "Starts at 10:00 AM · Room 214 · Riverside High" */
function formatReminderBody(
  { kind, time, location, school }: Reminder,
  { language, uses24HourClock, hasSeveralSchools }: NotificationTextSettings,
): string {
  const t = getTranslator(language);
  const { formatTime } = createTimeFormatters(language, uses24HourClock);
  const { formatRoom } = createSchoolFormatters(language);
  const timeKey = kind === 'class_end' ? 'endsAt' : 'startsAt';
  const timeText = time
    ? t(`reminders:notifications.${timeKey}`, { time: formatTime(time) })
    : t('reminders:notifications.allDay');
  return joinDetails(timeText, formatRoom(location), hasSeveralSchools && school.name);
}

export function buildPlanNotifications(
  { reminders, refillNoticeAt }: ReminderPlan,
  settings: NotificationTextSettings,
): LocalNotification[] {
  const t = getTranslator(settings.language);
  const notifications: LocalNotification[] = reminders.map((reminder) => ({
    identifier: reminder.identifier,
    title: reminder.title,
    body: formatReminderBody(reminder, settings),
    fireAt: reminder.fireAt,
    channelId: reminder.kind,
    data: reminder.data,
  }));
  const lastReminder = reminders.at(-1);
  if (refillNoticeAt && lastReminder) {
    notifications.push({
      identifier: buildReminderIdentifier(REFILL_NOTICE_SUBJECT, refillNoticeAt),
      title: t('reminders:notifications.refillTitle'),
      body: t('reminders:notifications.refillBody'),
      fireAt: refillNoticeAt,
      channelId: lastReminder.kind,
      data: null,
    });
  }
  return notifications;
}

export function buildTestNotification(fireAt: Date, language: Language): LocalNotification {
  const t = getTranslator(language);
  return {
    identifier: buildReminderIdentifier(TEST_REMINDER_SUBJECT, fireAt),
    title: t('reminders:notifications.testTitle'),
    body: t('reminders:notifications.testBody'),
    fireAt,
    channelId: 'class_start',
    data: null,
  };
}
