import { authEndpoints } from '@bellpack/domain/api/auth';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { KeyValueStore } from '../../adapters/keyValueStore';
import { readJsonItem, writeJsonItem } from '../../storage/jsonItem';
import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/errors';

const PENDING_TOKENS_KEY = 'bellpack.tokensToRevoke';

/**
 * Ends sessions on the server. A session receives pushes until then, so the token of an offline sign-out
 * is stored until a later attempt succeeds. Neither call rejects.
 */
interface TokenRevoker {
  /** Resolves once `token` is stored, without waiting for the network. */
  scheduleRevocation(token: string): Promise<void>;
  revokePendingTokens(): Promise<void>;
}

export function createTokenRevoker(secureStore: KeyValueStore, api: ApiClient): TokenRevoker {
  const mutex = new Mutex();

  async function readPendingTokens(): Promise<string[]> {
    return (await readJsonItem(secureStore, PENDING_TOKENS_KEY, z.array(z.string()))) ?? [];
  }

  function updatePendingTokens(updateTokens: (tokens: string[]) => string[]): Promise<void> {
    return mutex.runExclusive(async () => {
      await writeJsonItem(secureStore, PENDING_TOKENS_KEY, updateTokens(await readPendingTokens()));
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
