import type { CalendarDate } from '@bellpack/domain/time/calendarDate';

import { EditBellScheduleScreen } from '../../screens/adminBells/EditBellScheduleScreen';
import { CloseSchoolScreen } from '../../screens/adminCalendar/CloseSchoolScreen';
import { DayTypesScreen } from '../../screens/adminCalendar/DayTypesScreen';
import { EditCalendarDaysScreen } from '../../screens/adminCalendar/EditCalendarDaysScreen';
import { EditDayTypeScreen } from '../../screens/adminCalendar/EditDayTypeScreen';
import { EditTermScreen } from '../../screens/adminCalendar/EditTermScreen';
import { FillCalendarScreen } from '../../screens/adminCalendar/FillCalendarScreen';
import { HolidaysScreen } from '../../screens/adminCalendar/HolidaysScreen';
import { TermsScreen } from '../../screens/adminCalendar/TermsScreen';
import { AuditLogScreen } from '../../screens/adminSchool/AuditLogScreen';
import { SchoolSettingsScreen } from '../../screens/adminSchool/SchoolSettingsScreen';
import { SetupChecklistScreen } from '../../screens/adminSchool/SetupChecklistScreen';
import type { RouteRegistry } from '../routeRegistry';

export type AdminCalendarParamList = {
  EditBellSchedule: { bellScheduleId: string; isCopy?: boolean } | undefined;
  EditCalendarDays: { mode: 'day' | 'range' | 'break'; date: CalendarDate };
  FillCalendar: undefined;
  CloseSchool: undefined;
  Terms: undefined;
  EditTerm: { termId: string } | undefined;
  DayTypes: undefined;
  EditDayType: { dayType: string } | undefined;
  Holidays: undefined;
  SchoolSettings: undefined;
  SetupChecklist: undefined;
  AuditLog: undefined;
};

export const adminCalendarRoutes: RouteRegistry<AdminCalendarParamList> = {
  EditBellSchedule: { component: EditBellScheduleScreen, titleKey: 'adminBells:editTitle' },
  EditCalendarDays: { component: EditCalendarDaysScreen, titleKey: 'adminCalendar:days.titles.range' },
  FillCalendar: { component: FillCalendarScreen, titleKey: 'adminCalendar:fill.title' },
  CloseSchool: { component: CloseSchoolScreen, titleKey: 'adminCalendar:closure.title' },
  Terms: { component: TermsScreen, titleKey: 'adminCalendar:terms.title' },
  EditTerm: { component: EditTermScreen, titleKey: 'adminCalendar:terms.editTitle' },
  DayTypes: { component: DayTypesScreen, titleKey: 'adminCalendar:dayTypes.title' },
  EditDayType: { component: EditDayTypeScreen, titleKey: 'adminCalendar:dayTypes.editTitle' },
  Holidays: { component: HolidaysScreen, titleKey: 'adminCalendar:holidays.title' },
  SchoolSettings: { component: SchoolSettingsScreen, titleKey: 'common:admin.schoolSettings' },
  SetupChecklist: { component: SetupChecklistScreen, titleKey: 'adminSchool:checklist.title' },
  AuditLog: { component: AuditLogScreen, titleKey: 'adminSchool:auditLog.title' },
};
