import { bytesSchema, type Endpoint, fileSchema, successSchema } from '@bellpack/domain/api/endpoint';

import { buildResponse, createTestNetwork } from '../../testing/testNetwork';
import { createApiClient } from './apiClient';
import { NetworkError } from './errors';

const jsonEndpoint = {
  method: 'POST',
  path: '/v1/test',
  summary: '',
  response: successSchema,
} satisfies Endpoint;
const downloadEndpoint = { ...jsonEndpoint, response: fileSchema };

function createClient(status = 200, body: string | object = { success: true }) {
  const network = createTestNetwork();
  network.interceptor = async (request) => buildResponse(request, status, body);
  const onUnauthenticated = jest.fn();
  const { callEndpoint } = createApiClient({
    http: { apiUrl: 'http://127.0.0.1', axiosAdapter: network.axiosAdapter },
    getToken: () => 'session-token',
    getLanguage: () => 'es',
    onUnauthenticated,
  });
  return { callEndpoint, onUnauthenticated, getSentConfig: () => network.requests[0]!.config };
}

describe('requests', () => {
  it('sends the bearer token and the language', async () => {
    const { callEndpoint, getSentConfig } = createClient();

    await callEndpoint(jsonEndpoint, {});

    expect(getSentConfig().headers.toJSON()).toMatchObject({
      Authorization: 'Bearer session-token',
      'Accept-Language': 'es',
    });
  });

  it.each([
    [undefined, 10_000],
    [60_000, 60_000],
  ])('with timeoutMilliseconds %p, sets a timeout of %d ms', async (timeoutMilliseconds, expectedTimeout) => {
    const { callEndpoint, getSentConfig } = createClient();

    await callEndpoint({ ...jsonEndpoint, timeoutMilliseconds }, {});

    expect(getSentConfig().timeout).toBe(expectedTimeout);
  });

  it('uploads only the bytes inside a view', async () => {
    const { callEndpoint, getSentConfig } = createClient();

    await callEndpoint(
      { ...jsonEndpoint, body: bytesSchema },
      { body: Uint8Array.of(1, 2, 3, 4).subarray(1, 3) },
    );

    expect([...new Uint8Array(getSentConfig().data)]).toEqual([2, 3]);
  });
});

describe.each<[string, Endpoint]>([
  ['JSON responses', jsonEndpoint],
  ['downloads', downloadEndpoint],
])('%s', (_name, { response }) => {
  const endpoint = { ...jsonEndpoint, response };

  it("rejects with the API's code, message and field", async () => {
    const errorBody = { code: 'expired_code', message: 'Este código venció', field: 'code' };
    const { callEndpoint } = createClient(422, errorBody);

    await expect(callEndpoint(endpoint, {})).rejects.toMatchObject({ name: 'ApiError', ...errorBody });
  });

  it.each([200, 304, 401, 403, 502])('rejects with NetworkError for HTML with status %d', async (status) => {
    const { callEndpoint, onUnauthenticated } = createClient(status, '<html>Sign in to Wi-Fi</html>');

    await expect(callEndpoint(endpoint, {})).rejects.toBeInstanceOf(NetworkError);
    expect(onUnauthenticated).not.toHaveBeenCalled();
  });

  it('reports the token that the API rejected', async () => {
    const { callEndpoint, onUnauthenticated } = createClient(401, {
      code: 'unauthenticated',
      message: 'Sign in',
    });

    await callEndpoint(endpoint, {}).catch(() => undefined);

    expect(onUnauthenticated).toHaveBeenCalledWith('session-token');
  });
});
