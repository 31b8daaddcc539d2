import { z } from 'zod';

import { eventInputSchema } from '../events/eventInput';
import { schoolEventSchema } from '../models/event';
import { idSchema, versionSchema } from '../models/primitives';
import { createdSchema, type EndpointGroup, schoolParamsSchema, successSchema } from './endpoint';
import { createPageSchema, pageQuerySchema } from './paging';

const eventUpdateSchema = eventInputSchema.safeExtend({ version: versionSchema });
export type EventUpdate = z.infer<typeof eventUpdateSchema>;

const adminEventSchema = z.object({
  event: schoolEventSchema,
  version: versionSchema,
  isImported: z.boolean(),
});
export type AdminEvent = z.infer<typeof adminEventSchema>;

/** `upcoming` includes the events in progress. */
export const eventTimeframeSchema = z.enum(['upcoming', 'past']);
export type EventTimeframe = z.infer<typeof eventTimeframeSchema>;

const eventQuerySchema = pageQuerySchema.extend({ timeframe: eventTimeframeSchema.default('upcoming') });
export type EventQuery = z.output<typeof eventQuerySchema>;

const eventParamsSchema = schoolParamsSchema.extend({ eventId: idSchema });

export const eventEndpoints = {
  listEvents: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/events',
    summary: 'Search the upcoming or past events of every audience by title or location, nearest first',
    params: schoolParamsSchema,
    query: eventQuerySchema,
    response: createPageSchema(schoolEventSchema),
  },
  getEvent: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/events/:eventId',
    summary: 'Get an event for editing',
    params: eventParamsSchema,
    response: adminEventSchema,
  },
  createEvent: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/events',
    summary: "Create an event from dates and times in the school's timezone",
    params: schoolParamsSchema,
    body: eventInputSchema,
    response: createdSchema,
  },
  updateEvent: {
    method: 'PUT',
    path: '/v1/schools/:schoolId/admin/events/:eventId',
    summary: 'Edit an event',
    params: eventParamsSchema,
    body: eventUpdateSchema,
    response: successSchema,
  },
  deleteEvent: {
    method: 'DELETE',
    path: '/v1/schools/:schoolId/admin/events/:eventId',
    summary: 'Delete an event and its reminders',
    params: eventParamsSchema,
    response: successSchema,
  },
} satisfies EndpointGroup;
