// The other tests use axios's Node adapter. These run its XMLHttpRequest adapter on React Native's
// implementation, as on a phone, and mock only the native module.
import { bytesSchema, type Endpoint, fileSchema, successSchema } from '@bellpack/domain/api/endpoint';
import { File, Paths } from 'expo-file-system';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const REQUEST_ID_ON_IOS = 1;

const getEndpoint = {
  method: 'GET',
  path: '/v1/test',
  summary: '',
  response: successSchema,
} satisfies Endpoint;
const downloadEndpoint = { ...getEndpoint, response: fileSchema };
const uploadEndpoint = { ...getEndpoint, method: 'PUT', body: bytesSchema } satisfies Endpoint;

// axios selects its adapter when it loads.
globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
const { createApiClient } =
  jest.requireActual<typeof import('../services/api/apiClient')>('../services/api/apiClient');
const { sendNativeRequest } = jest.requireActual<typeof import('./nativeTransport')>('./nativeTransport');

const api = createApiClient({
  http: { apiUrl: 'https://api.example', axiosAdapter: sendNativeRequest },
  getToken: () => null,
  getLanguage: () => 'en',
});

interface NativeResponse {
  status?: number;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  isTimeout?: boolean;
}

function readUpload({ uri }: { uri?: string }) {
  return uri && new File(uri).bytesSync();
}

/** Answers the next request, and returns the object that receives its headers and uploaded bytes. */
function stubResponse({
  status = 200,
  headers = {},
  body = '{"success":true}',
  isTimeout,
}: NativeResponse = {}) {
  const sentRequest = { headers: {} };

  function emitResponse(requestId: number, responseType: string) {
    if (isTimeout) return DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, 'timeout', true]);
    const text = Buffer.from(body).toString(responseType === 'base64' ? 'base64' : 'utf8');
    DeviceEventEmitter.emit('didSendNetworkData', [requestId, 1, 2]);
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, headers, '']);
    if (text) DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, text]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null]);
  }

  const sendOnIos = jest.fn((request, onCreate) => {
    Object.assign(sentRequest, { headers: request.headers, bytes: readUpload(request.data) });
    onCreate(REQUEST_ID_ON_IOS);
    setTimeout(() => emitResponse(REQUEST_ID_ON_IOS, request.responseType));
  });
  const sendOnAndroid = jest.fn((_method, _url, requestId, headerEntries, data, responseType) => {
    Object.assign(sentRequest, { headers: Object.fromEntries(headerEntries), bytes: readUpload(data) });
    setTimeout(() => emitResponse(requestId, responseType));
  });
  NativeModules.Networking.sendRequest = Platform.OS === 'ios' ? sendOnIos : sendOnAndroid;
  return sentRequest;
}

it('uploads the bytes inside a view from a file', async () => {
  const sentRequest = stubResponse();

  await api.callEndpoint(uploadEndpoint, { body: Uint8Array.of(0, 1, 2, 3).subarray(1, 3) });

  expect(sentRequest).toMatchObject({
    headers: { 'content-type': 'application/octet-stream' },
    bytes: Uint8Array.of(1, 2),
  });
});

it('deletes the file of a failed upload', async () => {
  stubResponse({ isTimeout: true });

  await expect(api.callEndpoint(uploadEndpoint, { body: Uint8Array.of(1, 2) })).rejects.toThrow('timeout');

  expect(Paths.cache.list()).toEqual([]);
});

it('reports upload progress', async () => {
  const onUploadProgress = jest.fn();
  stubResponse();

  await api.callEndpoint(uploadEndpoint, { body: Uint8Array.of(1, 2) }, { onUploadProgress });

  expect(onUploadProgress).toHaveBeenCalledWith(0.5);
});

it.each(['POST', 'DELETE'] as const)('sends no content type with a %s without a body', async (method) => {
  const sentRequest = stubResponse();

  await api.callEndpoint({ ...getEndpoint, method }, {});

  expect(sentRequest.headers).not.toHaveProperty('content-type');
});

it('downloads bytes', async () => {
  stubResponse({ headers: { 'Content-Type': 'image/jpeg' }, body: Uint8Array.of(0xff, 0xd8) });

  const file = await api.callEndpoint(downloadEndpoint, {});

  expect(file).toEqual({ contentType: 'image/jpeg', bytes: Uint8Array.of(0xff, 0xd8) });
});

it('decodes the JSON error of a download', async () => {
  stubResponse({ status: 404, body: JSON.stringify({ code: 'not_found', message: 'No se encontró' }) });

  await expect(api.callEndpoint(downloadEndpoint, {})).rejects.toThrow('No se encontró');
});

it("reads the ETag under iOS's spelling of the header", async () => {
  stubResponse({ headers: { Etag: '"7"' } });

  expect(await api.revalidateDocument(getEndpoint, {}, undefined)).toMatchObject({ etag: '"7"' });
});

it('returns the cached document for a 304', async () => {
  const cached = { data: { success: true as const }, etag: '"7"' };
  const sentRequest = stubResponse({ status: 304, body: '' });

  const document = await api.revalidateDocument(getEndpoint, {}, cached);

  expect(sentRequest.headers).toMatchObject({ 'if-none-match': '"7"' });
  expect(document).toBe(cached);
});

it('rejects with a NetworkError after a timeout', async () => {
  stubResponse({ isTimeout: true });

  await expect(api.callEndpoint(getEndpoint, {})).rejects.toMatchObject({ name: 'NetworkError' });
});
