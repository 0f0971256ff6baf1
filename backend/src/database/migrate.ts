import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';

import type { ConnectionConfig } from './connectionConfig';
import { Database } from './database';
import * as accountsAndMemories from './migrations/001-accountsAndMemories';
import * as mediaItems from './migrations/002-mediaItems';
import * as streets from './migrations/003-streets';

/** Append only: a released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accountsAndMemories': accountsAndMemories,
  '002-mediaItems': mediaItems,
  '003-streets': streets,
};

/** Brings the application's and the job queue's schemas up to date, one process at a time. */
export async function migrateDatabase(config: ConnectionConfig): Promise<void> {
  const database = new Database(config);
  try {
    await database.transaction().execute(async (lockTransaction) => {
      await sql`select pg_advisory_xact_lock(hashtext('migrations'))`.execute(lockTransaction);
      const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
      const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
      if (error) throw error as Error;
      await runMigrations({ pgPool: database.pool });
    });
  } finally {
    await database.destroy();
  }
}
