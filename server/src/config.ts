import { z } from 'zod';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/glossbay';

const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });

const configSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, '')),
  MEDIA_DIRECTORY: z.string().min(1),
  AUTH_SECRET: z.string().min(32),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names every missing or invalid setting. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Returns DATABASE_URL for the commands that need no other setting. */
export function getDatabaseUrl(): string {
  return databaseUrlSchema.parse(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
}
