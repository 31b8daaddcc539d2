import type { Endpoint } from '@bellpack/domain/api/endpoint';

import { type Confirmation, useConfirm } from '../components/feedback/useConfirm';
import type { ScopedRequest } from '../services/api/scopedRequest';
import { useApiMutation } from './useApiMutation';

/** Returns the function that sends `request` after `confirmation`. It resolves to false if the user cancels. */
export function useConfirmedMutation<E extends Endpoint>(
  endpoint: E,
): (request: ScopedRequest<E>, confirmation: Confirmation) => Promise<boolean> {
  const confirmAction = useConfirm();
  const mutation = useApiMutation(endpoint);

  return async (request, confirmation) => {
    const isConfirmed = await confirmAction(confirmation);
    if (isConfirmed) await mutation.mutateAsync(request);
    return isConfirmed;
  };
}
