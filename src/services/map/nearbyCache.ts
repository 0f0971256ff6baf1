import { nearbyMemorySchema } from '@thenabouts/domain';
import { z } from 'zod';

import type { KeyValueStorage } from '@/models/storage';
import { createStoredValue } from '@/services/storage/storedValue';

const nearbyListSchema = z.object({
  center: z.object({ lat: z.number(), lng: z.number() }),
  memories: z.array(nearbyMemorySchema),
});
export type NearbyList = z.infer<typeof nearbyListSchema>;

/** The last nearby reply, which the map shows at launch and while offline. */
export function createNearbyCache(storage: KeyValueStorage) {
  return createStoredValue(storage, 'map.nearby', nearbyListSchema);
}
