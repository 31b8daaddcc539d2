import { type EndpointGroup, successSchema } from './endpoint';

export const authEndpoints = {
  signOut: {
    method: 'DELETE',
    path: '/v1/me/session',
    summary: 'End the session and its push registration',
    response: successSchema,
  },
} satisfies EndpointGroup;
