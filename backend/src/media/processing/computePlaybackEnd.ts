import type { InputTrack } from 'mediabunny';

import { withOpenFile } from '../fileAccess';
import { readEditLists, type EditListEntry } from './readEditLists';
import { createUnsupportedEditError } from './rejections';

/** Recorders use edit lists to skip encoder padding, which is shorter than this and is no cut. */
const MIN_CUT_DURATION_SEC = 0.5;

/**
 * The end of the one continuous range that `entries` play, on mediabunny's timeline. Null if they
 * skip, repeat or change the speed of a part.
 */
function findRangeEndSec(entries: EditListEntry[], trackTimescale: number): number | null {
  let endSec = 0;
  let offsetSec: number | undefined;
  for (const { durationSec, mediaTime, playbackRate } of entries) {
    if (mediaTime === -1) {
      if (offsetSec === undefined) endSec += durationSec;
      continue;
    }
    offsetSec ??= endSec - mediaTime / trackTimescale;
    const startSec = offsetSec + mediaTime / trackTimescale;
    if (playbackRate !== 1 || Math.abs(startSec - endSec) > MIN_CUT_DURATION_SEC) return null;
    // A duration of zero means "to the end of the track".
    if (durationSec === 0) return Infinity;
    endSec = startSec + durationSec;
  }
  return offsetSec === undefined ? Infinity : endSec;
}

/**
 * The time at which a player ends `tracks`. An editor that trims without re-encoding leaves the
 * rest in the file. Throws if a copy up to this time would publish a part that the editor hid.
 */
export async function computePlaybackEndSec(
  filePath: string,
  tracks: InputTrack[],
  kind: 'audio' | 'video',
): Promise<number> {
  const editLists = await withOpenFile(filePath, 'r', readEditLists);
  const trackEnds = await Promise.all(
    tracks.map(async (track) => {
      const entries = editLists.get(track.id) ?? [];
      const rangeEndSec = findRangeEndSec(entries, await track.getTimeResolution());
      if (rangeEndSec === null) throw createUnsupportedEditError(kind);
      const storedSec = await track.computeDuration();
      return { storedSec, playedSec: Math.min(storedSec, rangeEndSec) };
    }),
  );
  const endSec = Math.max(...trackEnds.map(({ playedSec }) => playedSec));
  const copiesHiddenPart = trackEnds.some(
    ({ storedSec, playedSec }) => Math.min(storedSec, endSec) - playedSec > MIN_CUT_DURATION_SEC,
  );
  if (copiesHiddenPart) throw createUnsupportedEditError(kind);
  return endSec;
}
