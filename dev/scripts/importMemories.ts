import 'dotenv/config';

import { formatInteger } from '@thenabouts/domain';

import { resolvePathArgument, runWithProgressBar } from '../../backend/src/commandLine';
import { getDatabaseUrl } from '../../backend/src/database/connectionConfig';
import { openDatabase } from '../../backend/src/database/openDatabase';
import { exitWithError, OperatorError } from '../../backend/src/operatorError';
import { insertMemories } from '../loadTest/insertMemories';
import { readPositions } from '../loadTest/readPositions';

async function importMemories([filePath, ...extraArguments]: string[]): Promise<void> {
  if (!filePath || extraArguments.length > 0) {
    throw new OperatorError('Usage: npm run dev:import-memories -- FILE.csv (header: lat,lng)');
  }
  const positions = await readPositions(resolvePathArgument(filePath));
  const database = await openDatabase(getDatabaseUrl(), { createIfMissing: true });
  try {
    await runWithProgressBar('Importing', (onProgress) =>
      insertMemories(database, positions, onProgress),
    );
    console.log(
      `Memories imported into the database "${database.poolConfig.database}": ${formatInteger(positions.length)}.`,
    );
  } finally {
    await database.destroy();
  }
}

await importMemories(process.argv.slice(2)).catch(exitWithError);
