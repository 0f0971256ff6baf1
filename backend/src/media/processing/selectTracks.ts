import type { FileMediaKind } from '@thenabouts/domain';
import {
  PCM_AUDIO_CODECS,
  type Input,
  type InputAudioTrack,
  type InputVideoTrack,
} from 'mediabunny';

import {
  createCorruptFileError,
  createKindMismatchError,
  createUnsupportedCodecError,
} from './rejections';

const PLAYABLE_VIDEO_CODECS = new Set<string | null>(['avc', 'hevc']);
/** Not every player decodes 64-bit floating-point samples. */
const PCM_CODECS = new Set<string | null>(
  PCM_AUDIO_CODECS.filter((codec) => !codec.startsWith('pcm-f64')),
);
const PLAYABLE_AUDIO_CODECS = new Set(['aac', 'mp3', 'opus', 'flac', ...PCM_CODECS]);
/** Recent iPhones record this spatial track beside an AAC track of the same sound. */
const SPATIAL_AUDIO_CODEC_ID = 'apac';

export interface TrackSelection {
  kind: 'audio' | 'video';
  videoTrack: InputVideoTrack | null;
  audioTracks: InputAudioTrack[];
  hasPcmAudio: boolean;
}

/** Some encoders store cover art and chapter pictures as a video track of still images. */
async function isCoverArt(track: InputVideoTrack): Promise<boolean> {
  const { packetCount, averagePacketRate } = await track.computePacketStats(10);
  return packetCount <= 1 || (averagePacketRate < 1 && (await track.getCodec()) === null);
}

/**
 * Selects the tracks to store. The demuxer lists audio and video tracks only, so timed metadata,
 * which can hold a GPS trace, is never among them.
 */
export async function selectTracks(
  input: Input,
  declaredKind: FileMediaKind,
): Promise<TrackSelection> {
  let videoTrack = await input.getPrimaryVideoTrack();
  if (videoTrack && declaredKind === 'audio' && (await isCoverArt(videoTrack))) videoTrack = null;
  const allAudioTracks = await input.getAudioTracks();
  if (!videoTrack && allAudioTracks.length === 0) throw createCorruptFileError(declaredKind);

  const kind = videoTrack ? 'video' : 'audio';
  if (kind !== declaredKind) throw createKindMismatchError(kind, declaredKind);
  if (videoTrack && !PLAYABLE_VIDEO_CODECS.has(await videoTrack.getCodec())) {
    throw createUnsupportedCodecError('video');
  }

  const audioTracks: InputAudioTrack[] = [];
  for (const track of allAudioTracks) {
    if ((await track.getInternalCodecId()) !== SPATIAL_AUDIO_CODEC_ID) audioTracks.push(track);
  }
  const audioCodecs = await Promise.all(audioTracks.map((track) => track.getCodec()));
  if (allAudioTracks.length > 0 && !audioCodecs.some((codec) => PLAYABLE_AUDIO_CODECS.has(codec))) {
    throw createUnsupportedCodecError('audio');
  }
  const hasPcmAudio = audioCodecs.some((codec) => PCM_CODECS.has(codec));
  return { kind, videoTrack, audioTracks, hasPcmAudio };
}
