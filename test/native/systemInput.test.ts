// The back button, the keyboard, links and VoiceOver, none of which the web build has.
import BottomSheet from '@gorhom/bottom-sheet';
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildSignInDeepLink } from '@thenabouts/domain';
import { AccessibilityInfo, BackHandler, Keyboard, Linking, Platform } from 'react-native';
import { configureReanimatedLogger } from 'react-native-reanimated';

import { SHEET_SNAP_FRACTIONS, space } from '@/constants/theme';
import { createNetworkError } from '@/services/api/apiError';

import { advanceTime } from './support/helpers';
import {
  launchApp,
  MEMORY,
  MODERATOR,
  pressButton,
  pressElement,
  settleScreen,
} from './support/launchApp';

const SNAP_INDEX = { low: 0, high: 2 };

// The bottom sheet writes a shared value while it renders with a changed `index`.
configureReanimatedLogger({ strict: false });

const backListeners = new Set();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

const getSheetProps = () => screen.UNSAFE_getAllByType(BottomSheet.type)[0].props;
const getSearchField = () => screen.getByLabelText('Search places');

/** Returns false if no listener handles the press, in which case Android closes the app. */
async function pressBackButton() {
  const isHandled = await act(async () =>
    [...backListeners].reverse().some((listener) => listener()),
  );
  await settleScreen();
  return isHandled;
}

test('the system back button closes the content panel, then camera mode', async () => {
  await launchApp();
  await pressElement(screen.getByLabelText(MEMORY.title));
  await pressElement(screen.getByTestId('footer-action'));
  await advanceTime(5000);
  await pressElement(screen.getByRole('button', { name: 'Show memory' }));
  expect(screen.getByTestId('content-panel')).toBeOnTheScreen();

  await pressBackButton();
  expect(screen.queryByTestId('content-panel')).toBeNull();
  expect(screen.getByTestId('camera-screen')).toBeOnTheScreen();

  await pressBackButton();
  expect(screen.queryByTestId('camera-screen')).toBeNull();
});

if (Platform.OS === 'android') {
  test('the back button ends the route, closes the footer, and only then the app', async () => {
    const distantMemory = { ...MEMORY, lat: MEMORY.lat + 0.003, mediaKinds: [], distanceM: 390 };
    await launchApp({ replies: { 'GET /memories/nearby': [distantMemory] } });
    await pressElement(screen.getByLabelText(MEMORY.title));
    await pressButton('Walk there');
    await pressElement(screen.getByTestId('tab-Account'));

    await pressBackButton();
    expect(screen.getByTestId('route-banner')).toBeOnTheScreen();
    await pressBackButton();
    expect(screen.queryByTestId('route-banner')).toBeNull();
    expect(screen.getByTestId('memory-footer')).toBeOnTheScreen();
    await pressBackButton();
    expect(screen.queryByTestId('memory-footer')).toBeNull();
    expect(await pressBackButton()).toBe(false);
  });

  test('the back button closes the search, and lowers a raised list', async () => {
    await launchApp();
    fireEvent.changeText(getSearchField(), 'Mill');
    expect(await pressBackButton()).toBe(true);
    expect(getSearchField()).toHaveDisplayValue('');

    act(() => getSheetProps().onChange(SNAP_INDEX.high, 60));
    expect(await pressBackButton()).toBe(true);
    expect(getSheetProps().index).toBe(SNAP_INDEX.low);
    expect(await pressBackButton()).toBe(false);
  });
}

test('an emptied search field stays above the keyboard until the sheet is lowered', async () => {
  await launchApp();
  fireEvent(getSearchField(), 'focus');
  fireEvent.changeText(getSearchField(), 'Mill');
  await pressButton('Clear search');
  expect(getSheetProps().index).toBe(SNAP_INDEX.high);

  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  act(() => getSheetProps().onChange(SNAP_INDEX.low, 450));
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(getSheetProps().index).toBe(SNAP_INDEX.low);
});

test('the map attribution stays above a sheet that rises for a message', async () => {
  await launchApp({ replies: { 'GET /memories/nearby': [] } });
  expect(screen.getByTestId('map-attribution')).toHaveStyle({
    bottom: Math.round(600 * SHEET_SNAP_FRACTIONS[1]) + space.sm,
  });
});

test('a dialog is hidden while the sign-in screen covers its screen', async () => {
  await launchApp({ profile: MODERATOR });
  await pressElement(screen.getByTestId('tab-Account'));
  await pressButton('Delete account');
  const url = buildSignInDeepLink('ABCDEFGHJKMN');
  act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
  await settleScreen();
  expect(screen.queryByTestId('confirm-dialog', { includeHiddenElements: true })).toBeNull();

  await pressButton('Close');
  expect(screen.getByTestId('confirm-dialog')).toBeOnTheScreen();
});

test('form errors are announced on iOS only, which has no live regions', async () => {
  await launchApp();
  await pressButton('New memory');
  await pressButton('I already have a code');
  await pressButton('Sign in');
  fireEvent.changeText(screen.getByLabelText('Code'), 'ABCDEFGHJKMN');
  await pressButton('Sign in');
  const { calls } = AccessibilityInfo.announceForAccessibilityWithOptions.mock;
  expect(calls.map(([text]) => text)).toEqual(
    Platform.OS === 'ios'
      ? ['The code has 12 letters and digits.', createNetworkError().message]
      : [],
  );
});
