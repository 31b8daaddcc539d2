import { bellScheduleEndpoints } from '@bellpack/domain/api/bellSchedules';

import { defineRoute } from '../http/route';
import {
  createBellSchedule,
  deleteBellSchedule,
  listBellSchedules,
  setDefaultBellSchedule,
  updateBellSchedule,
} from '../services/bellSchedules/bellSchedules';

export const bellScheduleRoutes = [
  defineRoute('admin', bellScheduleEndpoints.listBellSchedules, async (context) => ({
    bellSchedules: await listBellSchedules(context),
  })),
  defineRoute('admin', bellScheduleEndpoints.createBellSchedule, (context, { body }) =>
    createBellSchedule(context, body),
  ),
  defineRoute('admin', bellScheduleEndpoints.updateBellSchedule, (context, { params, body }) =>
    updateBellSchedule(context, params.bellScheduleId, body),
  ),
  defineRoute('admin', bellScheduleEndpoints.setDefaultBellSchedule, (context, { params }) =>
    setDefaultBellSchedule(context, params.bellScheduleId),
  ),
  defineRoute('admin', bellScheduleEndpoints.deleteBellSchedule, (context, { params }) =>
    deleteBellSchedule(context, params.bellScheduleId),
  ),
];
