import { z } from 'zod';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/glossbay';

const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });

const MIN_DISTINCT_SECRET_CHARACTER_COUNT = 10;
const PRIVATE_HOST_PATTERN =
  /^(localhost|\[::1\]|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

function isPrivateUrl(url: string): boolean {
  return PRIVATE_HOST_PATTERN.test(new URL(url).hostname);
}

/** Sign-in codes travel in these emails, so a relay outside the private network must use TLS. */
function requireTls(smtpUrl: string): string {
  if (isPrivateUrl(smtpUrl)) return smtpUrl;
  const url = new URL(smtpUrl);
  if (!url.searchParams.has('requireTLS')) url.searchParams.set('requireTLS', 'true');
  return url.href;
}

const configSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).transform(requireTls),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine(
      (url) => url.startsWith('https:') || isPrivateUrl(url),
      'Must use https, unless its host is loopback or a private address',
    )
    .transform((url) => url.replace(/\/$/, '')),
  MEDIA_DIRECTORY: z.string().min(1),
  AUTH_SECRET: z
    .string()
    .min(32)
    .refine(
      (secret) => new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTER_COUNT,
      'Must be random, such as the output of `openssl rand -hex 32`',
    ),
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
