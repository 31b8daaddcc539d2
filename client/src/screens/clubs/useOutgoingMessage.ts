import type { OutgoingMessage } from '@bellpack/domain/api/clubMessages';
import { useRef } from 'react';

import { useAdapters } from '../../providers/AdaptersProvider';

/** Wraps `sendRequest` so that a retry of the same `body` reuses its `mutationId`, and a lost response causes no duplicate. */
export function useOutgoingMessage<Result>(
  sendRequest: (message: OutgoingMessage) => Promise<Result>,
): (body: string) => Promise<Result> {
  const { ids } = useAdapters();
  const unconfirmedMessageRef = useRef<OutgoingMessage>(null);

  return async (body) => {
    if (unconfirmedMessageRef.current?.body !== body) {
      unconfirmedMessageRef.current = { body, mutationId: ids.generateId() };
    }
    const result = await sendRequest(unconfirmedMessageRef.current);
    unconfirmedMessageRef.current = null;
    return result;
  };
}
