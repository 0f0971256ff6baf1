import type { Database } from '../database/database';
import { OperatorError } from '../operatorError';

/** The `import-osm` command. It prints its own progress and summary. */
export function runImportOsmCommand(_database: Database, filePath: string): Promise<void> {
  return Promise.reject(new OperatorError(`Cannot import ${filePath}: not implemented.`));
}
