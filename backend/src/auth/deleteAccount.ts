import type { Dependencies } from '../dependencies';
import { lockProfile } from './profiles';

/** Removes a profile with its sessions, unused sign-in codes, memories and files. */
export async function deleteAccount(
  { database, mediaStorage }: Dependencies,
  { id: profileId, email }: { id: string; email: string },
): Promise<void> {
  const media = await database.transaction().execute(async (transaction) => {
    // Codes before the profile: the lock order of a concurrent sign-in.
    await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
    await lockProfile(transaction, profileId);
    const items = await transaction
      .selectFrom('mediaItems')
      .innerJoin('memories', 'memories.id', 'mediaItems.memoryId')
      .select('storagePath')
      .where('ownerId', '=', profileId)
      .execute();
    await transaction.deleteFrom('profiles').where('id', '=', profileId).execute();
    return items;
  });
  await mediaStorage.deleteFiles(media.flatMap((item) => item.storagePath ?? []));
}
