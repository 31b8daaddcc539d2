import type { ServiceContext } from '../context';
import { enqueueJob } from './enqueueJob';

const DEBOUNCE_SECONDS = 30;

/** Asks the school's phones to sync once its calendar and bells have been unchanged for DEBOUNCE_SECONDS. */
export function enqueueSyncPush(context: ServiceContext, schoolId: string): Promise<void> {
  return enqueueJob(
    context,
    'sendSyncPush',
    { schoolId },
    { delaySeconds: DEBOUNCE_SECONDS, jobKey: `sendSyncPush:${schoolId}` },
  );
}
