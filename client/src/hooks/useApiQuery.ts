import type { Endpoint, EndpointResponse } from '@bellpack/domain/api/endpoint';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../providers/ServicesProvider';
import { useSessionData } from '../providers/SessionDataProvider';
import { addSchoolId, type ScopedRequest } from '../services/api/scopedRequest';

interface ApiQueryOptions {
  /** Polls at this interval, in milliseconds, while the app is in the foreground. */
  refetchInterval?: number | false;
}

/** Loads online-only data. A null `request` disables the query. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  request: ScopedRequest<E> | null,
  options?: ApiQueryOptions,
): UseQueryResult<EndpointResponse<E>> {
  const { api } = useServices();
  const schoolId = useSessionData().membership?.schoolId;
  const completeRequest = request && addSchoolId<E>(request, schoolId);

  return useQuery({
    queryKey: [endpoint.method, endpoint.path, completeRequest],
    queryFn: completeRequest
      ? ({ signal }) => api.callEndpoint(endpoint, completeRequest, { signal })
      : skipToken,
    // A form takes its initial values and version from the first result, so that result must not be stale.
    gcTime: 0,
    ...options,
  });
}
