import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceTime } from './support/helpers';
import { launchApp, MEMORY, pressElement, settleScreen } from './support/launchApp';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function pressBackButton() {
  act(() => void addBackListener.mock.calls.findLast(([, listener]) => listener()));
  await settleScreen();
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
