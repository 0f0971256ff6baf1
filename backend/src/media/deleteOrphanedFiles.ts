import type { Dependencies } from '../dependencies';
import { addMilliseconds, HOUR_MS } from '../duration';

const GRACE_PERIOD_MS = HOUR_MS;
const BATCH_SIZE = 200;

/** The rows stay locked until their files are gone, and come back if a removal fails. */
function deleteBatch({ database, mediaStorage }: Dependencies, cutoff: Date): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const batch = transaction
      .selectFrom('unreferencedFiles')
      .select('storagePath')
      .where('createdAt', '<', cutoff)
      .limit(BATCH_SIZE)
      .forUpdate()
      .skipLocked();
    const rows = await transaction
      .deleteFrom('unreferencedFiles')
      .where('storagePath', 'in', batch)
      .returning('storagePath')
      .execute();
    await mediaStorage.deleteFiles(rows.map((row) => row.storagePath));
    return rows.length;
  });
}

/**
 * The hourly job that removes files that a crash left behind. It removes a stored file only if the
 * database lists it as unreferenced, so a backend started on the wrong database destroys nothing.
 */
export async function deleteOrphanedFiles(dependencies: Dependencies): Promise<void> {
  const cutoff = addMilliseconds(dependencies.clock.now(), -GRACE_PERIOD_MS);
  await dependencies.mediaStorage.deleteTemporaryFiles(cutoff);
  let deletedCount;
  do {
    deletedCount = await deleteBatch(dependencies, cutoff);
  } while (deletedCount > 0);
}
