import 'dotenv/config';

import { emailSchema } from '@thenabouts/domain';
import { InvalidArgumentError, program } from 'commander';

import { upsertProfile } from './auth/profiles';
import { getDatabaseUrl } from './database/connectionConfig';
import type { Database } from './database/database';
import { openDatabase } from './database/openDatabase';
import { runImportOsmCommand } from './geo/importOsmCommand';
import { exitWithError } from './operatorError';

async function withDatabase(operation: (database: Database) => Promise<void>): Promise<void> {
  const database = await openDatabase(getDatabaseUrl());
  try {
    await operation(database);
  } finally {
    await database.destroy();
  }
}

function parseEmail(text: string): string {
  const result = emailSchema.safeParse(text);
  if (!result.success) throw new InvalidArgumentError('Expected an e-mail address.');
  return result.data;
}

function setModeratorFlag(email: string, isModerator: boolean): Promise<void> {
  return withDatabase(async (database) => {
    await upsertProfile(database, email, { isModerator });
    console.log(
      `${email} is ${isModerator ? 'now' : 'not'} a moderator in the database "${database.poolConfig.database}".`,
    );
  });
}

program
  .name('npm run admin --')
  .description('Administers the database that DATABASE_URL names.')
  .showHelpAfterError();
program
  .command('grant-moderator')
  .description('make a profile a moderator, creating it if there is none')
  .argument('<email>', 'the address that the person signs in with', parseEmail)
  .action((email: string) => setModeratorFlag(email, true));
program
  .command('revoke-moderator')
  .description('remove the moderator flag of a profile')
  .argument('<email>', 'the address that the person signs in with', parseEmail)
  .action((email: string) => setModeratorFlag(email, false));
program
  .command('import-osm')
  .description('replace the street data with an OpenStreetMap extract')
  .argument('<file>', 'an .osm.pbf file')
  .action((filePath: string) =>
    withDatabase((database) => runImportOsmCommand(database, filePath)),
  );

await program.parseAsync().catch(exitWithError);
