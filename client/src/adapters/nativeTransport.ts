import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { File, Paths } from 'expo-file-system';

let uploadCount = 0;

/**
 * An axios adapter that uploads a binary body from a temporary file. React Native would otherwise encode it
 * as base64 on the JavaScript thread, and the copies of a 100 MB import would exceed Android's heap limit.
 */
export async function sendNativeRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const sendRequest = axios.getAdapter('xhr');
  if (!(config.data instanceof ArrayBuffer)) return sendRequest(config);

  uploadCount += 1;
  const file = new File(Paths.cache, `upload-${uploadCount}.bin`);
  file.create({ overwrite: true });
  try {
    file.write(new Uint8Array(config.data));
    return await sendRequest({ ...config, data: { uri: file.uri } });
  } finally {
    file.delete();
  }
}
