import { useRef, useState } from 'react';

import type { PlaybackSession } from '@/hooks/content/usePlaybackSession';
import type { PanelContent, PanelItem } from '@/models/content';

import { AudioCard } from './AudioCard';
import { ItemFailure, ItemOffline } from './ItemState';
import { VideoCard } from './VideoCard';

interface PlayerPageProps extends Pick<PlaybackSession, 'hasFocus' | 'requestFocus'> {
  content: PanelContent;
  item: PanelItem;
  url: string;
  isOffline: boolean;
}

/** An audio or video item. After a failure or a lost connection it resumes at the same position. */
export function PlayerPage({ content, item, url, isOffline, ...focus }: PlayerPageProps) {
  const savedPositionSec = useRef(0);
  // Null after a failure. Held in state, since a freshly signed `url` would restart the player.
  const [sourceUrl, setSourceUrl] = useState<string | null>(url);

  if (isOffline) {
    if (sourceUrl !== url) setSourceUrl(url);
    return <ItemOffline kind={item.kind} />;
  }
  if (!sourceUrl) return <ItemFailure kind={item.kind} onRetry={() => setSourceUrl(url)} />;

  const session: PlaybackSession = {
    ...focus,
    getSavedPositionSec: () => savedPositionSec.current,
    savePositionSec: (positionSec) => {
      savedPositionSec.current = positionSec;
    },
    onError: () => setSourceUrl(null),
  };
  return item.kind === 'audio' ? (
    <AudioCard content={content} item={item} url={sourceUrl} session={session} />
  ) : (
    <VideoCard item={item} url={sourceUrl} session={session} />
  );
}
