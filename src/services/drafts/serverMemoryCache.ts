import { memorySchema, type Memory } from '@thenabouts/domain';

import type { DraftStateContainer } from '@/models/draft';
import type { KeyValueStorage } from '@/models/storage';
import { createStoredValue } from '@/services/storage/storedValue';

/** The signed-in profile's last list of memories, which My memories shows while offline. */
export function createServerMemoryCache(state: DraftStateContainer, storage: KeyValueStorage) {
  const storedList = createStoredValue(storage, 'memories.own', memorySchema.array());
  return {
    /** Another profile's list is never restored. */
    restoreMemories: (profileId: string) => {
      const memories = storedList.readValue();
      const isOwnList = memories?.every(({ ownerId }) => ownerId === profileId);
      state.setState({ serverMemories: isOwnList ? memories : null });
    },
    saveMemories: (serverMemories: Memory[]) => {
      state.setState({ serverMemories });
      storedList.writeValue(serverMemories);
    },
    clearMemories: () => {
      storedList.removeValue();
      state.setState({ serverMemories: null });
    },
  };
}
