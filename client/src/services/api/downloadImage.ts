import { syncEndpoints } from '@bellpack/domain/api/sync';
import { fromByteArray } from 'base64-js';

import type { ApiClient } from './apiClient';
import { NetworkError } from './errors';

const IMAGE_URL_PATTERN = /^\/v1\/schools\/([^/]+)\/images\/([^/]+)$/;

/** Returns the image at `url`, a `photoUrl` or `logoUrl`, as a data URI. */
export async function downloadImage(api: ApiClient, url: string, signal: AbortSignal): Promise<string> {
  const [, schoolId, imageId] = IMAGE_URL_PATTERN.exec(url) ?? [];
  if (!schoolId || !imageId) {
    throw new RangeError(`url must match ${syncEndpoints.getImage.path}, received "${url}"`);
  }
  const request = { params: { schoolId, imageId } };
  const { contentType, bytes } = await api.callEndpoint(syncEndpoints.getImage, request, { signal });
  if (!contentType.startsWith('image/')) {
    throw new NetworkError(`contentType must be an image type, received "${contentType}"`);
  }
  return `data:${contentType};base64,${fromByteArray(bytes)}`;
}
