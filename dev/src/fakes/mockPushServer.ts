// The parts that the APNs and FCM mock servers share.

export type MockErrorName = 'unregistered' | 'badToken' | 'wrongApp' | 'rateLimited' | 'serverError';

/** `timeout` never responds, and `closeConnection` destroys the connection without a response. */
export type MockFault = MockErrorName | 'timeout' | 'closeConnection';

export interface MockPushServer<Config, Message> {
  config: Config;
  acceptedMessages: Message[];
  /** A device token without an entry is accepted. */
  faultByToken: Map<string, MockFault>;
  /** Added to each error response. */
  errorHeaders: Record<string, string>;
  /** Refuses the auth tokens that have been used so far as expired. */
  expireAuthTokens(): void;
  close(): Promise<void>;
}
