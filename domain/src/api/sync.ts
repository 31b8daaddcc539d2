import { z } from 'zod';

import { calendarDaySchema } from '../models/calendar';
import { schoolEventSchema } from '../models/event';
import { idSchema } from '../models/primitives';
import { accountSchema, personalDataSchema, schoolDataSchema } from '../models/syncData';
import { accountMutationSchema } from '../mutations/accountMutations';
import { schoolMutationSchema } from '../mutations/schoolMutations';
import { countDaysBetween, dateRangeSchema } from '../time/calendarDate';
import { type EndpointGroup, fileSchema, schoolParamsSchema, successSchema } from './endpoint';

const MAX_CALENDAR_RANGE_DAYS = 400;

export const syncEndpoints = {
  getAccount: {
    method: 'GET',
    path: '/v1/me',
    summary: 'Get the user and their active memberships',
    response: accountSchema,
  },
  getSchoolData: {
    method: 'GET',
    path: '/v1/schools/:schoolId/school-data',
    summary: 'Get the data shared by members with the same roles; supports If-None-Match',
    params: schoolParamsSchema,
    response: schoolDataSchema,
  },
  getPersonalData: {
    method: 'GET',
    path: '/v1/schools/:schoolId/personal-data',
    summary: "Get the member's own data; supports If-None-Match",
    params: schoolParamsSchema,
    response: personalDataSchema,
  },
  getCalendarRange: {
    method: 'GET',
    path: '/v1/schools/:schoolId/calendar',
    summary: `Get calendar days and events for a range of at most ${MAX_CALENDAR_RANGE_DAYS} days`,
    params: schoolParamsSchema,
    query: dateRangeSchema.refine(
      ({ startsOn, endsOn }) => countDaysBetween(startsOn, endsOn) < MAX_CALENDAR_RANGE_DAYS,
    ),
    response: z.object({ calendarDays: z.array(calendarDaySchema), events: z.array(schoolEventSchema) }),
  },
  getImage: {
    method: 'GET',
    path: '/v1/schools/:schoolId/images/:imageId',
    summary: "Get the school's logo, or an ID photo as its holder or an admin",
    params: schoolParamsSchema.extend({ imageId: idSchema }),
    response: fileSchema,
  },
  applyAccountMutation: {
    method: 'POST',
    path: '/v1/me/mutations',
    summary: 'Apply a preference change once for each mutationId',
    body: z.object({ mutationId: idSchema, mutation: accountMutationSchema }),
    response: successSchema,
  },
  applySchoolMutation: {
    method: 'POST',
    path: '/v1/schools/:schoolId/mutations',
    summary: 'Apply a change to personal data once for each mutationId',
    params: schoolParamsSchema,
    body: z.object({ mutationId: idSchema, mutation: schoolMutationSchema }),
    response: successSchema,
  },
} satisfies EndpointGroup;
