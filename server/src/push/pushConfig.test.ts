import { generateKeyPairSync, type KeyObject } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { readPushConfig } from './pushConfig';

function exportPem({ privateKey }: { privateKey: KeyObject }) {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

const APNS_VARIABLES = {
  APNS_TEAM_ID: 'TEAM123456',
  APNS_KEY_ID: 'KEY1234567',
  APNS_PRIVATE_KEY: exportPem(generateKeyPairSync('ec', { namedCurve: 'P-256' })),
  APNS_BUNDLE_ID: 'org.example.bellpack',
};
const FCM_VARIABLES = {
  FCM_PROJECT_ID: 'bellpack-test',
  FCM_CLIENT_EMAIL: 'push@bellpack-test.example',
  FCM_PRIVATE_KEY: exportPem(generateKeyPairSync('rsa', { modulusLength: 2048 })),
};
const ALL_VARIABLES = { ...APNS_VARIABLES, ...FCM_VARIABLES };

describe('readPushConfig', () => {
  it('disables both services by default', () => {
    expect(readPushConfig({})).toMatchObject({ apns: null, fcm: null });
  });

  it('treats an empty variable as unset', () => {
    expect(readPushConfig({ APNS_KEY_ID: '', FCM_PROJECT_ID: '' })).toMatchObject({ apns: null, fcm: null });
  });

  it('enables one service without the other', () => {
    expect(readPushConfig(FCM_VARIABLES)).toMatchObject({ apns: null, fcm: { projectId: 'bellpack-test' } });
  });

  it.each([
    [undefined, 'https://api.push.apple.com'],
    ['sandbox', 'https://api.sandbox.push.apple.com'],
  ])('maps APNS_ENVIRONMENT=%s to %s', (value, expectedOrigin) => {
    expect(readPushConfig({ ...APNS_VARIABLES, APNS_ENVIRONMENT: value }).apns?.origin).toBe(expectedOrigin);
  });

  it.each(Object.keys(ALL_VARIABLES))('names %s when only it is missing', (name) => {
    expect(() => readPushConfig({ ...ALL_VARIABLES, [name]: undefined })).toThrow(`${name} is required`);
  });

  it('accepts escaped line breaks in a private key', () => {
    const FCM_PRIVATE_KEY = FCM_VARIABLES.FCM_PRIVATE_KEY.replaceAll('\n', '\\n');

    expect(readPushConfig({ ...FCM_VARIABLES, FCM_PRIVATE_KEY }).fcm?.privateKey.type).toBe('private');
  });

  it.each([
    ['is not PEM', 'secret-text'],
    ['has the wrong type', FCM_VARIABLES.FCM_PRIVATE_KEY],
  ])('names a private key that %s, without its value', (_, APNS_PRIVATE_KEY) => {
    expect(() => readPushConfig({ ...APNS_VARIABLES, APNS_PRIVATE_KEY })).toThrow(
      new Error(
        'Invalid APNS_* environment variables: APNS_PRIVATE_KEY must be an EC private key in PEM format',
      ),
    );
  });
});
