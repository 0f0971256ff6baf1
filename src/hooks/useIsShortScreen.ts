import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 700;

/** Whether layouts need their compact form to keep the main action in view. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
