import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, space } from '@/constants/theme';
import { defineStyles } from '@/hooks/usePalette';

import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

interface ModalSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Buttons that stay visible under the scrolling content. */
  footer?: ReactNode;
  testID?: string;
}

/** A sheet over the whole screen. It rises with the keyboard and scrolls when it is too tall. */
export function ModalSheet({
  isVisible,
  title,
  onClose,
  footer,
  testID,
  children,
}: ModalSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <AppModal isVisible={isVisible} label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + space.md }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          testID={testID}
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, space.md) }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <RoundButton icon="close" label="Close" onPress={onClose} />
            </View>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.panelBorder,
  },
  content: { padding: space.md, gap: space.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  footer: { paddingHorizontal: space.md, paddingTop: space.sm, gap: space.sm },
}));
