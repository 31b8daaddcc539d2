import { EditEntryScreen } from '../../screens/entries/EditEntryScreen';
import { EditScheduleScreen } from '../../screens/entries/EditScheduleScreen';
import { NotificationSettingsScreen } from '../../screens/reminders/NotificationSettingsScreen';
import type { RouteRegistry } from '../routeRegistry';

export type ReminderParamList = {
  EditEntry: { entryId?: string } | undefined;
  EditSchedule: undefined;
  NotificationSettings: undefined;
};

export const reminderRoutes: RouteRegistry<ReminderParamList> = {
  EditEntry: { component: EditEntryScreen, titleKey: 'entries:editTitle' },
  EditSchedule: { component: EditScheduleScreen, titleKey: 'entries:list.title' },
  NotificationSettings: { component: NotificationSettingsScreen, titleKey: 'reminders:title' },
};
