// An edit list names the parts of a track that play (ISO/IEC 14496-12, `elst`). mediabunny applies
// the start of its first entry, and exposes nothing else of it.
import type { FileHandle } from 'node:fs/promises';

import { readBytes } from '../fileAccess';
import { findBox, readBoxes, type Box } from './readBoxes';

const MAX_ENTRY_COUNT = 10_000;
const FIXED_POINT_ONE = 0x10000;

export interface EditListEntry {
  durationSec: number;
  /** The start within the track, in its timescale. -1 means that nothing plays. */
  mediaTime: number;
  playbackRate: number;
}

/** Reads the field after the two dates: the timescale of `mvhd`, or the track id of `tkhd`. */
async function readFieldAfterDates(file: FileHandle, box: Box): Promise<number> {
  const content = await readBytes(file, box.start, 24);
  return content.readUInt32BE(content[0] === 1 ? 20 : 12);
}

async function readEntries(
  file: FileHandle,
  box: Box,
  timescale: number,
): Promise<EditListEntry[]> {
  const header = await readBytes(file, box.start, 8);
  const is64Bit = header[0] === 1;
  const entrySizeBytes = is64Bit ? 20 : 12;
  const entryCount = header.readUInt32BE(4);
  if (entryCount > MAX_ENTRY_COUNT) throw new RangeError(`elst has ${entryCount} entries.`);
  const table = await readBytes(file, box.start + header.length, entryCount * entrySizeBytes);
  return Array.from({ length: entryCount }, (_, index) => {
    const entry = table.subarray(index * entrySizeBytes);
    return {
      durationSec: Number(is64Bit ? entry.readBigUInt64BE(0) : entry.readUInt32BE(0)) / timescale,
      mediaTime: Number(is64Bit ? entry.readBigInt64BE(8) : entry.readInt32BE(4)),
      playbackRate: entry.readInt32BE(entrySizeBytes - 4) / FIXED_POINT_ONE,
    };
  });
}

/** Returns the edit lists of an MP4, MOV or M4A file by track id. Other files have none. */
export async function readEditLists(file: FileHandle): Promise<Map<number, EditListEntry[]>> {
  const editLists = new Map<number, EditListEntry[]>();
  const movie = await findBox(file, { start: 0, end: (await file.stat()).size }, 'moov');
  const children = movie ? await readBoxes(file, movie) : [];
  const movieHeader = children.find(({ type }) => type === 'mvhd');
  // The edit lists of a fragmented file are written before its duration is known.
  if (!movieHeader || children.some(({ type }) => type === 'mvex')) return editLists;

  const timescale = await readFieldAfterDates(file, movieHeader);
  for (const track of children.filter(({ type }) => type === 'trak')) {
    const trackHeader = await findBox(file, track, 'tkhd');
    const editList = await findBox(file, track, 'edts', 'elst');
    if (!trackHeader || !editList) continue;
    const trackId = await readFieldAfterDates(file, trackHeader);
    editLists.set(trackId, await readEntries(file, editList, timescale));
  }
  return editLists;
}
