import { findDurationViolation, type FileMediaKind } from '@thenabouts/domain';
import {
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MovOutputFormat,
  MP3,
  Mp3OutputFormat,
  MP4,
  Mp4OutputFormat,
  QTFF,
  WAVE,
  WavOutputFormat,
  type InputFormat,
  type InputVideoTrack,
} from 'mediabunny';

import { HttpError } from '../../http/httpError';
import { computePlaybackEndSec } from './computePlaybackEnd';
import { copyTracks } from './copyTracks';
import { hasMp3FormatChange } from './hasMp3FormatChange';
import {
  createCorruptFileError,
  createUnsupportedCodecError,
  createUnsupportedEditError,
  createUnsupportedFileError,
} from './rejections';
import { selectTracks, type TrackSelection } from './selectTracks';
import type { ProcessedFile, ProcessingPaths } from './types';

/** MP4 stores an edge in 16 bits, so only a damaged pixel aspect ratio gives more. */
const MAX_VIDEO_EDGE_PX = 65_535;
const MP4_OUTPUT_FORMAT = new Mp4OutputFormat({ fastStart: 'reserve' });
const OUTPUT_FORMAT_BY_EXTENSION = {
  m4a: MP4_OUTPUT_FORMAT,
  mp4: MP4_OUTPUT_FORMAT,
  mov: new MovOutputFormat({ fastStart: 'reserve' }),
  mp3: new Mp3OutputFormat(),
  wav: new WavOutputFormat(),
};

// mediabunny would print warnings about users' files into the JSON log.
Logging.level = LogLevel.Silent;

export interface RemuxTask {
  paths: ProcessingPaths;
  declaredKind: FileMediaKind;
}

function selectExtension(inputFormat: InputFormat, { kind, hasPcmAudio }: TrackSelection) {
  // Players support PCM in WAV and MOV, but not reliably in MP4.
  if (kind === 'video') return hasPcmAudio ? 'mov' : 'mp4';
  if (hasPcmAudio) return 'wav';
  return inputFormat === MP3 ? 'mp3' : 'm4a';
}

/** The WAV demuxer throws on a compressed codec, such as the ADPCM of dictation machines. */
function rethrowDemuxerError(error: Error): never {
  throw error.message.startsWith('Unsupported WAVE') ? createUnsupportedCodecError('audio') : error;
}

async function measureUprightSize(track: InputVideoTrack | null) {
  if (!track) return { widthPx: null, heightPx: null };
  const size = { widthPx: await track.getDisplayWidth(), heightPx: await track.getDisplayHeight() };
  if (!Object.values(size).every((edgePx) => edgePx >= 1 && edgePx <= MAX_VIDEO_EDGE_PX)) {
    throw createCorruptFileError('video');
  }
  return size;
}

/** Validates an audio or video file and rewrites it without metadata. Nothing is re-encoded. */
export async function remuxFile({ paths, declaredKind }: RemuxTask): Promise<ProcessedFile> {
  const input = new Input({
    source: new FilePathSource(paths.inputPath),
    formats: [MP4, QTFF, WAVE, MP3],
  });
  try {
    if (!(await input.canRead())) throw createUnsupportedFileError();
    const selection = await selectTracks(input, declaredKind).catch(rethrowDemuxerError);
    const { kind, videoTrack, audioTracks } = selection;
    const tracks = videoTrack ? [videoTrack, ...audioTracks] : audioTracks;
    const inputFormat = await input.getFormat();
    if (inputFormat === MP3 && (await hasMp3FormatChange(input, paths.inputPath))) {
      throw createUnsupportedEditError(kind);
    }

    const startSec = Math.max(0, await input.getFirstTimestamp(tracks));
    const endSec = await computePlaybackEndSec(paths.inputPath, tracks, kind);
    const durationSec = endSec - startSec;
    const durationViolation = findDurationViolation(kind, durationSec);
    if (durationViolation) throw new HttpError('too_large', durationViolation);
    if (durationSec <= 0) throw createCorruptFileError(kind);

    const extension = selectExtension(inputFormat, selection);
    const format = OUTPUT_FORMAT_BY_EXTENSION[extension];
    return {
      extension,
      ...(await measureUprightSize(videoTrack)),
      sizeBytes: await copyTracks({ input, tracks, endSec }, format, paths.outputPath),
      durationSec: Math.max(1, Math.round(durationSec)),
    };
  } finally {
    input.dispose();
  }
}
