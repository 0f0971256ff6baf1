import { useStore } from 'zustand';

import { useDraftRuntime } from '@/contexts/DraftContext';
import type { DraftState } from '@/models/draft';

export function useDraftState<Value>(selector: (state: DraftState) => Value): Value {
  return useStore(useDraftRuntime().draftStore, selector);
}

export function useDraftService() {
  return useDraftRuntime().draftService;
}

export function useSyncFailure(draftId: string) {
  return useDraftState((state) => state.syncFailures[draftId]);
}
