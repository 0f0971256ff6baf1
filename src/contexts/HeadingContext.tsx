import { createContext, use, useState, type PropsWithChildren } from 'react';

import { createHeadingTracker, type HeadingTracker } from '@/services/heading/headingTracker';

import { useRuntime } from './RuntimeContext';

const HeadingContext = createContext<HeadingTracker | null>(null);

/** Holds the tracker above the screens, so that camera mode continues the map's warmed-up filter. */
export function HeadingProvider({ children }: PropsWithChildren) {
  const { motionSensors } = useRuntime().services;
  const [tracker] = useState(() => createHeadingTracker(motionSensors));
  return <HeadingContext value={tracker}>{children}</HeadingContext>;
}

export function useHeadingTracker(): HeadingTracker {
  const tracker = use(HeadingContext);
  if (!tracker) throw new Error('useHeadingTracker was called outside <HeadingProvider>.');
  return tracker;
}
