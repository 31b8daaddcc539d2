import { Agent } from 'node:http';

import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type AxiosStatic,
  type InternalAxiosRequestConfig,
} from 'axios';

// jest-expo stubs fetch and XMLHttpRequest, and resolves `axios` to a build without the Node adapter.
const nodeAdapter = jest.requireActual<AxiosStatic>('axios/dist/node/axios.cjs').getAdapter('http');

// The global agent's sockets outlive a test file and would retain its modules.
const httpAgent = new Agent({ keepAlive: false });

/**
 * - `unreachable`: requests fail at once.
 * - `hanging`: requests stay open until `expireTimeouts`.
 * - `captivePortal`: requests get status 200 with HTML.
 * - `droppingResponses`: the server processes each write, but its response is lost.
 */
type NetworkMode = 'online' | 'unreachable' | 'hanging' | 'captivePortal' | 'droppingResponses';

interface RecordedRequest {
  method: string;
  path: string;
  config: InternalAxiosRequestConfig;
  /** Null if no response has arrived. */
  status: number | null;
}

type RequestInterceptor = (
  request: RecordedRequest,
  sendRequest: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

interface TestNetwork {
  mode: NetworkMode;
  /** Runs around each request, to delay it or to replace its response. */
  interceptor: RequestInterceptor | null;
  requests: RecordedRequest[];
  /** Fails the hanging requests as their timeouts would. */
  expireTimeouts(): void;
  axiosAdapter: AxiosAdapter;
}

/** Builds an HTML response if `body` is a string, and a JSON response otherwise. */
export function buildResponse(
  { config }: RecordedRequest,
  status: number,
  body: string | object,
): AxiosResponse {
  const isHtml = typeof body === 'string';
  const text = isHtml ? body : JSON.stringify(body);
  const data = config.responseType === 'arraybuffer' ? Buffer.from(text) : text;
  return {
    config,
    status,
    statusText: '',
    headers: { 'content-type': isHtml ? 'text/html' : 'application/json' },
    data,
  };
}

export function createTestNetwork(): TestNetwork {
  const timeoutCallbacks: (() => void)[] = [];

  function waitForTimeout({ signal }: InternalAxiosRequestConfig): Promise<never> {
    return new Promise((_resolve, reject) => {
      timeoutCallbacks.push(() => reject(new AxiosError('timeout exceeded', AxiosError.ECONNABORTED)));
      signal?.addEventListener?.('abort', () => reject(new AxiosError('canceled', AxiosError.ERR_CANCELED)));
    });
  }

  async function sendRequest(request: RecordedRequest): Promise<AxiosResponse> {
    const { mode } = network;
    if (mode === 'unreachable') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (mode === 'hanging') return waitForTimeout(request.config);
    if (mode === 'captivePortal') return buildResponse(request, 200, '<html>Sign in to Wi-Fi</html>');
    // Rendering can block Jest's event loop for longer than the app's timeout.
    const response = await nodeAdapter({ ...request.config, timeout: 0, proxy: false, httpAgent });
    if (mode === 'droppingResponses' && request.method !== 'GET') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    return response;
  }

  const network: TestNetwork = {
    mode: 'online',
    interceptor: null,
    requests: [],
    expireTimeouts: () => timeoutCallbacks.splice(0).forEach((callback) => callback()),
    async axiosAdapter(config) {
      const request: RecordedRequest = {
        method: config.method!.toUpperCase(),
        path: config.url!,
        config,
        status: null,
      };
      network.requests.push(request);
      const response = await (network.interceptor?.(request, () => sendRequest(request)) ??
        sendRequest(request));
      request.status = response.status;
      return response;
    },
  };
  return network;
}
