import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText, BlurPanel, RoundButton } from '@/components/common';
import { space } from '@/constants/theme';
import type { PanelContent } from '@/models/content';
import { joinDetails } from '@/utils/format';

/** A longer title is set one size smaller, and gains width from stacking the buttons. */
const LONG_TITLE_LENGTH = 36;

interface PanelHeaderProps {
  content: PanelContent;
  /** Truncates long text until it is tapped, which leaves more height to the media. */
  isCollapsible?: boolean;
  onReport?: () => void;
  onClose?: () => void;
}

export function PanelHeader({ content, isCollapsible, onReport, onClose }: PanelHeaderProps) {
  const { title, eraYear, placeLabel, authorName } = content;
  const [isExpanded, setIsExpanded] = useState(false);
  const limitLines = (count: number) => (isCollapsible && !isExpanded ? count : undefined);
  const isTitleLong = title.length > LONG_TITLE_LENGTH;
  const eraAndPlace = joinDetails(eraYear, placeLabel);

  return (
    <BlurPanel style={styles.header}>
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        indicatorStyle="white"
        contentContainerStyle={styles.content}
      >
        {/* A screen reader speaks truncated text in full, so it needs no button. */}
        <Pressable
          accessible={false}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.text}
        >
          {eraAndPlace ? (
            <AppText variant="captionStrong" color="accentText" numberOfLines={limitLines(1)}>
              {eraAndPlace}
            </AppText>
          ) : null}
          <AppText
            role="heading"
            variant={isTitleLong ? 'bodyStrong' : 'subheading'}
            numberOfLines={limitLines(2)}
          >
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={limitLines(1)}>
            {`Shared by ${authorName}`}
          </AppText>
        </Pressable>
      </ScrollView>
      <View style={isTitleLong ? styles.buttonColumn : styles.buttonRow}>
        {onClose && (
          <RoundButton
            icon="close"
            label="Close memory"
            onPress={onClose}
            testID="content-panel-close"
          />
        )}
        {onReport && (
          <RoundButton
            icon="flag-outline"
            iconColor="textSecondary"
            label="Report this memory"
            onPress={onReport}
            style={styles.report}
          />
        )}
      </View>
    </BlurPanel>
  );
}

const styles = StyleSheet.create({
  header: { maxHeight: '45%', flexDirection: 'row', paddingEnd: space.sm + space.xs },
  content: { flexGrow: 1, justifyContent: 'center' },
  text: { paddingVertical: space.sm + 2, paddingStart: space.md, paddingEnd: space.xs },
  buttonRow: { flexDirection: 'row-reverse', alignItems: 'center' },
  buttonColumn: { paddingTop: space.sm },
  report: { backgroundColor: 'transparent' },
});
