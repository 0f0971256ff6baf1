// Additive synthesis of the sample recordings. The tunes were written for this project.
import { createRandom } from './renderer/noise';

export const SAMPLE_RATE_HZ = 32_000;

type Overtone = readonly [frequencyRatio: number, amplitude: number, decaySec: number];
interface Note {
  midiPitch: number;
  startSec: number;
  gain: number;
}

const MUSIC_BOX_TINE: Overtone[] = [
  [1, 1, 0.8],
  [1.003, 0.25, 1.1],
  [2, 0.1, 0.4],
  [6.27, 0.14, 0.07],
];
/** Hum, prime, minor third, fifth, nominal and upper partials of a church bell. */
const BELL: Overtone[] = [
  [0.5, 0.45, 2.4],
  [1, 0.6, 1.5],
  [1.19, 0.5, 1.1],
  [1.5, 0.18, 0.7],
  [2, 1, 0.8],
  [2.006, 0.3, 0.9],
  [3.01, 0.4, 0.35],
  [4.17, 0.25, 0.18],
  [5.43, 0.16, 0.08],
];

function addReverb(samples: Float32Array, wetGain: number): Float32Array {
  const output = samples.slice();
  for (const delaySec of [0.067, 0.089, 0.113, 0.149]) {
    const delay = Math.round(delaySec * SAMPLE_RATE_HZ);
    const echo = new Float32Array(samples.length);
    for (let index = delay; index < samples.length; index++) {
      const value = 0.6 * ((samples[index - delay] ?? 0) + (echo[index - delay] ?? 0));
      echo[index] = value;
      output[index] = (output[index] ?? 0) + wetGain * value;
    }
  }
  return output;
}

function synthesizeNotes(notes: Note[], overtones: Overtone[], wetGain: number): Float32Array {
  const durationSec = Math.max(...notes.map((note) => note.startSec)) + 3;
  const dry = new Float32Array(Math.round(durationSec * SAMPLE_RATE_HZ));
  for (const { midiPitch, startSec, gain } of notes) {
    const startIndex = Math.round(startSec * SAMPLE_RATE_HZ);
    for (const [frequencyRatio, amplitude, decaySec] of overtones) {
      const frequencyHz = 440 * 2 ** ((midiPitch - 69) / 12) * frequencyRatio;
      const endIndex = Math.min(dry.length, startIndex + 7 * decaySec * SAMPLE_RATE_HZ);
      for (let index = startIndex; index < endIndex; index++) {
        const timeSec = (index - startIndex) / SAMPLE_RATE_HZ;
        const envelope =
          gain * amplitude * Math.min(1, timeSec / 0.002) * Math.exp(-timeSec / decaySec);
        dry[index] = (dry[index] ?? 0) + envelope * Math.sin(2 * Math.PI * frequencyHz * timeSec);
      }
    }
  }
  const wet = addReverb(dry, wetGain);
  const peak = wet.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return wet.map(
    (sample, index) => (0.7 * sample * Math.min(1, (wet.length - index) / SAMPLE_RATE_HZ)) / peak,
  );
}

/** Eight bars in G major. */
export function synthesizeWaltz(): Float32Array {
  const beatSec = 0.46;
  const melody = [
    [74, 79, 83],
    [86, 0, 83],
    [84, 88, 84],
    [83, 0, 79],
    [81, 84, 88],
    [86, 83, 79],
    [81, 83, 78],
    [79],
  ].flat();
  const tonic = [55, 67, 71];
  const bass = [
    tonic,
    tonic,
    [60, 67, 72],
    tonic,
    [57, 64, 72],
    [62, 67, 71],
    [62, 69, 72],
    tonic,
  ].flat();
  const listNotes = (pitches: number[], gain: number) =>
    pitches.flatMap((midiPitch, beat) => {
      const slowdownSec = 0.012 * Math.max(0, beat - 17) ** 2;
      return midiPitch > 0 ? { midiPitch, startSec: 0.2 + beat * beatSec + slowdownSec, gain } : [];
    });
  return synthesizeNotes([...listNotes(melody, 1), ...listNotes(bass, 0.45)], MUSIC_BOX_TINE, 0.12);
}

/** Six bells ring rounds, three changes, and rounds again. */
export function synthesizeBells(): Float32Array {
  const pitches = [72, 70, 68, 67, 65, 63];
  const random = createRandom(6);
  const notes = Array.from('012345012345 103254130524 315042012345').flatMap((bell, beat) => {
    const midiPitch = pitches[Number.parseInt(bell)];
    return midiPitch
      ? { midiPitch, startSec: 0.2 + beat * 0.31 + random() * 0.025, gain: 0.8 + random() * 0.2 }
      : [];
  });
  return synthesizeNotes(notes, BELL, 0.25);
}

/** The hum of a projector, with a click for each frame. */
export function synthesizeProjector(durationSec: number, frameRateHz: number): Float32Array {
  const random = createRandom(8);
  return Float32Array.from({ length: durationSec * SAMPLE_RATE_HZ }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const click = Math.exp(-9 * ((timeSec * frameRateHz) % 1));
    return (random() - 0.5) * (0.01 + 0.1 * click) + 0.015 * Math.sin(2 * Math.PI * 100 * timeSec);
  });
}
