import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, BlurPanel, Icon, Touchable } from '@/components/common';
import { sizes, space, textVariants } from '@/constants/theme';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

import { ScrollingText } from './ScrollingText';

/** The share of the panel's body that the lines of a collapsed story may take. */
const COLLAPSED_TEXT_FRACTION = 0.14;
/** An expanded story that leaves less height than this for the media covers them instead. */
const MIN_MEDIA_HEIGHT = 310;
const CARD_PADDING = space.sm + space.xs;

/** The story under `children`. A long one shows whole lines, scrolls, and can be expanded. */
export function StoryCard({ story, children }: PropsWithChildren<{ story: string }>) {
  const [size, handleLayout] = useMeasuredSize();
  const [lineSize, handleLineLayout] = useMeasuredSize();
  const [textHeight, setTextHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);

  const height = size?.height ?? 0;
  const lineHeight = lineSize?.height ?? textVariants.body.lineHeight;
  const lineCount = Math.max(1, Math.floor((height * COLLAPSED_TEXT_FRACTION) / lineHeight));
  // The toggle takes a line itself, so it never stands in for a single one.
  const hasToggle = Math.round(textHeight / lineHeight) > lineCount + 1;
  const collapsedTextHeight = (hasToggle ? lineCount : lineCount + 1) * lineHeight;
  const isCovering = hasToggle && isExpanded && height - textHeight < MIN_MEDIA_HEIGHT;

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <View
        aria-hidden={isCovering}
        collapsable={false}
        style={[styles.media, isCovering && styles.invisible]}
      >
        {children}
      </View>
      {isCovering && <View style={{ height: collapsedTextHeight + sizes.touchTarget }} />}
      <BlurPanel style={[styles.card, isCovering && styles.covering]}>
        {/* Measures a line, since the system's font scale is not linear. */}
        <View aria-hidden style={[styles.lineSample, styles.invisible]} onLayout={handleLineLayout}>
          <AppText>{'\u00A0'}</AppText>
        </View>
        <ScrollingText
          text={story}
          isCompact
          style={!isExpanded && { maxHeight: collapsedTextHeight }}
          onContentSizeChange={(_, contentHeight) => setTextHeight(contentHeight)}
          testID="content-story"
        />
        {hasToggle && (
          <Touchable
            aria-label={isExpanded ? 'Show less of the story' : 'Read more of the story'}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          >
            <AppText variant="detailStrong" color="accentText">
              {isExpanded ? 'Show less' : 'Read more'}
            </AppText>
            <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={16} color="accentText" />
          </Touchable>
        )}
      </BlurPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: space.sm },
  media: { flex: 1 },
  invisible: { opacity: 0, pointerEvents: 'none' },
  lineSample: { position: 'absolute', start: 0, end: 0 },
  card: { paddingVertical: CARD_PADDING },
  covering: { position: 'absolute', start: 0, end: 0, bottom: 0, maxHeight: '100%' },
  // The touch target overlaps the card's padding and the bottom of the last line.
  toggle: {
    minHeight: sizes.touchTarget,
    marginTop: -space.xs,
    marginBottom: -CARD_PADDING,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
