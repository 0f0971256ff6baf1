import type { PropsWithChildren, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OVERLAY_MAX_FONT_SCALE, sizes, space } from '@/constants/theme';
import { FontScaleCapContext } from '@/contexts/AppearanceContext';
import { defineStyles } from '@/hooks/usePalette';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

/** A large title stays in place, so it must not wrap and take the height of the list under it. */
const LARGE_TITLE_MAX_FONT_SCALE = 1.1;

/** The container of every screen but the map and the camera: clear of the status bar and keyboard. */
export function Screen({ testID, children }: PropsWithChildren<{ testID?: string }>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID={testID}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling content, with the standard margins and gaps between groups. */
export function ScreenContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

interface TitleProps {
  title: string;
  trailing?: ReactNode;
}

/** The heading of a tab. */
export function LargeTitle({ title, trailing }: TitleProps) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, styles.largeTitleBar]}>
      <AppText
        role="heading"
        variant="largeTitle"
        maxFontSizeMultiplier={LARGE_TITLE_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

interface ScreenHeaderProps extends TitleProps {
  /** `close` suits a screen that slid up, `back` one that slid in from the side. */
  dismissKind: 'back' | 'close';
  onDismiss: () => void;
}

/** The top bar of a screen that opens over the tabs. */
export function ScreenHeader({ title, dismissKind, onDismiss, trailing }: ScreenHeaderProps) {
  const styles = useStyles();
  const isBack = dismissKind === 'back';
  return (
    <FontScaleCapContext value={OVERLAY_MAX_FONT_SCALE}>
      <View style={styles.bar}>
        <RoundButton
          icon={isBack ? 'chevron-back' : 'close'}
          label={isBack ? 'Back' : 'Close'}
          onPress={onDismiss}
        />
        <AppText
          role="heading"
          variant="subheading"
          isCentered
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.trailing}>{trailing}</View>
      </View>
    </FontScaleCapContext>
  );
}

/** The actions under a screen's content, clear of the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <FontScaleCapContext value={OVERLAY_MAX_FONT_SCALE}>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, space.md) }]}>
        {children}
      </View>
    </FontScaleCapContext>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: space.md, paddingBottom: space.xxl, gap: space.lg },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  largeTitleBar: { minHeight: sizes.touchTarget + space.lg, paddingTop: space.md },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget },
  footer: {
    paddingHorizontal: space.md,
    paddingTop: space.sm + space.xs,
    gap: space.sm,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
}));
