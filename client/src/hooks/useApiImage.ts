import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '../providers/ServicesProvider';
import { downloadImage } from '../services/api/downloadImage';

/** Downloads an image into memory only. Returns its data URI, or null while loading and after a failure. */
export function useApiImage(url: string | null | undefined): string | null {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: ['image', url],
    queryFn: url ? ({ signal }) => downloadImage(api, url, signal) : skipToken,
    // A replaced image has a new URL.
    staleTime: 'static',
  });
  return data ?? null;
}
