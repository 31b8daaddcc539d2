import pLimit from 'p-limit';

import type { PushMessage, PushOutcome, PushResult } from './pushGateway';

export const MAX_CONCURRENT_REQUESTS = 100;

/** Rejects on a timeout or a connection error. */
export type SendToToken = (token: string) => Promise<PushOutcome>;

/** The protocol of one platform's push service. */
export interface PushClient {
  /** Authenticates and builds the payload, once for all tokens. Rejects if authentication fails. */
  prepareSend(message: PushMessage): Promise<SendToToken>;
  close?(): void;
}

function convertErrorToOutcome(error: unknown): PushOutcome {
  // A cancelled HTTP/2 stream has the connection's error in `cause`.
  const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error;
  return { status: 'failed', reason: String(cause) };
}

/** Sends with at most MAX_CONCURRENT_REQUESTS requests in flight, and reports each error as a `failed` outcome. */
export async function sendToTokens(
  client: PushClient,
  message: PushMessage,
  tokens: readonly string[],
): Promise<PushResult[]> {
  let sendToToken: SendToToken;
  try {
    sendToToken = await client.prepareSend(message);
  } catch (error) {
    return tokens.map((token) => ({ token, outcome: convertErrorToOutcome(error) }));
  }

  return pLimit(MAX_CONCURRENT_REQUESTS).map(tokens, async (token) => ({
    token,
    outcome: await sendToToken(token).catch(convertErrorToOutcome),
  }));
}
