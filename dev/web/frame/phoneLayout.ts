import type { EdgeInsets, Rect } from 'react-native-safe-area-context';

const MIN_FRAMED_WINDOW_WIDTH = 860;
const SCREEN_SIZE = { width: 390, height: 844 };
const MAX_PANEL_WIDTH = 720;
const PANEL_GAP = 44;
const PAGE_MARGIN = 22;

export interface PhoneLayout {
  /** False on a narrow window, which the app fills. */
  isFramed: boolean;
  /** In window coordinates. */
  screen: Rect;
  insets: EdgeInsets;
  panel: { x: number; width: number };
}

export function computePhoneLayout(windowWidth: number, windowHeight: number): PhoneLayout {
  if (windowWidth < MIN_FRAMED_WINDOW_WIDTH) {
    return {
      isFramed: false,
      screen: { x: 0, y: 0, width: windowWidth, height: windowHeight },
      insets: { top: 44, right: 0, bottom: 20, left: 0 },
      panel: { x: 0, width: windowWidth },
    };
  }

  const { width } = SCREEN_SIZE;
  const height = Math.min(SCREEN_SIZE.height, windowHeight - 2 * PAGE_MARGIN);
  const panelWidth = Math.min(MAX_PANEL_WIDTH, windowWidth - width - PANEL_GAP - 2 * PAGE_MARGIN);
  const x = Math.round((windowWidth - width - PANEL_GAP - panelWidth) / 2);
  return {
    isFramed: true,
    screen: { x, y: Math.round((windowHeight - height) / 2), width, height },
    insets: { top: 50, right: 0, bottom: 24, left: 0 },
    panel: { x: x + width + PANEL_GAP, width: panelWidth },
  };
}
