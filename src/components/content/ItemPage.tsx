import { useState } from 'react';

import type { ZoomState } from '@/hooks/content/useZoomGesture';
import { useDeviceState } from '@/hooks/useAppStores';
import type { PanelContent, PanelItem } from '@/models/content';
import { isRemoteUrl } from '@/services/content/mediaUrl';

import { ItemLoading, ItemOffline } from './ItemState';
import { PhotoPage } from './PhotoPage';
import { PlayerPage } from './PlayerPage';
import { TextPage } from './TextPage';

interface ItemPageProps {
  content: PanelContent;
  item: PanelItem;
  isOverCamera: boolean;
  /** The item's file loads when this first becomes true, and then stays loaded. */
  shouldLoad: boolean;
  zoomState: ZoomState;
  hasPlaybackFocus: boolean;
  onRequestPlaybackFocus: () => void;
}

export function ItemPage({ content, item, shouldLoad, ...props }: ItemPageProps) {
  const isOnline = useDeviceState((state) => state.isOnline);
  const [hasStartedLoading, setHasStartedLoading] = useState(shouldLoad);
  if (shouldLoad && !hasStartedLoading) setHasStartedLoading(true);

  if (item.kind === 'text') return <TextPage text={item.textContent ?? ''} testID="content-text" />;
  if (!item.url || !hasStartedLoading) return <ItemLoading kind={item.kind} />;

  const isOffline = !isOnline && isRemoteUrl(item.url);
  if (item.kind !== 'image') {
    return (
      <PlayerPage
        content={content}
        item={item}
        url={item.url}
        isOffline={isOffline}
        hasFocus={props.hasPlaybackFocus}
        requestFocus={props.onRequestPlaybackFocus}
      />
    );
  }
  if (isOffline) return <ItemOffline kind="image" />;
  return (
    <PhotoPage
      url={item.url}
      label={`Photo: ${content.title}`}
      hasThenAndNow={props.isOverCamera}
      zoomState={props.zoomState}
    />
  );
}
