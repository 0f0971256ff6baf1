import { BufferSource, Input, MP3 } from 'mediabunny';

import { readBytes, withOpenFile } from '../fileAccess';

const TAIL_SIZE_BYTES = 8192;

async function describeAudioFormat(input: Input): Promise<string> {
  const track = await input.getPrimaryAudioTrack();
  return `${await track?.getNumberOfChannels()} channels at ${await track?.getSampleRate()} Hz`;
}

/**
 * Whether an MP3 ends with another sample rate or channel count than it starts with, as concatenated
 * files can. The demuxer stops at the change without an error, which would lose the rest.
 */
export async function hasMp3FormatChange(input: Input, filePath: string): Promise<boolean> {
  const tailBytes = await withOpenFile(filePath, 'r', async (file) =>
    readBytes(file, Math.max(0, (await file.stat()).size - TAIL_SIZE_BYTES), TAIL_SIZE_BYTES),
  );
  const tail = new Input({ source: new BufferSource(tailBytes), formats: [MP3] });
  if (!(await tail.canRead())) return false;
  return (await describeAudioFormat(tail)) !== (await describeAudioFormat(input));
}
