import type { IncomingLinksAdapter } from '@bellpack/client/src/adapters/incomingLinks';

import { createListenerSet } from './listenerSet';

interface FakeIncomingLinks extends IncomingLinksAdapter {
  /** The link that the next launch starts with. */
  initialUrl: string | null;
  /** Delivers a link to the running app. */
  receiveUrl(url: string): void;
}

export function createFakeIncomingLinks(): FakeIncomingLinks {
  const { subscribe, notifyListeners } = createListenerSet<string>();
  const links: FakeIncomingLinks = {
    initialUrl: null,
    getInitialUrl: async () => links.initialUrl,
    subscribe,
    receiveUrl: notifyListeners,
  };
  return links;
}
