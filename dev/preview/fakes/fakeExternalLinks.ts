import type { ExternalLinksAdapter } from '@bellpack/client/src/adapters/externalLinks';

interface FakeExternalLinks extends ExternalLinksAdapter {
  /** The app's settings page is recorded as `app-settings:`. */
  openedUrls: string[];
}

export function createFakeExternalLinks(): FakeExternalLinks {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    openUrl: async (url) => void openedUrls.push(url),
    openAppSettings: async () => void openedUrls.push('app-settings:'),
  };
}
