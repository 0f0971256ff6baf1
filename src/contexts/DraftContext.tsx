import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';

import { createDraftRuntime, type DraftRuntime } from '@/stores/draftStore';

import { useRuntime } from './RuntimeContext';

const DraftContext = createContext<DraftRuntime | null>(null);

/** Syncs the drafts for as long as the app runs, whichever screen is open. */
export function DraftProvider({ children }: PropsWithChildren) {
  const runtime = useRuntime();
  const [draftRuntime] = useState(() => createDraftRuntime(runtime));
  useEffect(() => draftRuntime.startSync(), [draftRuntime]);
  return <DraftContext value={draftRuntime}>{children}</DraftContext>;
}

export function useDraftRuntime(): DraftRuntime {
  const draftRuntime = use(DraftContext);
  if (!draftRuntime) throw new Error('useDraftRuntime was called outside <DraftProvider>.');
  return draftRuntime;
}
