import { useEffect } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';

/** Has the screen reader speak each new non-empty `text`. */
export function useAnnouncement(text: string | null): void {
  const { screenReader } = useRuntime().services;
  useEffect(() => {
    if (text) screenReader.announceText(text);
  }, [screenReader, text]);
}
