import type { Endpoint, EndpointRequest } from '@bellpack/domain/api/endpoint';
import type { z } from 'zod';

import { useSessionData } from '../providers/SessionDataProvider';
import type { RequestParts } from '../services/api/apiClient';

type ScopedParams<E extends Endpoint> = E extends { params: z.ZodObject }
  ? Omit<z.input<E['params']>, 'schoolId'> & { schoolId?: string }
  : object;

/** An endpoint's request in which `params.schoolId` is optional. */
export type ScopedRequest<E extends Endpoint> = Omit<EndpointRequest<E>, 'params'> &
  (object extends ScopedParams<E> ? { params?: ScopedParams<E> } : { params: ScopedParams<E> });

/** Returns the function that completes a scoped request with the active school's id. */
export function useRequestScope<E extends Endpoint>(): (request: object) => EndpointRequest<E> {
  const schoolId = useSessionData().membership?.schoolId;

  return (request: RequestParts) => {
    const completeRequest: object = { ...request, params: { schoolId, ...request.params } };
    // TypeScript cannot prove that a spread restores the key that ScopedRequest omits from a generic type.
    return completeRequest as EndpointRequest<E>;
  };
}
