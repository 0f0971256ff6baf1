// Drives the production entry point through each screen, for faults that only a phone build has.
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { toRadians } from '@thenabouts/domain';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import { advanceTime, listNativeViews, writeCacheFile } from './support/helpers';
import { sendRequest } from './support/httpStub';
import {
  API_URL,
  launchApp,
  MEMORY,
  MODERATOR,
  pressButton,
  pressElement,
  settleScreen,
} from './support/launchApp';

jest.mock('expo-image-picker');

const HISTORY = [
  { fromStatus: 'draft', toStatus: 'pending', reason: null, createdAt: MEMORY.createdAt },
];

const addMotionListener = jest.spyOn(DeviceMotion, 'addListener');

const pressTestId = (testId) => pressElement(screen.getByTestId(testId));
const countCameraViews = () => listNativeViews(/ExpoCamera/).length;

function buildMemoryReplies(memory) {
  return {
    [`GET /memories/${memory.id}`]: memory,
    [`GET /memories/${memory.id}/history`]: HISTORY,
  };
}

async function openCamera() {
  await pressElement(screen.getByLabelText(MEMORY.title));
  await pressButton('Open camera');
}

async function aimNorth(durationMs) {
  const [emitMotion] = addMotionListener.mock.lastCall;
  const alpha = toRadians(Platform.OS === 'ios' ? -90 : 0);
  for (let timeMs = 0; timeMs < durationMs; timeMs += 100) {
    const rotation = { alpha, beta: toRadians(85), gamma: 0, timestamp: timeMs / 1000 };
    act(() => emitMotion({ rotation }));
    await advanceTime(100);
  }
  await settleScreen();
}

async function expectEveryContentPage() {
  for (const [index, kind] of ['photo', 'audio', 'video', 'text'].entries()) {
    await pressElement(screen.getByLabelText(new RegExp(`^Page ${index + 1} of 4`)));
    await advanceTime(400);
    await settleScreen();
    expect(screen.getByTestId(`content-${kind}`)).toBeOnTheScreen();
  }
}

test('the entry point hides the splash screen and shows the pins from the configured API', async () => {
  await launchApp();
  expect(jest.requireMock('expo-splash-screen').hide).toHaveBeenCalled();
  expect(sendRequest).toHaveBeenCalledWith(
    expect.objectContaining({ baseURL: API_URL, url: '/memories/nearby' }),
  );
  expect(screen.getByTestId('map')).toContainElement(screen.getByLabelText(MEMORY.title));
});

test('raw sensor samples reveal a memory, and leaving stops the camera', async () => {
  await launchApp();
  await openCamera();
  expect(countCameraViews()).toBe(1);
  expect(screen.queryByTestId('content-panel')).toBeNull();

  await aimNorth(1500);
  await expectEveryContentPage();
  await pressTestId('content-panel-close');
  await advanceTime(500);
  await pressButton('Back to map');
  expect(countCameraViews()).toBe(0);
});

test('camera mode without the permission offers the settings', async () => {
  await launchApp({ isCameraGranted: false });
  await openCamera();
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  expect(countCameraViews()).toBe(0);
});

test('the account tab leads to the sign-in screen', async () => {
  await launchApp();
  await pressTestId('tab-Account');
  await pressButton('Sign in');
  await pressButton('I already have a code');
  expect(screen.getByLabelText('Code')).toBeOnTheScreen();
});

test('a moderator opens a submission, plays each item and starts a rejection', async () => {
  const pendingMemory = {
    ...MEMORY,
    status: 'pending',
    lastReviewedSnapshot: { ...MEMORY, title: 'A bakery', media: [] },
  };
  await launchApp({
    profile: MODERATOR,
    replies: {
      'GET /moderation/pending': [pendingMemory],
      'GET /moderation/reported': [],
      ...buildMemoryReplies(pendingMemory),
    },
  });
  await pressTestId('tab-ReviewQueue');
  await pressTestId('queue-row');
  await expectEveryContentPage();
  await pressButton('Reject');
  expect(screen.getByTestId('reason-sheet')).toBeOnTheScreen();
});

test('a contributor adds a video, a recording and a text, and previews the draft', async () => {
  const { uri } = writeCacheFile('clip.mp4', 700);
  writeCacheFile('recording.m4a', 400);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, type: 'video', duration: 9000 }] });
  await launchApp({ profile: MODERATOR, replies: { 'GET /me/memories': [] } });
  await pressTestId('tab-MyMemories');
  await pressButton('Add a memory');
  expect(listNativeViews(/MLRNPointAnnotation/).at(-1).props.draggable).toBe(true);

  expect(screen.getByLabelText('Story')).toHaveProp('scrollEnabled', false);
  fireEvent.changeText(screen.getByLabelText('Title'), 'The fountain in winter');
  await pressButton('Add photo or video from library');
  await pressButton('Record audio');
  await pressButton('Stop and keep');
  await pressButton('Add text');
  expect(screen.getAllByTestId('media-item')).toHaveLength(3);
  await pressButton('Preview');
  expect(screen.getByTestId('content-video')).toBeOnTheScreen();
});

test('a contributor opens a rejected memory, its history and its editor', async () => {
  const rejectedMemory = {
    ...MEMORY,
    status: 'rejected',
    rejectReason: 'Wrong spot',
    body: '',
    placeLabel: null,
    eraYear: null,
  };
  await launchApp({
    profile: MODERATOR,
    replies: { 'GET /me/memories': [rejectedMemory], ...buildMemoryReplies(rejectedMemory) },
  });
  await pressTestId('tab-Account');
  expect(screen.getByDisplayValue(MODERATOR.displayName)).toBeOnTheScreen();
  await pressTestId('tab-MyMemories');
  await pressTestId('own-memory-row');
  expect(screen.getByTestId('history-timeline')).toBeOnTheScreen();
  await pressButton(/^Edit/);
  expect(screen.getAllByTestId('media-item')).toHaveLength(4);
});
