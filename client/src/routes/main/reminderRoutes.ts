import type { RouteRegistry } from '../routeRegistry';

export type ReminderParamList = {
  EditEntry: { entryId?: string } | undefined;
  EditSchedule: undefined;
  NotificationSettings: undefined;
};

export const reminderRoutes: Partial<RouteRegistry<ReminderParamList>> = {};
