import type { Endpoint, EndpointRequest } from '@bellpack/domain/api/endpoint';
import type { z } from 'zod';

import type { RequestParts } from './apiClient';

type ScopedParams<E extends Endpoint> = E extends { params: z.ZodObject }
  ? Omit<z.input<E['params']>, 'schoolId'> & { schoolId?: string }
  : object;

/** An endpoint's request in which `params.schoolId` is optional. */
export type ScopedRequest<E extends Endpoint> = Omit<EndpointRequest<E>, 'params'> &
  (object extends ScopedParams<E> ? { params?: ScopedParams<E> } : { params: ScopedParams<E> });

/** Completes a scoped request. A `schoolId` in the request's own params takes precedence. */
export function addSchoolId<E extends Endpoint>(
  request: object,
  schoolId: string | undefined,
): EndpointRequest<E> {
  const { params }: RequestParts = request;
  const completeRequest: object = { ...request, params: { schoolId, ...params } };
  // TypeScript cannot prove that a spread restores the key that ScopedRequest omits from a generic type.
  return completeRequest as EndpointRequest<E>;
}
