import type { FileHandle } from 'node:fs/promises';

import {
  Conversion,
  Output,
  StreamTarget,
  type Input,
  type InputTrack,
  type OutputFormat,
  type StreamTargetChunk,
} from 'mediabunny';

import { withOpenFile } from '../fileAccess';
import { createUnsupportedCodecError } from './rejections';

const WRITE_CHUNK_SIZE_BYTES = 2 ** 20;

/** mediabunny's `FilePathTarget` ignores a short write, so a full disk would truncate silently. */
function createFileTarget(file: FileHandle): StreamTarget {
  const stream = new WritableStream<StreamTargetChunk>({
    async write({ data, position }) {
      for (let offset = 0; offset < data.length;) {
        const result = await file.write(data, offset, data.length - offset, position + offset);
        offset += result.bytesWritten;
      }
    },
  });
  return new StreamTarget(stream, { chunked: true, chunkSize: WRITE_CHUNK_SIZE_BYTES });
}

/** Copies `tracks` up to `endSec` into a new file without tags, and returns its size in bytes. */
export function copyTracks(
  { input, tracks, endSec }: { input: Input; tracks: InputTrack[]; endSec: number },
  format: OutputFormat,
  outputPath: string,
): Promise<number> {
  // The exact count sizes the MP4 index; the default estimate trusts the header's duration.
  const getTrackOptions = async (track: InputTrack) =>
    tracks.includes(track)
      ? { maximumPacketCount: (await track.computePacketStats()).packetCount }
      : { discard: true };

  return withOpenFile(outputPath, 'w', async (file) => {
    const output = new Output({ format, target: createFileTarget(file) });
    const conversion = await Conversion.init({
      input,
      output,
      video: getTrackOptions,
      audio: getTrackOptions,
      // An MP3's encoder delay starts it before zero, which needs `shiftTolerance`.
      copy: { mode: 'forced', shiftTolerance: Infinity },
      trim: { end: endSec },
      tags: {},
    });
    const lostTrack = tracks.find((track) => !conversion.utilizedTracks.includes(track));
    if (lostTrack) throw createUnsupportedCodecError(lostTrack.isVideoTrack() ? 'video' : 'audio');
    // Track names are not covered by `tags`, and can name a device or an address.
    for (const track of output.tracks) delete track.metadata.name;
    await conversion.execute();
    return (await file.stat()).size;
  });
}
