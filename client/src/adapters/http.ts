import type { AxiosAdapter } from 'axios';

export interface HttpAdapter {
  apiUrl: string;
  /** Replaces axios's default transport. */
  axiosAdapter?: AxiosAdapter;
}

/** Returns `value` without trailing slashes. Throws unless it is an HTTPS URL, or HTTP in a debug build. */
export function parseApiUrl(
  value: string | undefined,
  { isReleaseBuild }: { isReleaseBuild: boolean },
): string {
  const urlPattern = isReleaseBuild ? /^https:\/\/[^\s/]\S*$/i : /^https?:\/\/[^\s/]\S*$/i;
  if (value === undefined || !urlPattern.test(value)) {
    const expectedValue = isReleaseBuild ? 'an HTTPS URL in a release build' : 'an HTTP or HTTPS URL';
    throw new Error(`EXPO_PUBLIC_API_URL must be ${expectedValue}, received ${JSON.stringify(value)}`);
  }
  return value.replace(/\/+$/, '');
}
