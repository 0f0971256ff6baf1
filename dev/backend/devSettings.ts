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
import { OperatorError } from '../../backend/src/operatorError';
import { parseSettings, portSchema } from '../../backend/src/settings';
import type { DevProject } from '../expoCli';

const DATA_DIRECTORY = path.resolve(import.meta.dirname, '../../.data');
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];
const WILDCARD_HOSTS = ['0.0.0.0', '::'];

const DEFAULT_PREVIEW_PORT = 8081;

const coordinatesSchema = z
  .string()
  .transform((text): unknown => text.split(',').map((part) => part.trim()))
  .pipe(z.tuple([acceptNumericText(latitudeSchema), acceptNumericText(longitudeSchema)]))
  .transform(([lat, lng]) => ({ lat, lng }));

function parsePreviewSettings({ PREVIEW_PORT, DEV_SEED_COORDINATES }: NodeJS.ProcessEnv) {
  const previewPort = portSchema.default(DEFAULT_PREVIEW_PORT).safeParse(PREVIEW_PORT);
  if (!previewPort.success) {
    throw new OperatorError(`PREVIEW_PORT is invalid: it ${previewPort.error.issues[0]?.message}.`);
  }
  const seedCoordinates = coordinatesSchema.optional().safeParse(DEV_SEED_COORDINATES);
  if (!seedCoordinates.success) {
    throw new OperatorError(
      'DEV_SEED_COORDINATES is invalid: it must be "lat,lng" in decimal degrees, such as 48.4098,15.6152.',
    );
  }
  return { previewPort: previewPort.data, seedCoordinates: seedCoordinates.data };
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

/** The production backend's settings and rules, with a default for each one. */
export function readDevSettings(project: DevProject, environment: NodeJS.ProcessEnv) {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const settings = parseSettings({
    DATABASE_URL: getDatabaseUrl(),
    // The test logins need no password, so only a phone's backend is on the network by default.
    HOST: project === 'phone' ? '0.0.0.0' : '127.0.0.1',
    MAIL_FROM: 'Thenabouts <thenabouts@example.org>',
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, 'media'),
    SIGNING_SECRET: randomBytes(32).toString('hex'),
    LOG_LEVEL: 'warn',
    // These two only pass validation: their defaults depend on the addresses in use.
    PUBLIC_URL: 'http://localhost',
    SMTP_URL: 'smtp://localhost',
    ...variables,
  });
  const { HOST: host, PORT: port, DATABASE_URL: databaseUrl } = settings;
  const { previewPort, seedCoordinates } = parsePreviewSettings(variables);
  if (port === previewPort) {
    throw new OperatorError(`PORT and PREVIEW_PORT must differ, but both are ${port}.`);
  }

  const reachableHosts = WILDCARD_HOSTS.includes(host) ? listNetworkAddresses() : [host];
  const publicHost = reachableHosts[0] ?? '127.0.0.1';
  return {
    host,
    port,
    previewPort,
    publicHost,
    isLoopback: LOOPBACK_HOSTS.includes(host),
    publicUrl: variables.PUBLIC_URL ? settings.PUBLIC_URL : formatOrigin(publicHost, port),
    previewUrl: formatOrigin(publicHost, previewPort),
    previewOrigins: [
      ...LOOPBACK_HOSTS,
      ...reachableHosts,
      new URL(settings.PUBLIC_URL).hostname,
    ].map((originHost) => formatOrigin(originHost, previewPort)),
    databaseUrl,
    // One directory for each database: the backend deletes files that its database does not list.
    mediaDirectory: variables.MEDIA_DIRECTORY
      ? settings.MEDIA_DIRECTORY
      : path.join(settings.MEDIA_DIRECTORY, resolveConnectionConfig(databaseUrl).database),
    smtpUrl: variables.SMTP_URL && settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    signingSecret: settings.SIGNING_SECRET,
    logLevel: settings.LOG_LEVEL,
    seedCoordinates,
  };
}
