import pg from 'pg';

import { OperatorError } from '../operatorError';
import { resolveConnectionConfig, type ConnectionConfig } from './connectionConfig';
import { createPool, Database } from './database';
import { hasSqlState, SQLSTATE } from './databaseErrors';
import { migrateDatabase } from './migrate';
import { findSetupRemedy, formatCreateDatabaseCommand } from './setupRemedy';

const SETUP_CONNECTION_TIMEOUT_MS = 10_000;
/** Server encodings that store any UTF-8 text unchanged. */
const SUPPORTED_ENCODINGS = ['UTF8', 'SQL_ASCII'];

export interface OpenDatabaseOptions {
  createIfMissing?: boolean;
  /** Bounds the wait for a connection and for each query after the migrations. Default: none. */
  timeoutMs?: number;
}

/** Runs one statement on a connection of its own. */
export async function executeStatement<Row extends object>(
  config: ConnectionConfig,
  statement: string,
): Promise<Row[]> {
  const pool = createPool({ ...config, connectionTimeoutMillis: SETUP_CONNECTION_TIMEOUT_MS });
  try {
    return (await pool.query<Row>(statement)).rows;
  } finally {
    await pool.end();
  }
}

async function withSetupRemedy(config: ConnectionConfig, operation: () => Promise<void>) {
  try {
    await operation();
  } catch (error) {
    const remedy = findSetupRemedy(error, config);
    throw remedy ? new OperatorError(remedy) : error;
  }
}

/** Creates the empty database that `databaseUrl` names, unless it exists. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const config = resolveConnectionConfig(databaseUrl);
  await withSetupRemedy(config, async () => {
    try {
      await executeStatement(config, 'select');
      return;
    } catch (error) {
      if (!hasSqlState(error, SQLSTATE.undefinedDatabase)) throw error;
    }
    try {
      await executeStatement(
        { ...config, database: 'postgres' },
        `create database ${pg.escapeIdentifier(config.database)} template template0 encoding 'UTF8'`,
      );
    } catch (error) {
      // Another process may have created it in the meantime.
      if (!hasSqlState(error, SQLSTATE.duplicateDatabase, SQLSTATE.uniqueViolation)) throw error;
    }
  });
}

async function assertSupportedEncoding(config: ConnectionConfig): Promise<void> {
  const [row] = await executeStatement<{ server_encoding: string }>(config, 'show server_encoding');
  if (row && !SUPPORTED_ENCODINGS.includes(row.server_encoding)) {
    throw new OperatorError(
      `The database "${config.database}" has the encoding ${row.server_encoding}, which cannot store every language. Replace it with a UTF8 database:\n${formatCreateDatabaseCommand(config)}`,
    );
  }
}

/** Connects and migrates. A fault in the setup rejects with an `OperatorError` naming the remedy. */
export async function openDatabase(
  databaseUrl: string,
  { createIfMissing = false, timeoutMs }: OpenDatabaseOptions = {},
): Promise<Database> {
  if (createIfMissing) await createDatabaseIfMissing(databaseUrl);
  const config = resolveConnectionConfig(databaseUrl);
  await withSetupRemedy(config, async () => {
    await assertSupportedEncoding(config);
    await migrateDatabase(config);
  });
  return new Database({ ...config, connectionTimeoutMillis: timeoutMs, query_timeout: timeoutMs });
}
