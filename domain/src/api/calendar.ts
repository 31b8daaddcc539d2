import { z } from 'zod';

import {
  closureSchema,
  dayEditSchema,
  dayTypeInputSchema,
  editedRangeSchema,
  fillSchema,
  MAX_EDITED_DAY_COUNT,
  termInputSchema,
} from '../calendar/calendarInputs';
import { bellScheduleSchema } from '../models/bellSchedule';
import { calendarDaySchema } from '../models/calendar';
import { idSchema, labelSchema, versionSchema } from '../models/primitives';
import { schoolSchema, termSchema } from '../models/school';
import { calendarDateSchema } from '../time/calendarDate';
import { createdSchema, type EndpointGroup, schoolParamsSchema, successSchema } from './endpoint';

/**
 * The calendar days that the caller read for the dates it edits. The write is refused if the stored ones differ.
 * A version number cannot do this, because a date may have no row.
 */
const preconditionShape = { expectedDays: z.array(calendarDaySchema).max(MAX_EDITED_DAY_COUNT) };

const adminTermSchema = termSchema.extend({ version: versionSchema });
export type AdminTerm = z.infer<typeof adminTermSchema>;

const adminCalendarSchema = z.object({
  school: schoolSchema,
  terms: z.array(termSchema),
  bellSchedules: z.array(bellScheduleSchema),
  calendarDays: z.array(calendarDaySchema),
});
export type AdminCalendar = z.infer<typeof adminCalendarSchema>;

/** `calendarDay` is the feed's own day, or the admin day that replaced it. */
const feedHolidaySchema = z.object({
  date: calendarDateSchema,
  name: z.string(),
  calendarDay: calendarDaySchema,
});
export type FeedHoliday = z.infer<typeof feedHolidaySchema>;

const termParamsSchema = schoolParamsSchema.extend({ termId: idSchema });
const dayTypeQuerySchema = z.object({ dayType: labelSchema });

export const calendarEndpoints = {
  getAdminCalendar: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/calendar',
    summary: 'Get every calendar day, with the terms, bell schedules and defaults that resolve a date',
    params: schoolParamsSchema,
    response: adminCalendarSchema,
  },
  editCalendarDays: {
    method: 'PUT',
    path: '/v1/schools/:schoolId/admin/calendar/days',
    summary: 'Edit one date or a range; a range never opens a day off',
    params: schoolParamsSchema,
    body: dayEditSchema.safeExtend(preconditionShape),
    response: successSchema,
  },
  clearCalendarDays: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/calendar/clear',
    summary: 'Delete the admin days of a range and restore its feed holidays',
    params: schoolParamsSchema,
    body: editedRangeSchema.safeExtend(preconditionShape),
    response: successSchema,
  },
  fillCalendar: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/calendar/fill',
    summary: 'Fill the school days of a range with a rotation or a weekly pattern',
    params: schoolParamsSchema,
    body: fillSchema.safeExtend(preconditionShape),
    response: successSchema,
  },
  closeOrDelaySchool: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/calendar/closures',
    summary: 'Close school or delay its start on one date, and announce it to every member',
    params: schoolParamsSchema,
    body: closureSchema.extend(preconditionShape),
    response: successSchema,
  },
  listFeedHolidays: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/holidays',
    summary: 'List the upcoming feed holidays that fall on a weekday in a term',
    params: schoolParamsSchema,
    response: z.object({ holidays: z.array(feedHolidaySchema) }),
  },
  listTerms: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/terms',
    summary: 'List the terms by start date',
    params: schoolParamsSchema,
    response: z.object({ terms: z.array(adminTermSchema) }),
  },
  createTerm: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/terms',
    summary: 'Create a term',
    params: schoolParamsSchema,
    body: termInputSchema,
    response: createdSchema,
  },
  updateTerm: {
    method: 'PUT',
    path: '/v1/schools/:schoolId/admin/terms/:termId',
    summary: 'Update a term',
    params: termParamsSchema,
    body: termInputSchema.safeExtend({ version: versionSchema }),
    response: successSchema,
  },
  deleteTerm: {
    method: 'DELETE',
    path: '/v1/schools/:schoolId/admin/terms/:termId',
    summary: 'Delete a term that no course uses',
    params: termParamsSchema,
    response: successSchema,
  },
  createDayType: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/day-types',
    summary: 'Create a day type',
    params: schoolParamsSchema,
    body: dayTypeInputSchema,
    response: successSchema,
  },
  updateDayType: {
    method: 'PUT',
    path: '/v1/schools/:schoolId/admin/day-types',
    summary: 'Rename a day type in every calendar day, course and schedule entry, or make it the default',
    params: schoolParamsSchema,
    query: dayTypeQuerySchema,
    body: dayTypeInputSchema,
    response: successSchema,
  },
  deleteDayType: {
    method: 'DELETE',
    path: '/v1/schools/:schoolId/admin/day-types',
    summary: 'Delete a day type that is not in use',
    params: schoolParamsSchema,
    query: dayTypeQuerySchema,
    response: successSchema,
  },
} satisfies EndpointGroup;
