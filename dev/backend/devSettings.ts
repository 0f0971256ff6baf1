import { randomBytes } from 'node:crypto';
import { isIPv6 } from 'node:net';
import os from 'node:os';
import path from 'node:path';

import { acceptNumericText, latitudeSchema, longitudeSchema } from '@thenabouts/domain';
import { z } from 'zod';

import {
  getDatabaseUrl,
  resolveConnectionConfig,
} from '../../backend/src/database/connectionConfig';
import { LOG_LEVELS } from '../../backend/src/dependencies';
import { OperatorError } from '../../backend/src/operatorError';
import type { DevProject } from '../expoCli';

const DATA_DIRECTORY = path.resolve(import.meta.dirname, '../../.data');
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];
const WILDCARD_HOSTS = ['0.0.0.0', '::'];

const PORT_REQUIREMENT = 'must be a port number from 1 to 65535';
const REQUIREMENTS = {
  PORT: PORT_REQUIREMENT,
  PREVIEW_PORT: PORT_REQUIREMENT,
  PUBLIC_URL: 'must be an http:// or https:// URL',
  SMTP_URL: 'must be an smtp:// or smtps:// URL',
  LOG_LEVEL: `must be one of ${LOG_LEVELS.join(', ')}`,
  DEV_SEED_COORDINATES: 'must be "lat,lng" in decimal degrees, such as 48.4098,15.6152',
};

const portSchema = z.coerce.number().int().min(1).max(65_535);
const environmentSchema = z.object({
  PORT: portSchema.default(4000),
  PREVIEW_PORT: portSchema.default(8081),
  HOST: z.string().optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Thenabouts <thenabouts@example.org>'),
  MEDIA_DIRECTORY: z.string().optional(),
  SIGNING_SECRET: z.string().default(() => randomBytes(32).toString('hex')),
  LOG_LEVEL: z.enum(LOG_LEVELS).default('warn'),
  DEV_SEED_COORDINATES: z
    .string()
    .transform((text): unknown => text.split(',').map((part) => part.trim()))
    .pipe(z.tuple([acceptNumericText(latitudeSchema), acceptNumericText(longitudeSchema)]))
    .transform(([lat, lng]) => ({ lat, lng }))
    .optional(),
});

function parseEnvironment(environment: NodeJS.ProcessEnv) {
  const setEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = environmentSchema.safeParse(Object.fromEntries(setEntries));
  if (result.success) return result.data;
  const invalidNames = result.error.issues.map((issue) => issue.path[0]);
  const lines = Object.entries(REQUIREMENTS)
    .filter(([name]) => invalidNames.includes(name))
    .map(([name, requirement]) => `${name} ${requirement}.`);
  throw new OperatorError(lines.join('\n'));
}

function listNetworkAddresses(): string[] {
  return Object.values(os.networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function formatOrigin(host: string, port: number): string {
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

export type DevSettings = ReturnType<typeof readDevSettings>;

export function readDevSettings(project: DevProject, environment: NodeJS.ProcessEnv) {
  const variables = parseEnvironment(environment);
  const { PORT: port, PREVIEW_PORT: previewPort } = variables;
  if (port === previewPort) {
    throw new OperatorError(`PORT and PREVIEW_PORT must differ, but both are ${port}.`);
  }

  // The test logins need no password, so only a phone's backend is on the network by default.
  const host = variables.HOST ?? (project === 'phone' ? '0.0.0.0' : '127.0.0.1');
  const reachableHosts = WILDCARD_HOSTS.includes(host) ? listNetworkAddresses() : [host];
  const publicHost = reachableHosts[0] ?? '127.0.0.1';
  const databaseUrl = getDatabaseUrl();

  return {
    host,
    port,
    previewPort,
    publicHost,
    isLoopback: LOOPBACK_HOSTS.includes(host),
    publicUrl: variables.PUBLIC_URL?.replace(/\/+$/, '') ?? formatOrigin(publicHost, port),
    previewUrl: formatOrigin(publicHost, previewPort),
    previewOrigins: [...LOOPBACK_HOSTS, ...reachableHosts].map((originHost) =>
      formatOrigin(originHost, previewPort),
    ),
    databaseUrl,
    // One directory for each database: the backend deletes files that its database does not list.
    mediaDirectory:
      variables.MEDIA_DIRECTORY ??
      path.join(DATA_DIRECTORY, 'media', resolveConnectionConfig(databaseUrl).database),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    signingSecret: variables.SIGNING_SECRET,
    logLevel: variables.LOG_LEVEL,
    seedCoordinates: variables.DEV_SEED_COORDINATES,
  };
}
