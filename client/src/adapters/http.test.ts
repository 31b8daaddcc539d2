import { parseApiUrl } from './http';

describe('parseApiUrl', () => {
  it('accepts HTTPS in a release build and removes the trailing slash', () => {
    expect(parseApiUrl('https://api.example.org/', { isReleaseBuild: true })).toBe('https://api.example.org');
  });

  it('refuses HTTP in a release build', () => {
    expect(() => parseApiUrl('http://api.example.org', { isReleaseBuild: true })).toThrow(
      'must be an HTTPS URL',
    );
  });

  it('accepts HTTP in a debug build', () => {
    expect(parseApiUrl('http://localhost:3000', { isReleaseBuild: false })).toBe('http://localhost:3000');
  });

  it.each([undefined, '', 'api.example.org', 'https://'])('refuses %p', (value) => {
    expect(() => parseApiUrl(value, { isReleaseBuild: false })).toThrow('EXPO_PUBLIC_API_URL');
  });
});
