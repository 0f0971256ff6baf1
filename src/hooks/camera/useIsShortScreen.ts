import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 700;

/** Whether camera mode needs its compact layout to keep the middle of the image clear. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
