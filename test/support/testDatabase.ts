import { randomBytes } from 'node:crypto';

import {
  getDatabaseUrl,
  resolveConnectionConfig,
} from '../../backend/src/database/connectionConfig';
import { createDatabaseIfMissing, executeStatement } from '../../backend/src/database/openDatabase';
import { waitUntil } from './waitUntil';

/** Returns `databaseUrl` with another database name. The host may be empty, as for a socket. */
function replaceDatabaseName(databaseUrl, name) {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** Creates an empty, unmigrated database, by default on the server that `DATABASE_URL` names. */
export async function createTestDatabase(serverUrl = getDatabaseUrl()) {
  const name = `thenabouts_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(serverUrl, name);
  await createDatabaseIfMissing(url);
  const maintenanceConfig = { ...resolveConnectionConfig(url), database: 'postgres' };
  return {
    name,
    url,
    async drop() {
      // `with (force)` fails without superuser rights while autovacuum is connected.
      await executeStatement(
        maintenanceConfig,
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = '${name}' and usename = current_user`,
      );
      await executeStatement(maintenanceConfig, `drop database if exists ${name}`);
    },
  };
}

/** Resolves when `queryCount` statements on `memories` or `profiles` are waiting for a lock. */
export function waitForBlockedQueries(database, queryCount) {
  return waitUntil(async () => {
    const { rowCount } = await database.pool.query(
      `select from pg_stat_activity where datname = current_database()
       and wait_event_type = 'Lock' and query ~ '"(memories|profiles)"'`,
    );
    return rowCount >= queryCount;
  });
}
