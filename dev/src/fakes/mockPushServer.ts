// The parts that the APNs and FCM mock servers share.
import { once } from 'node:events';
import type { Server, Socket } from 'node:net';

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

export interface LoopbackListener {
  origin: string;
  close(): Promise<void>;
}

export async function listenOnLoopback(server: Server): Promise<LoopbackListener> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('server has no TCP address');
  return {
    origin: `http://127.0.0.1:${address.port}`,
    async close() {
      if (!server.listening) return;
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}
