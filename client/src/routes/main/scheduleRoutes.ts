import type { CalendarDate } from '@bellpack/domain/time/calendarDate';

import { ClassDetailScreen } from '../../screens/today/ClassDetailScreen';
import type { RouteRegistry } from '../routeRegistry';

export type ScheduleParamList = {
  ClassDetail: { entryId: string; date: CalendarDate; studentId?: string };
  Calendar: undefined;
  Bells: { date?: CalendarDate } | undefined;
};

export const scheduleRoutes: Partial<RouteRegistry<ScheduleParamList>> = {
  ClassDetail: { component: ClassDetailScreen, titleKey: 'today:detail.title' },
};
