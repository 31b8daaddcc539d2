import type { ErrorCode } from '@bellpack/domain/api/errors';
import { syncEndpoints } from '@bellpack/domain/api/sync';

import type { QueuedMutation } from '../../storage/queueDatabase';
import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/errors';
import { selectUnsentMutations } from '../store/selectors';
import type { SyncContext } from './syncContext';

const RETRYABLE_ERROR_CODES: ErrorCode[] = [
  'unauthenticated',
  'rate_limited',
  'internal_error',
  'unavailable',
];

function isPermanentRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !RETRYABLE_ERROR_CODES.includes(error.code);
}

function sendMutation(api: ApiClient, queued: QueuedMutation, signal: AbortSignal): Promise<unknown> {
  const { mutationId, schoolId, mutation } = queued;
  if (schoolId === null) {
    return api.callEndpoint(
      syncEndpoints.applyAccountMutation,
      { body: { mutationId, mutation } },
      { signal },
    );
  }
  const request = { params: { schoolId }, body: { mutationId, mutation } };
  return api.callEndpoint(syncEndpoints.applySchoolMutation, request, { signal });
}

/** Sends the unsent mutations in order. Rejects at the first one that must be retried. */
export async function flushQueue(
  { api, cache, queue, store }: SyncContext,
  signal: AbortSignal,
): Promise<void> {
  for (const queued of selectUnsentMutations(store.getState())) {
    try {
      await sendMutation(api, queued, signal);
      // In this order, a process killed between the two writes still shows the edit at its next launch.
      await cache.applyAcknowledgedMutation(queued);
      await queue.removeMutation(queued.mutationId);
    } catch (error) {
      if (!isPermanentRefusal(error)) throw error;
      await queue.recordRefusal(queued.mutationId, error.message);
    }
  }
}
