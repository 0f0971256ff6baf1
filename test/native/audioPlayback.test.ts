import { expect, jest, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';

import { useAudioPlayback } from '@/hooks/content/useAudioPlayback';

const METADATA = { title: 'The bells', artist: 'Ada' };

function renderPlayback() {
  const onError = jest.fn();
  const hook = renderHook(() => useAudioPlayback('file:///bells.m4a', METADATA, onError));
  return { playback: hook.result.current, player: useAudioPlayer.mock.results[0].value, onError };
}

test('playing sets the background audio mode and the lock screen first', async () => {
  const { playback, player } = renderPlayback();
  await act(async () => playback.play());

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    }),
  );
  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(true, METADATA, expect.anything());
  const [modeOrder, lockScreenOrder, playOrder] = [
    setAudioModeAsync,
    player.setActiveForLockScreen,
    player.play,
  ].map(({ mock }) => mock.invocationCallOrder[0]);
  expect(modeOrder).toBeLessThan(lockScreenOrder);
  expect(lockScreenOrder).toBeLessThan(playOrder);
});

test('a seek is exact', () => {
  const { playback, player } = renderPlayback();
  playback.seekTo(12.5);
  expect(player.seekTo).toHaveBeenCalledWith(12.5, 0, 0);
});

test('an error is reported although the next status update clears it', () => {
  const { player, onError } = renderPlayback();
  act(() => {
    player.emit('playbackStatusUpdate', { error: 'Source error' });
    player.emit('playbackStatusUpdate', { error: null });
  });
  expect(onError).toHaveBeenCalledTimes(1);
});
