import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlurPanel, RoundButton } from '@/components/common';
import { sizes, spacing } from '@/constants/theme';
import { useMeasuredSize } from '@/hooks/content/useMeasuredSize';

import { ScrollingText } from './ScrollingText';

const COLLAPSED_HEIGHT_FRACTION = 0.23;
const MIN_COLLAPSED_HEIGHT = sizes.touchTarget + spacing.lg;
/** An expanded story that leaves the media less height than this covers them instead. */
const MIN_MEDIA_HEIGHT = 260;

/** The story under `children`. A long one scrolls, and can be expanded. */
export function StoryCard({ story, children }: PropsWithChildren<{ story: string }>) {
  const [size, handleLayout] = useMeasuredSize();
  const [textHeight, setTextHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedHeight = Math.max(
    MIN_COLLAPSED_HEIGHT,
    (size?.height ?? 0) * COLLAPSED_HEIGHT_FRACTION,
  );
  const isCovering = isExpanded && (size?.height ?? 0) - textHeight < MIN_MEDIA_HEIGHT;

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <View
        aria-hidden={isCovering}
        collapsable={false}
        style={[styles.media, isCovering && styles.covered]}
      >
        {children}
      </View>
      {isCovering && <View style={{ height: collapsedHeight }} />}
      <BlurPanel
        style={[
          styles.card,
          !isExpanded && { maxHeight: collapsedHeight },
          isCovering && styles.covering,
        ]}
      >
        <ScrollingText
          text={story}
          isCompact
          onContentSizeChange={(_, height) => setTextHeight(height)}
          testID="content-story"
        />
        {size && (isExpanded || textHeight > collapsedHeight) && (
          <RoundButton
            icon={isExpanded ? 'chevron-down' : 'chevron-up'}
            label={isExpanded ? 'Collapse the story' : 'Expand the story'}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          />
        )}
      </BlurPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm },
  media: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
  card: { flexDirection: 'row' },
  covering: { position: 'absolute', start: 0, end: 0, bottom: 0, maxHeight: '100%' },
  toggle: { alignSelf: 'flex-end', margin: spacing.sm + spacing.xs, marginStart: 0 },
});
