import { deviceEndpoints } from '@bellpack/domain/api/devices';

import { defineRoute } from '../http/route';
import { registerDevice, unregisterDevice } from '../services/devices/deviceRegistration';

export const deviceRoutes = [
  defineRoute('user', deviceEndpoints.registerDevice, (context, { body }) => registerDevice(context, body)),
  defineRoute('user', deviceEndpoints.unregisterDevice, unregisterDevice),
];
