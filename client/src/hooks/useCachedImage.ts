import { useAppStore } from './useAppStore';

/** Returns the user's card photo or a school's logo as a data URI, or null until a sync has downloaded it. */
export function useCachedImage(url: string | null | undefined): string | null {
  return useAppStore((state) => state.cachedImages.find((image) => image.url === url)?.dataUri ?? null);
}
