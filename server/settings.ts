import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

/** `true`, `false`, or a comma-separated list of proxy addresses and ranges. */
const trustProxySchema = z.union([z.stringbool(), z.string()]);

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  TOKEN_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `must have ${MIN_SECRET_LENGTH} characters or more`),
  MEDIA_DIR: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  EXPO_BASE_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .default('https://exp.host'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  TRUST_PROXY: trustProxySchema.default(false),
  DATABASE_POOL_SIZE: z.coerce.number('must be an integer of 2 or more').int().min(2).default(10),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

type Environment = Readonly<Record<string, string | undefined>>;

function parseEnvironment<Value>(schema: z.ZodType<Value>, environment: Environment): Value {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} ${name in variables ? message : 'is not set'}.`;
    });
    throw new Error(lines.join('\n'));
  }
  return result.data;
}

/** Throws an error that names each missing or invalid variable. An empty variable is unset. */
export function readSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
