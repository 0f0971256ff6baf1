import { jest } from '@jest/globals';
import { EventEmitter } from 'expo';
import { useEffect, useState } from 'react';

/** Like a native shared object, it throws when a method is called after `release`. */
function createSharedObject(properties, methodNames) {
  const sharedObject = Object.assign(new EventEmitter(), properties, { isReleased: false });
  sharedObject.release = () => (sharedObject.isReleased = true);
  for (const name of methodNames) {
    sharedObject[name] = jest.fn(() => {
      if (sharedObject.isReleased) throw new Error(`${name}() was called after release().`);
      return Promise.resolve();
    });
  }
  return sharedObject;
}

function createPlayer() {
  return createSharedObject({ playing: false, isBuffering: false, currentTime: 0, duration: 0 }, [
    'play',
    'pause',
    'seekTo',
    'remove',
    'setActiveForLockScreen',
    'clearLockScreenControls',
  ]);
}

function usePlayer() {
  const [player] = useState(createPlayer);
  useEffect(() => () => void player.release(), [player]);
  return player;
}

export function createRecorder() {
  return createSharedObject(
    { uri: 'file:///mock/cache/recording.m4a', getStatus: jest.fn(() => ({ durationMillis: 0 })) },
    ['prepareToRecordAsync', 'record', 'stop'],
  );
}

export const expoAudioMock = {
  ...jest.requireActual('expo-audio/src/RecordingConstants'),
  AudioModule: { AudioRecorder: jest.fn(createRecorder) },
  createAudioPlayer: jest.fn(createPlayer),
  useAudioPlayer: jest.fn(usePlayer),
  useAudioPlayerStatus: (player) => player,
  setAudioModeAsync: jest.fn(() => Promise.resolve()),
  requestRecordingPermissionsAsync: jest.fn(() => Promise.resolve({ granted: true })),
};

export const expoVideoMock = { useVideoPlayer: jest.fn(usePlayer), VideoView: 'VideoView' };
