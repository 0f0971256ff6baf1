import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP3,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WAVE,
} from 'mediabunny';
import sharp from 'sharp';

import { readMediaFixture } from './mediaFiles';

export function openMediaInput(bytes) {
  return new Input({ source: new BufferSource(bytes), formats: [MP4, QTFF, MP3, WAVE] });
}

export function createImage(width, height, background = '#c08040', channels = 3) {
  return sharp({ create: { width, height, channels, background } });
}

/** An H.264 filler NAL unit with its length prefix. Decoders skip it. */
function createFillerUnit(sizeBytes) {
  const unit = Buffer.alloc(sizeBytes, 0xff);
  unit.writeUInt32BE(sizeBytes - 4);
  unit[4] = 12;
  unit[sizeBytes - 1] = 0x80;
  return unit;
}

/** An M4A or MP4 that repeats one packet of a fixture. A video is padded to about `sizeBytes`. */
export async function generateRecording(
  kind,
  { durationSec, sizeBytes, frameRateHz = 10, ...trackMetadata },
) {
  const isVideo = kind === 'video';
  const [track] = await openMediaInput(
    readMediaFixture(isVideo ? 'clip.mp4' : 'tone.m4a'),
  ).getTracks();
  const packet = await new EncodedPacketSink(track).getKeyPacket(1);
  const packetDurationSec = isVideo ? 1 / frameRateHz : packet.duration;
  const packetCount = Math.round(durationSec / packetDurationSec);
  const data = sizeBytes
    ? Buffer.concat([
        packet.data,
        createFillerUnit(Math.floor(sizeBytes / packetCount) - packet.data.length),
      ])
    : packet.data;

  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new BufferTarget(),
  });
  const source = isVideo
    ? new EncodedVideoPacketSource('avc')
    : new EncodedAudioPacketSource('aac');
  output[isVideo ? 'addVideoTrack' : 'addAudioTrack'](source, trackMetadata);
  await output.start();
  const decoderConfig = await track.getDecoderConfig();
  for (let index = 0; index < packetCount; index++) {
    await source.add(new EncodedPacket(data, 'key', index * packetDurationSec, packetDurationSec), {
      decoderConfig,
    });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

/** Gives a generated video an edit list. An entry with a null `startSec` plays nothing. */
export function addEditList(file, entries) {
  const readTimescale = (boxType) => file.readUInt32BE(file.lastIndexOf(boxType) + 16);
  const box = Buffer.alloc(24 + entries.length * 12);
  for (const [offset, boxType] of [
    [0, 'edts'],
    [8, 'elst'],
  ]) {
    box.writeUInt32BE(box.length - offset, offset);
    box.write(boxType, offset + 4);
  }
  box.writeUInt32BE(entries.length, 20);
  for (const [index, [startSec, durationSec, playbackRate = 1]] of entries.entries()) {
    const entry = box.subarray(24 + index * 12);
    entry.writeUInt32BE(durationSec * readTimescale('mvhd'), 0);
    entry.writeInt32BE(startSec === null ? -1 : startSec * readTimescale('mdhd'), 4);
    entry.writeInt32BE(playbackRate * 0x10000, 8);
  }
  // The index follows the packets, so enlarging it moves none of them.
  const offset = file.lastIndexOf('mdia') - 4;
  const result = Buffer.concat([file.subarray(0, offset), box, file.subarray(offset)]);
  for (const boxType of ['moov', 'trak']) {
    const sizeOffset = result.lastIndexOf(boxType) - 4;
    result.writeUInt32BE(result.readUInt32BE(sizeOffset) + box.length, sizeOffset);
  }
  return result;
}
