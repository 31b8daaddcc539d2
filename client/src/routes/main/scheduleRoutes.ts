import type { CalendarDate } from '@bellpack/domain/time/calendarDate';

import { BellsScreen } from '../../screens/bells/BellsScreen';
import { CalendarScreen } from '../../screens/calendar/CalendarScreen';
import { ClassDetailScreen } from '../../screens/today/ClassDetailScreen';
import type { RouteRegistry } from '../routeRegistry';

export type ScheduleParamList = {
  ClassDetail: { entryId: string; date: CalendarDate; studentId?: string };
  Calendar: undefined;
  Bells: { date?: CalendarDate } | undefined;
};

export const scheduleRoutes: RouteRegistry<ScheduleParamList> = {
  ClassDetail: { component: ClassDetailScreen, titleKey: 'today:detail.title' },
  Calendar: { component: CalendarScreen, titleKey: 'calendar:title' },
  Bells: { component: BellsScreen, titleKey: 'bells:title' },
};
