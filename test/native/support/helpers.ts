import { jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
  persist: () => undefined,
};
const laidOutViews = new WeakSet();

/** Runs the timers that are due within `durationMs`, and all promise callbacks. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** The test renderer has no layout engine: this reports one layout to each view that listens. */
export async function emitLayoutEvents() {
  for (;;) {
    await advanceTime(50);
    const views = screen.UNSAFE_root.findAll(
      (view) => typeof view.type === 'string' && view.props.onLayout && !laidOutViews.has(view),
    );
    if (views.length === 0) return;
    act(() => {
      for (const view of views) {
        laidOutViews.add(view);
        view.props.onLayout(LAYOUT_EVENT);
      }
    });
  }
}

export function listNativeViews(typePattern: RegExp) {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && typePattern.test(type),
  );
}

export function writeCacheFile(name: string, sizeBytes: number): File {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(sizeBytes));
  return file;
}

export function getLastResult(mockFunction) {
  return mockFunction.mock.results.at(-1).value;
}
