import { eraYearSchema, normalizeText } from '@thenabouts/domain';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppModal, AppText, HudScope } from '@/components/common';
import { ContentPanel } from '@/components/content/ContentPanel';
import { OVERLAY_MAX_FONT_SCALE, space, themes } from '@/constants/theme';
import { useDraftMedia } from '@/hooks/editor/useDraftMedia';
import type { PanelContent } from '@/models/content';
import type { Draft } from '@/models/draft';
import { getDisplayTitle } from '@/services/drafts/ownMemoryList';

interface PreviewModalProps {
  draft: Draft;
  authorName: string;
  isVisible: boolean;
  onClose: () => void;
}

/** The draft as it is on the phone, in the panel that visitors get. */
export function PreviewModal({ draft, authorName, isVisible, onClose }: PreviewModalProps) {
  const insets = useSafeAreaInsets();
  const media = useDraftMedia(draft);
  const { body, year, spot } = draft.fields;
  const content: PanelContent = {
    id: draft.id,
    title: getDisplayTitle(draft),
    body: normalizeText(body),
    eraYear: eraYearSchema.safeParse(year).data ?? null,
    placeLabel: spot?.placeLabel ?? null,
    authorName,
    media: media.filter(({ textContent }) => textContent?.trim() !== ''),
  };

  return (
    <AppModal isVisible={isVisible} label="Preview" onClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.backdrop}>
        <View style={[styles.content, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <HudScope>
            <AppText
              variant="detailStrong"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
            >
              What visitors will see
            </AppText>
          </HudScope>
          <ContentPanel content={content} onClose={onClose} />
        </View>
      </GestureHandlerRootView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: themes.hud.colors.background },
  content: { flex: 1, gap: space.sm, padding: space.sm },
});
