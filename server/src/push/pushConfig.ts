import { createPrivateKey, type KeyObject } from 'node:crypto';

import { z } from 'zod';

export interface ApnsConfig {
  origin: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  bundleId: string;
}

export interface FcmConfig {
  origin: string;
  tokenUrl: string;
  projectId: string;
  clientEmail: string;
  privateKey: KeyObject;
}

export interface PushConfig {
  apns: ApnsConfig | null;
  fcm: FcmConfig | null;
  timeoutMilliseconds: number;
}

const TIMEOUT_MILLISECONDS = 10_000;
const APNS_ORIGINS = {
  production: 'https://api.push.apple.com',
  sandbox: 'https://api.sandbox.push.apple.com',
};
const FCM_ORIGIN = 'https://fcm.googleapis.com';
const FCM_TOKEN_URL = 'https://oauth2.googleapis.com/token';

const requiredTextSchema = z.string('is required').trim().min(1, 'is required');

/** Accepts `\n` for a line break, as in a service account's JSON file and in single-line env files. */
function parsePrivateKey(pemText: string): KeyObject | null {
  try {
    return createPrivateKey(pemText.replaceAll('\\n', '\n'));
  } catch {
    return null;
  }
}

function createPrivateKeySchema(keyType: 'ec' | 'rsa'): z.ZodType<KeyObject> {
  return requiredTextSchema.transform((pemText, context) => {
    const privateKey = parsePrivateKey(pemText);
    if (privateKey?.asymmetricKeyType === keyType) return privateKey;
    context.addIssue(`must be an ${keyType.toUpperCase()} private key in PEM format`);
    return z.NEVER;
  });
}

const apnsVariablesSchema = z
  .object({
    APNS_TEAM_ID: requiredTextSchema,
    APNS_KEY_ID: requiredTextSchema,
    APNS_PRIVATE_KEY: createPrivateKeySchema('ec'),
    APNS_BUNDLE_ID: requiredTextSchema,
    APNS_ENVIRONMENT: z
      .enum(['production', 'sandbox'], 'must be "production" or "sandbox"')
      .default('production'),
  })
  .transform<ApnsConfig>((variables) => ({
    origin: APNS_ORIGINS[variables.APNS_ENVIRONMENT],
    teamId: variables.APNS_TEAM_ID,
    keyId: variables.APNS_KEY_ID,
    privateKey: variables.APNS_PRIVATE_KEY,
    bundleId: variables.APNS_BUNDLE_ID,
  }));

const fcmVariablesSchema = z
  .object({
    FCM_PROJECT_ID: requiredTextSchema,
    FCM_CLIENT_EMAIL: requiredTextSchema,
    FCM_PRIVATE_KEY: createPrivateKeySchema('rsa'),
  })
  .transform<FcmConfig>((variables) => ({
    origin: FCM_ORIGIN,
    tokenUrl: FCM_TOKEN_URL,
    projectId: variables.FCM_PROJECT_ID,
    clientEmail: variables.FCM_CLIENT_EMAIL,
    privateKey: variables.FCM_PRIVATE_KEY,
  }));

/** Returns null if no variable whose name starts with `prefix` has a value. */
function readVariableGroup<Config>(
  environment: NodeJS.ProcessEnv,
  prefix: string,
  schema: z.ZodType<Config>,
): Config | null {
  const variables = Object.entries(environment).filter(([name, value]) => name.startsWith(prefix) && value);
  if (variables.length === 0) return null;

  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const issues = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid ${prefix}* environment variables: ${issues.join('; ')}`);
}

/** APNs and FCM are each off unless one of their variables is set. */
export function readPushConfig(environment: NodeJS.ProcessEnv): PushConfig {
  return {
    apns: readVariableGroup(environment, 'APNS_', apnsVariablesSchema),
    fcm: readVariableGroup(environment, 'FCM_', fcmVariablesSchema),
    timeoutMilliseconds: TIMEOUT_MILLISECONDS,
  };
}
