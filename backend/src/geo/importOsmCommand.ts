import { formatInteger } from '@thenabouts/domain';

import { resolvePathArgument, runWithProgressBar } from '../commandLine';
import type { Database } from '../database/database';
import { importOsmFile } from './import/importOsmFile';

/** The `import-osm` command. It prints its own progress and summary. */
export async function runImportOsmCommand(database: Database, filePath: string): Promise<void> {
  const { walkableLengthM, placeCount } = await runWithProgressBar('Importing', (onProgress) =>
    importOsmFile(database, resolvePathArgument(filePath), onProgress),
  );
  console.log(
    `Imported ${formatInteger(Math.ceil(walkableLengthM / 1000))} km of walkable streets and ` +
      `${formatInteger(placeCount)} names into the database "${database.poolConfig.database}".`,
  );
}
