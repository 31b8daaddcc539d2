import { eventEndpoints } from '@bellpack/domain/api/events';

import { defineRoute } from '../http/route';
import { getEvent, listEvents } from '../services/events/eventQueries';
import { createEvent, deleteEvent, updateEvent } from '../services/events/eventWrites';

export const eventRoutes = [
  defineRoute('admin', eventEndpoints.listEvents, (context, { query }) => listEvents(context, query)),
  defineRoute('admin', eventEndpoints.getEvent, (context, { params }) => getEvent(context, params.eventId)),
  defineRoute('admin', eventEndpoints.createEvent, (context, { body }) => createEvent(context, body)),
  defineRoute('admin', eventEndpoints.updateEvent, (context, { params, body }) =>
    updateEvent(context, params.eventId, body),
  ),
  defineRoute('admin', eventEndpoints.deleteEvent, (context, { params }) =>
    deleteEvent(context, params.eventId),
  ),
];
