import path from 'node:path';

import { z } from 'zod';

import { DATABASE_URL_REQUIREMENT, isDatabaseUrl } from './database/connectionConfig';
import { LOG_LEVELS } from './dependencies';
import { OperatorError } from './operatorError';

const MIN_SIGNING_SECRET_LENGTH = 32;

const DEFAULT_PORT = 4000;
export const portSchema = z.coerce
  .number('must be a port number from 1 to 65535')
  .int()
  .min(1)
  .max(65_535);

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

/** A /0 range would let every client forge its address. */
function isProxyAddress(text: string): boolean {
  return proxySchema.safeParse(text).success && !text.endsWith('/0');
}

const settingsSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_REQUIREMENT).refine(isDatabaseUrl, DATABASE_URL_REQUIREMENT),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be the public base URL of the API, such as https://api.example.org',
    })
    .regex(/^[^?#]*$/, 'must have no query string or fragment')
    .transform((url) => new URL(url).href.replace(/\/+$/, '')),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be a mail server address, such as smtps://USER:PASSWORD@smtp.example.org',
  }),
  MAIL_FROM: z
    .string('must be a sender address, such as "Thenabouts <hello@example.org>"')
    .regex(/^([^<>]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/),
  MEDIA_DIRECTORY: z
    .string('must be the path of a writable directory for media files')
    .transform((directory) => path.resolve(directory)),
  SIGNING_SECRET: z
    .string(
      `must have at least ${MIN_SIGNING_SECRET_LENGTH} characters, such as the output of "openssl rand -hex 32"`,
    )
    .min(MIN_SIGNING_SECRET_LENGTH),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(DEFAULT_PORT),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (proxies) => proxies.every(isProxyAddress),
      'must list the proxies by IP address or CIDR range, or as loopback, linklocal or uniquelocal',
    )
    .default([]),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

export const SETTING_NAMES = settingsSchema.keyof().options;

/** Throws one `OperatorError` that names every missing or invalid setting, and quotes no value. */
export function parseSettings(environment: NodeJS.ProcessEnv): z.infer<typeof settingsSchema> {
  const values = Object.fromEntries(
    SETTING_NAMES.map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const result = settingsSchema.safeParse(values);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `  ${name} is ${values[name] ? 'invalid' : 'missing'}: it ${issue.message}.`;
  });
  throw new OperatorError(['The backend cannot start:', ...new Set(lines)].join('\n'));
}
