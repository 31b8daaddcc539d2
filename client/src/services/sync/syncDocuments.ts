import { syncEndpoints } from '@bellpack/domain/api/sync';

import { downloadImage } from '../api/downloadImage';
import { ApiError } from '../api/errors';
import { throwFirstRejection } from '../concurrency';
import { selectCachedSchool } from '../store/selectors';
import { flushQueue } from './flushQueue';
import type { SyncContext } from './syncContext';

async function syncSchool(
  { api, cache, clock, store }: SyncContext,
  schoolId: string,
  signal: AbortSignal,
): Promise<void> {
  const cached = selectCachedSchool(store.getState(), schoolId);
  const cachedSchoolData = cached && { data: cached.schoolData, etag: cached.schoolDataEtag };
  const cachedPersonalData = cached && { data: cached.personalData, etag: cached.personalDataEtag };
  const request = { params: { schoolId } };
  const [schoolData, personalData] = await Promise.all([
    api.revalidateDocument(syncEndpoints.getSchoolData, request, cachedSchoolData, { signal }),
    api.revalidateDocument(syncEndpoints.getPersonalData, request, cachedPersonalData, { signal }),
  ]);
  await cache.saveSchool({
    schoolId,
    schoolData: schoolData.data,
    schoolDataEtag: schoolData.etag,
    personalData: personalData.data,
    personalDataEtag: personalData.etag,
    updatedAt: clock.getNow(),
  });
}

async function syncImage({ api, cache }: SyncContext, url: string, signal: AbortSignal): Promise<void> {
  try {
    await cache.saveImage({ url, dataUri: await downloadImage(api, url, signal) });
  } catch (error) {
    // The image was replaced after its document was downloaded. The next sync downloads the new URL.
    const isReplaced = error instanceof ApiError && error.code === 'not_found';
    if (!isReplaced) throw error;
  }
}

/**
 * Downloads the account, flushes the queue, then downloads each school and its images. After the account,
 * a failed step does not stop the others; the first failure is thrown at the end.
 */
export async function syncDocuments(context: SyncContext, signal: AbortSignal): Promise<void> {
  const { api, cache, queue } = context;
  const account = await api.callEndpoint(syncEndpoints.getAccount, {}, { signal });
  await queue.removeOrphanedMutations(account);
  await cache.saveAccount(account);

  const flushResults = await Promise.allSettled([flushQueue(context, signal)]);
  const schoolResults = await Promise.allSettled(
    account.memberships.map(({ schoolId }) => syncSchool(context, schoolId, signal)),
  );
  const imageResults = await Promise.allSettled(
    cache.listMissingImageUrls().map((url) => syncImage(context, url, signal)),
  );
  throwFirstRejection([...flushResults, ...schoolResults, ...imageResults]);
}
