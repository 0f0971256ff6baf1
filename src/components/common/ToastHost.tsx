import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, space, themes } from '@/constants/theme';
import type { ToastTone } from '@/hooks/useFlashToast';

import { HudScope } from './HudScope';
import { NoticePill } from './NoticeBar';

const TOAST_DURATION_MS = 3500;

function Toast({ message }: MessageComponentProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.toast, { paddingTop: insets.top + space.sm }]}>
      <HudScope>
        <NoticePill
          testID="toast"
          message={message.message}
          tone={message.type as ToastTone}
          style={styles.pill}
        />
      </HudScope>
    </View>
  );
}

/** Draws the messages of `useFlashToast`. Touches pass through to the controls under a toast. */
export function ToastHost() {
  return (
    <View style={styles.host}>
      <FlashMessage position="top" duration={TOAST_DURATION_MS} MessageComponent={Toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  // Opaque and as large as a title bar, so that the heading under it does not show around its text.
  pill: {
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget + space.md,
    borderWidth: 0,
    backgroundColor: themes.hud.colors.neutral,
  },
  toast: { paddingHorizontal: space.sm },
});
