import type { Endpoint, EndpointResponse } from '@bellpack/domain/api/endpoint';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../providers/ServicesProvider';
import { useSessionData } from '../providers/SessionDataProvider';
import type { CallOptions } from '../services/api/apiClient';
import { addSchoolId, type ScopedRequest } from '../services/api/scopedRequest';

interface ApiMutationOptions extends Pick<CallOptions, 'onUploadProgress'> {
  /** Set to false for a call that changes nothing on screen, such as a preview or a download. */
  shouldRefreshData?: boolean;
}

/** Sends an online-only request. After a success it waits for a sync, then refetches the mounted queries. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { shouldRefreshData = true, onUploadProgress }: ApiMutationOptions = {},
): UseMutationResult<EndpointResponse<E>, Error, ScopedRequest<E>> {
  const { api, sync } = useServices();
  const queryClient = useQueryClient();
  const schoolId = useSessionData().membership?.schoolId;

  return useMutation({
    mutationFn: (request) =>
      api.callEndpoint(endpoint, addSchoolId<E>(request, schoolId), { onUploadProgress }),
    async onSuccess() {
      if (!shouldRefreshData) return;
      await sync.runSync();
      // Not awaited, so that a screen that deleted its record closes before its refetch returns not_found.
      void queryClient.invalidateQueries();
    },
  });
}
