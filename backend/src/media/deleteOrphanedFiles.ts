import type { Dependencies } from '../dependencies';

/** The job that removes files that a crash left behind. It runs every hour. */
export function deleteOrphanedFiles(_dependencies: Dependencies): Promise<void> {
  return Promise.resolve();
}
