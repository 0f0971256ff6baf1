import { readdir } from 'node:fs/promises';

import { computeDistanceM, type Coordinates } from '@thenabouts/domain';
import { sql } from 'kysely';

import type { Database } from '../../backend/src/database/database';
import type { Dependencies } from '../../backend/src/dependencies';
import { seedSamples } from '../seed/seedSamples';
import { DEFAULT_TOWN_CENTER } from '../town';
import { importTownStreets } from '../town/importTownStreets';
import type { DevSettings } from './devSettings';

/** At most one row: where the town is, and whether its seed ran to the end. */
type SeedTables = { devSeed: Coordinates & { isComplete: boolean } };

async function openSeedTable(database: Database) {
  await database.schema
    .createTable('devSeed')
    .ifNotExists()
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('isComplete', 'boolean')
    .execute();
  return database.withTables<SeedTables>();
}

async function hasRows(database: Database, table: 'memories' | 'streetTiles'): Promise<boolean> {
  return Boolean(await database.selectFrom(table).select('id').limit(1).executeTakeFirst());
}

/** True for a new clone, or a cleaned one, whose database was seeded before. */
async function isMediaDirectoryLost(database: Database, mediaDirectory: string): Promise<boolean> {
  const fileItem = await database
    .selectFrom('mediaItems')
    .select('id')
    .where('storagePath', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return fileItem !== undefined && !entries.some((entry) => entry.isFile());
}

/** The samples' submissions and decisions queue mail, which would fill the inbox or `SMTP_URL`. */
async function seedSamplesWithoutMail(dependencies: Dependencies, center: Coordinates) {
  const { database } = dependencies;
  const { rows } = await sql<{ id: number }>`select id from graphile_worker.jobs`.execute(database);
  const earlierJobIds = rows.map(({ id }) => id);
  await seedSamples(dependencies, center);
  await sql`
    select graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where id <> all(${earlierJobIds}))
    )`.execute(database);
}

/**
 * Seeds a database that has never had a memory, repeats a seed that was interrupted or has lost its
 * files, and returns the town's centre. Streets that were imported from an extract are kept.
 */
export async function seedEmptyDatabase(
  dependencies: Dependencies,
  { seedCoordinates, mediaDirectory }: Pick<DevSettings, 'seedCoordinates' | 'mediaDirectory'>,
): Promise<Coordinates> {
  const { database } = dependencies;
  const seedTables = await openSeedTable(database);
  const seed = await seedTables.selectFrom('devSeed').selectAll().executeTakeFirst();
  const { lat, lng } = seed ?? seedCoordinates ?? DEFAULT_TOWN_CENTER;
  const center = { lat, lng };
  if (seedCoordinates && computeDistanceM(seedCoordinates, center) > 0) {
    console.warn(
      `This database was seeded at ${lat},${lng}. To seed at DEV_SEED_COORDINATES, name a new database in DATABASE_URL.`,
    );
  }

  const needsSeed = seed
    ? !seed.isComplete || (await isMediaDirectoryLost(database, mediaDirectory))
    : !(await hasRows(database, 'memories'));
  if (!needsSeed) return center;

  console.log(`Seeding the sample town at ${lat},${lng}.`);
  if (seed) await seedTables.updateTable('devSeed').set({ isComplete: false }).execute();
  else await seedTables.insertInto('devSeed').values({ lat, lng, isComplete: false }).execute();
  if (!(await hasRows(database, 'streetTiles'))) await importTownStreets(database, center);
  await seedSamplesWithoutMail(dependencies, center);
  await seedTables.updateTable('devSeed').set({ isComplete: true }).execute();
  return center;
}
