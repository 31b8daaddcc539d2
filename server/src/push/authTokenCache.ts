import type { Clock } from '@bellpack/domain/time/clock';

export interface AuthToken {
  value: string;
  refreshAt: Date;
}

interface AuthTokenCache {
  getToken(): Promise<string>;
  /** Discards the cached token if it equals `value`, so that a late refusal keeps a newer token. */
  invalidateToken(value: string): void;
}

/** Concurrent callers share one `issueToken` call. A failed call is not cached. */
export function createAuthTokenCache(issueToken: () => Promise<AuthToken>, clock: Clock): AuthTokenCache {
  let cachedToken: AuthToken | null = null;
  let pendingToken: Promise<AuthToken> | null = null;

  return {
    async getToken() {
      if (cachedToken && clock.getNow() < cachedToken.refreshAt) return cachedToken.value;
      pendingToken ??= issueToken().finally(() => {
        pendingToken = null;
      });
      cachedToken = await pendingToken;
      return cachedToken.value;
    },

    invalidateToken(value) {
      if (cachedToken?.value === value) cachedToken = null;
    },
  };
}
