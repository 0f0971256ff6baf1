import type { Coordinates } from '@thenabouts/domain';

/** Keys of the server data cache. Invalidating a key covers every key that starts with it. */
export const queryKeys = {
  nearby: ['nearby'],
  profile: ['profile'],
  ownMemories: ['ownMemories'],
  moderation: ['moderation'],
  pendingMemories: ['moderation', 'pending'],
  reportedMemories: ['moderation', 'reported'],
  forMemory: (id: string) => ['memory', id],
  forHistory: (id: string) => ['memory', id, 'history'],
  forDraftFile: (itemId: string) => ['draftFile', itemId],
  forPlaceSearch: (query: string) => ['placeSearch', query],
  forWalkingRoute: (from: Coordinates | null, to: Coordinates | null) => [
    'walkingRoute',
    from?.lat,
    from?.lng,
    to?.lat,
    to?.lng,
  ],
} as const;
