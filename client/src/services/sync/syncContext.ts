import type { Clock } from '@bellpack/domain/time/clock';

import type { ApiClient } from '../api/apiClient';
import type { AppStore } from '../store/appStore';
import type { DocumentCache } from './documentCache';
import type { MutationQueue } from './mutationQueue';

export interface SyncContext {
  api: ApiClient;
  cache: DocumentCache;
  clock: Clock;
  queue: MutationQueue;
  store: AppStore;
}
