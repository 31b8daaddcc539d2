import { z } from 'zod';

import { languageSchema } from '../localization/localizedText';
import { devicePlatformSchema, pushTokenSchema } from '../models/device';
import { type EndpointGroup, successSchema } from './endpoint';

const deviceInputSchema = z.object({
  pushToken: pushTokenSchema,
  platform: devicePlatformSchema,
  /** The language of the push text that the server writes. */
  language: languageSchema,
});
export type DeviceInput = z.infer<typeof deviceInputSchema>;

export const deviceEndpoints = {
  registerDevice: {
    method: 'PUT',
    path: '/v1/me/device',
    summary: "Set the session's push token, taking it from any other session",
    body: deviceInputSchema,
    response: successSchema,
  },
  unregisterDevice: {
    method: 'DELETE',
    path: '/v1/me/device',
    summary: "Delete the session's push token",
    response: successSchema,
  },
} satisfies EndpointGroup;
