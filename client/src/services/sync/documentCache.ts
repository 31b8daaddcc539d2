import type { Account } from '@bellpack/domain/models/syncData';
import { applyAccountMutation } from '@bellpack/domain/mutations/accountMutations';
import { applySchoolMutation } from '@bellpack/domain/mutations/schoolMutations';

import type { CacheDatabase, CachedImage, CachedSchool } from '../../storage/cacheDatabase';
import type { QueuedMutation } from '../../storage/queueDatabase';
import { catchStorageFailure } from '../../storage/storageError';
import type { AppStore } from '../store/appStore';
import { selectCachedSchool } from '../store/selectors';

/** Each call updates the store first and the database second, so a failed write does not hide fresh data. */
export interface DocumentCache {
  /** Also deletes the schools that `account` has no membership in, and everything of a different user. */
  saveAccount(account: Account): Promise<void>;
  saveSchool(school: CachedSchool): Promise<void>;
  saveImage(image: CachedImage): Promise<void>;
  listMissingImageUrls(): string[];
  applyAcknowledgedMutation(queued: QueuedMutation): Promise<void>;
  clearCache(): Promise<void>;
}

function listImageUrls(schools: CachedSchool[]): string[] {
  return schools
    .flatMap(({ schoolData, personalData }) => [personalData.idCard?.photoUrl, schoolData.school.logoUrl])
    .filter((url) => typeof url === 'string');
}

export function createDocumentCache(database: CacheDatabase, store: AppStore): DocumentCache {
  async function deleteUnusedImages(): Promise<void> {
    const { cachedSchools, cachedImages } = store.getState();
    const usedUrls = listImageUrls(cachedSchools);
    store.updateState({ cachedImages: cachedImages.filter(({ url }) => usedUrls.includes(url)) });
    for (const { url } of cachedImages) {
      if (!usedUrls.includes(url)) await catchStorageFailure(database.deleteImage(url));
    }
  }

  async function clearCache(): Promise<void> {
    store.updateState({ cachedAccount: null, cachedSchools: [], cachedImages: [] });
    await catchStorageFailure(database.deleteFile());
  }

  async function saveAccount(account: Account): Promise<void> {
    if (store.getState().cachedAccount?.user.id !== account.user.id) await clearCache();
    const { cachedSchools } = store.getState();
    const schoolIds = account.memberships.map(({ schoolId }) => schoolId);
    store.updateState({
      cachedAccount: account,
      cachedSchools: cachedSchools.filter(({ schoolId }) => schoolIds.includes(schoolId)),
    });
    await catchStorageFailure(database.writeAccount(account));
    for (const { schoolId } of cachedSchools) {
      if (!schoolIds.includes(schoolId)) await catchStorageFailure(database.deleteSchool(schoolId));
    }
    await deleteUnusedImages();
  }

  async function saveSchool(school: CachedSchool): Promise<void> {
    const otherSchools = store
      .getState()
      .cachedSchools.filter(({ schoolId }) => schoolId !== school.schoolId);
    store.updateState({ cachedSchools: [...otherSchools, school] });
    await catchStorageFailure(database.writeSchool(school));
    await deleteUnusedImages();
  }

  async function saveImage(image: CachedImage): Promise<void> {
    store.updateState({ cachedImages: [...store.getState().cachedImages, image] });
    await catchStorageFailure(database.writeImage(image));
  }

  function listMissingImageUrls(): string[] {
    const { cachedSchools, cachedImages } = store.getState();
    return listImageUrls(cachedSchools).filter((url) => !cachedImages.some((image) => image.url === url));
  }

  async function applyAcknowledgedMutation(queued: QueuedMutation): Promise<void> {
    if (queued.schoolId === null) {
      const account = store.getState().cachedAccount;
      if (!account) return;
      return saveAccount({ ...account, user: applyAccountMutation(account.user, queued.mutation) });
    }
    const school = selectCachedSchool(store.getState(), queued.schoolId);
    if (!school) return;
    // The document is no longer the one that the ETag identifies.
    const personalData = applySchoolMutation(school.personalData, queued.mutation);
    return saveSchool({ ...school, personalData, personalDataEtag: null });
  }

  return { saveAccount, saveSchool, saveImage, listMissingImageUrls, applyAcknowledgedMutation, clearCache };
}
