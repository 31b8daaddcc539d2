import { calendarEndpoints } from '@bellpack/domain/api/calendar';

import { defineRoute } from '../http/route';
import {
  clearCalendarDays,
  editCalendarDays,
  fillCalendar,
  getAdminCalendar,
} from '../services/calendar/calendarDays';
import { closeOrDelaySchool } from '../services/calendar/closeOrDelaySchool';
import { createDayType, deleteDayType, updateDayType } from '../services/calendar/dayTypes';
import { listFeedHolidays } from '../services/calendar/listFeedHolidays';
import { listTerms } from '../services/calendar/loadSchoolCalendar';
import { createTerm, deleteTerm, updateTerm } from '../services/calendar/terms';

export const calendarRoutes = [
  defineRoute('admin', calendarEndpoints.getAdminCalendar, getAdminCalendar),
  defineRoute('admin', calendarEndpoints.editCalendarDays, (context, { body }) =>
    editCalendarDays(context, body, body.expectedDays),
  ),
  defineRoute('admin', calendarEndpoints.clearCalendarDays, (context, { body }) =>
    clearCalendarDays(context, body, body.expectedDays),
  ),
  defineRoute('admin', calendarEndpoints.fillCalendar, (context, { body }) =>
    fillCalendar(context, body, body.expectedDays),
  ),
  defineRoute('admin', calendarEndpoints.closeOrDelaySchool, (context, { body }) =>
    closeOrDelaySchool(context, body, body.expectedDays),
  ),
  defineRoute('admin', calendarEndpoints.listFeedHolidays, async (context) => ({
    holidays: await listFeedHolidays(context),
  })),
  defineRoute('admin', calendarEndpoints.listTerms, async (context) => ({ terms: await listTerms(context) })),
  defineRoute('admin', calendarEndpoints.createTerm, (context, { body }) => createTerm(context, body)),
  defineRoute('admin', calendarEndpoints.updateTerm, (context, { params, body }) =>
    updateTerm(context, params.termId, body),
  ),
  defineRoute('admin', calendarEndpoints.deleteTerm, (context, { params }) =>
    deleteTerm(context, params.termId),
  ),
  defineRoute('admin', calendarEndpoints.createDayType, (context, { body }) => createDayType(context, body)),
  defineRoute('admin', calendarEndpoints.updateDayType, (context, { query, body }) =>
    updateDayType(context, query.dayType, body),
  ),
  defineRoute('admin', calendarEndpoints.deleteDayType, (context, { query }) =>
    deleteDayType(context, query.dayType),
  ),
];
