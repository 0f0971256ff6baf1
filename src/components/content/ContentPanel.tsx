import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HudScope } from '@/components/common';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { radii, space, themes } from '@/constants/theme';
import type { PanelContent } from '@/models/content';

import { ItemCarousel } from './ItemCarousel';
import { PanelHeader } from './PanelHeader';
import { StoryCard } from './StoryCard';
import { TextPage } from './TextPage';

interface ContentPanelProps {
  content: PanelContent;
  /** Shows the close button. Unmounting the panel stops playback. */
  onClose?: () => void;
  /** Leaves the background clear, and adds the then-and-now slider and the report button. */
  isOverCamera?: boolean;
  /** Hides the panel and pauses playback. The page and the playback position are kept. */
  isHidden?: boolean;
}

function PanelBody({ content, isOverCamera = false, isHidden = false }: ContentPanelProps) {
  const { body, media } = content;
  if (media.length === 0) return body ? <TextPage text={body} testID="content-story" /> : null;
  const carousel = (
    <ItemCarousel
      key={media.map(({ id }) => id).join()}
      content={content}
      isOverCamera={isOverCamera}
      isHidden={isHidden}
    />
  );
  return body ? <StoryCard story={body}>{carousel}</StoryCard> : carousel;
}

/** A memory as visitors see it. It fills its parent. */
export function ContentPanel(props: ContentPanelProps) {
  const { content, onClose, isOverCamera, isHidden } = props;
  const [isReporting, setIsReporting] = useState(false);
  return (
    <HudScope>
      <View
        testID={isHidden ? undefined : 'content-panel'}
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.panel, !isOverCamera && styles.backdrop, isHidden && styles.hidden]}
      >
        <PanelHeader
          content={content}
          isCollapsible={isOverCamera}
          onReport={isOverCamera ? () => setIsReporting(true) : undefined}
          onClose={onClose}
        />
        <PanelBody {...props} />
      </View>
      {isOverCamera && (
        <ReportSheet
          memoryId={content.id}
          isVisible={isReporting}
          onClose={() => setIsReporting(false)}
        />
      )}
    </HudScope>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: space.sm },
  backdrop: {
    padding: space.sm,
    borderRadius: radii.sheet,
    backgroundColor: themes.hud.colors.surface,
  },
  // Unlike `display: 'none'`, this keeps the layout and the native views.
  hidden: { opacity: 0, transform: [{ scale: 0 }], pointerEvents: 'none' },
});
