import type { MediaItem, Memory } from '@thenabouts/domain';

/** `url` is a server URL or the URI of a file on the phone, and null for a text item. */
export type PanelItem = Pick<MediaItem, 'id' | 'kind' | 'url' | 'textContent'> &
  Partial<Pick<MediaItem, 'durationSec' | 'widthPx' | 'heightPx'>>;

/** What the content panel shows. A `Memory` satisfies it. */
export interface PanelContent extends Pick<
  Memory,
  'id' | 'title' | 'body' | 'eraYear' | 'placeLabel' | 'authorName'
> {
  /** In display order. */
  media: readonly PanelItem[];
}

export interface Size {
  width: number;
  height: number;
}

/** An audio or video player, as the playback controls use it. */
export interface Playback {
  isPlaying: boolean;
  isBuffering: boolean;
  positionSec: number;
  /** 0 until the file has loaded. */
  durationSec: number;
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => void;
}
