import { expect, it } from 'vitest';

import { readConfig, serverConfigSchema } from './config';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/bellpack',
  SMTP_URL: 'smtps://user:secret@mail.example:465',
  MAIL_FROM: 'Bellpack <no-reply@bellpack.example>',
  OPERATOR_EMAIL: 'operator@bellpack.example',
};

it.each([
  ['DATABASE_URL', undefined],
  ['SMTP_URL', 'mail.example'],
  ['PORT', 'http'],
  ['TRUSTED_PROXIES', 'true'],
])('names %s when it is %s', (name, value) => {
  expect(() => readConfig(serverConfigSchema, { ...VALID_ENVIRONMENT, [name]: value })).toThrow(name);
});

it('treats an empty variable as unset', () => {
  expect(readConfig(serverConfigSchema, { ...VALID_ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});

it('reads TRUSTED_PROXIES as a list', () => {
  const config = readConfig(serverConfigSchema, { ...VALID_ENVIRONMENT, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

  expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});
