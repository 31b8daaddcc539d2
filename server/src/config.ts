import { z } from 'zod';

const databaseUrlSchema = z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL');

export const databaseConfigSchema = z.object({ DATABASE_URL: databaseUrlSchema });

export const serverConfigSchema = databaseConfigSchema.extend({
  DATABASE_POOL_SIZE: z.coerce.number().int().min(5).optional(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  OPERATOR_EMAIL: z.email(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type ServerConfig = z.output<typeof serverConfigSchema>;

/** An empty variable counts as unset. Throws an Error that names each invalid variable. */
export function readConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!result.success) throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}
