import type { AudioRecorder } from '@/models/media';

import { encodeWav } from '../../encodeWav';
import { requirePermission } from '../simulator/permissions';
import { cacheFile } from './fileCache';

/** Ten minutes of 16-bit mono at this rate take 9.2 MB, which is within the size limit. */
const SAMPLE_RATE_HZ = 8000;
const NOTE_FREQUENCIES_HZ = [330, 415, 370, 247];
const NOTE_DURATION_S = 0.6;

function synthesizeChime(durationSec: number): Float32Array {
  return new Float32Array(Math.ceil(durationSec * SAMPLE_RATE_HZ)).map((_, sampleIndex) => {
    const timeS = sampleIndex / SAMPLE_RATE_HZ;
    const noteIndex = Math.floor(timeS / NOTE_DURATION_S) % NOTE_FREQUENCIES_HZ.length;
    const noteTimeS = timeS % NOTE_DURATION_S;
    const phaseRad = 2 * Math.PI * (NOTE_FREQUENCIES_HZ[noteIndex] ?? 0) * noteTimeS;
    return 0.3 * Math.exp(-8 * noteTimeS) * Math.sin(phaseRad);
  });
}

/** Needs no microphone: a recording is a WAV file with a chime, as long as the recording ran. */
export const audioRecorder: AudioRecorder = {
  startRecording: async (maxDurationSec) => {
    await requirePermission('microphone');
    const startTimeMs = Date.now();
    const getDurationSec = () => Math.min(maxDurationSec, (Date.now() - startTimeMs) / 1000);

    return {
      getDurationSec,
      finishRecording: () => {
        const durationSec = getDurationSec();
        const wav = encodeWav(synthesizeChime(durationSec), SAMPLE_RATE_HZ);
        const blob = new Blob([wav], { type: 'audio/wav' });
        return Promise.resolve(cacheFile(blob, 'audio', durationSec));
      },
      discardRecording: () => Promise.resolve(),
    };
  },
};
