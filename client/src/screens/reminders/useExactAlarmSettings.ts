import { useServices } from '../../providers/ServicesProvider';

/** Returns the function that opens Android's "Alarms & reminders" page, or null if the phone has none. */
export function useExactAlarmSettings(): (() => Promise<void>) | null {
  const { adapters, notificationPermission, reminders } = useServices();

  async function openExactAlarmSettings(): Promise<void> {
    await adapters.notifications.openExactAlarmSettings();
    await notificationPermission.dismissPrompt('exactAlarm');
    await reminders.rescheduleReminders();
  }

  return adapters.notifications.hasExactAlarmSetting() ? openExactAlarmSettings : null;
}
