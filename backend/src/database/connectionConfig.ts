import { existsSync } from 'node:fs';
import os from 'node:os';

import type { ClientConfig } from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';

import { OperatorError } from '../operatorError';

const LOCAL_DATABASE_URL = 'postgresql:///thenabouts';
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const UPSTREAM_SOCKET_DIRECTORY = '/tmp';
const DEFAULT_PORT = 5432;

export const DATABASE_URL_REQUIREMENT =
  'must be a PostgreSQL address such as postgresql://USER:PASSWORD@HOST:5432/DATABASE, with special characters in the password percent-encoded';

export type ConnectionConfig = ClientConfig & {
  host: string;
  port: number;
  user: string;
  database: string;
};

/** `DATABASE_URL` for commands other than the production server, which has no default. */
export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL?.trim() || LOCAL_DATABASE_URL;
}

function parseDatabaseUrl(databaseUrl: string): ClientConfig | null {
  if (!/^postgres(ql)?:\/\//i.test(databaseUrl)) return null;
  try {
    return parseIntoClientConfig(databaseUrl);
  } catch {
    return null;
  }
}

export function isDatabaseUrl(text: string): boolean {
  return parseDatabaseUrl(text) !== null;
}

/** Fills in what `databaseUrl` omits as psql does: the Unix socket and the operating-system user. */
export function resolveConnectionConfig(databaseUrl: string): ConnectionConfig {
  const config = parseDatabaseUrl(databaseUrl);
  if (!config) throw new OperatorError(`DATABASE_URL ${DATABASE_URL_REQUIREMENT}.`);
  const { PGHOST, PGPORT, PGUSER, PGDATABASE } = process.env;
  const user = config.user || PGUSER || os.userInfo().username;
  const socketDirectory = existsSync(LINUX_SOCKET_DIRECTORY)
    ? LINUX_SOCKET_DIRECTORY
    : UPSTREAM_SOCKET_DIRECTORY;
  return {
    ...config,
    host: config.host || PGHOST || socketDirectory,
    port: config.port || Number(PGPORT) || DEFAULT_PORT,
    user,
    database: config.database || PGDATABASE || user,
  };
}
