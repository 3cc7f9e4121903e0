import { resolve } from 'node:path';
import { z } from 'zod';

const requiredString = z.string('is missing');

const createUrlSchema = (pattern: RegExp, example: string) =>
  requiredString.refine(
    (value) => pattern.test(value) && URL.canParse(value),
    `must be a URL such as ${example}`,
  );

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isAddressList = (value: string) =>
  value.split(',').every((entry) => proxyAddressSchema.safeParse(entry.trim()).success);

/** A count of proxies, or their addresses. Never "trust all", which lets a client name itself. */
function readTrustProxy(value: string) {
  if (/^(false|off|no|0)$/i.test(value)) return false;
  const hops = /^(true|on|yes)$/i.test(value) ? 1 : Number(value);
  return Number.isInteger(hops) ? (_address: string, hop: number) => hop < hops : value;
}

const settingsSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?:\/\//, 'postgres://user:password@host/thrum'),
  TOKEN_SECRET: z
    .string('is missing')
    .refine(
      (secret) => secret.length >= 32 && new Set(secret).size >= 8,
      'is weak: use 32 or more random characters, such as the output of `openssl rand -hex 32`',
    ),
  PUBLIC_URL: createUrlSchema(/^https?:\/\/[^/\s]+\/?$/, 'https://thrum.example.com').transform((url) =>
    url.replace(/\/$/, ''),
  ),
  SMTP_URL: createUrlSchema(/^smtps?:\/\/./, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: requiredString.regex(/.@./, 'must be an e-mail address such as thrum@example.com'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  MEDIA_DIR: z
    .string()
    .default('media')
    .transform((path) => resolve(path)),
  TRUST_PROXY: z
    .string()
    .default('false')
    .transform(readTrustProxy)
    .refine(
      (value) => typeof value !== 'string' || isAddressList(value),
      'must be a proxy count or a comma-separated list of IP addresses',
    ),
  FFMPEG_PATH: z.string().default('ffmpeg'),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('info'),
});
export type Config = z.output<typeof settingsSchema>;

/** Throws with one line for each setting that is missing or unusable. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('\n'));
}
