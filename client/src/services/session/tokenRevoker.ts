import { authEndpoints } from '@bellpack/domain/api/auth';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { KeyValueStore } from '../../adapters/keyValueStore';
import { createJsonTextSchema } from '../../storage/jsonText';
import { catchStorageFailure } from '../../storage/storageError';
import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/errors';

const PENDING_TOKENS_KEY = 'bellpack.tokensToRevoke';

const pendingTokensSchema = createJsonTextSchema(z.array(z.string())).catch([]);

/**
 * Ends sessions on the server. A session receives pushes until then, so the token of an offline sign-out
 * is stored until a later attempt succeeds. Neither call rejects.
 */
export interface TokenRevoker {
  /** Resolves once `token` is stored, without waiting for the network. */
  scheduleRevocation(token: string): Promise<void>;
  revokePendingTokens(): Promise<void>;
}

export function createTokenRevoker(secureStore: KeyValueStore, api: ApiClient): TokenRevoker {
  const mutex = new Mutex();

  async function readPendingTokens(): Promise<string[]> {
    return pendingTokensSchema.parse(await catchStorageFailure(secureStore.getItem(PENDING_TOKENS_KEY)));
  }

  function updatePendingTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return mutex.runExclusive(async () => {
      const tokens = update(await readPendingTokens());
      await catchStorageFailure(secureStore.setItem(PENDING_TOKENS_KEY, JSON.stringify(tokens)));
    });
  }

  async function revokeToken(token: string): Promise<void> {
    const isRevoked = await api.callEndpoint(authEndpoints.signOut, {}, { token }).then(
      () => true,
      (error) => error instanceof ApiError && error.code === 'unauthenticated',
    );
    if (isRevoked) await updatePendingTokens((tokens) => tokens.filter((other) => other !== token));
  }

  return {
    async scheduleRevocation(token) {
      await updatePendingTokens((tokens) => [...tokens, token]);
      void revokeToken(token);
    },
    async revokePendingTokens() {
      for (const token of await readPendingTokens()) await revokeToken(token);
    },
  };
}
