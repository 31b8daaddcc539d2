import { useServices } from '../providers/ServicesProvider';

/** Returns the pull-to-refresh handler of a screen that reads the cache. */
export function useRefresh(): () => Promise<unknown> {
  return useServices().sync.runSync;
}
