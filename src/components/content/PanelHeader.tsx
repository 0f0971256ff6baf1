import { ScrollView, StyleSheet } from 'react-native';

import { AppText, BlurPanel, RoundButton } from '@/components/common';
import { spacing } from '@/constants/theme';
import type { PanelContent } from '@/models/content';
import { joinDetails } from '@/utils/format';

/** A longer title is set one size smaller, which leaves more height to the media. */
const LONG_TITLE_LENGTH = 40;

interface PanelHeaderProps {
  content: PanelContent;
  onReport?: () => void;
  onClose?: () => void;
}

/** Nothing is truncated, so a moderator reads all that a visitor can: long text scrolls. */
export function PanelHeader({ content, onReport, onClose }: PanelHeaderProps) {
  const { title, eraYear, placeLabel, authorName } = content;
  const eraAndPlace = joinDetails(eraYear, placeLabel);
  return (
    <BlurPanel style={styles.header}>
      <ScrollView nestedScrollEnabled contentContainerStyle={styles.text}>
        {eraAndPlace ? (
          <AppText variant="captionStrong" color="accentText">
            {eraAndPlace}
          </AppText>
        ) : null}
        <AppText
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'bodyStrong' : 'subheading'}
        >
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {`Shared by ${authorName}`}
        </AppText>
      </ScrollView>
      {onReport && (
        <RoundButton
          icon="flag-outline"
          iconColor="textSecondary"
          label="Report this memory"
          onPress={onReport}
          style={[styles.button, styles.report]}
        />
      )}
      {onClose && (
        <RoundButton
          icon="close"
          label="Close memory"
          onPress={onClose}
          testID="content-panel-close"
          style={styles.button}
        />
      )}
    </BlurPanel>
  );
}

const styles = StyleSheet.create({
  header: { maxHeight: '30%', flexDirection: 'row', paddingEnd: spacing.sm + spacing.xs },
  text: { paddingVertical: spacing.sm + 2, paddingStart: spacing.md },
  button: { marginTop: spacing.md },
  report: { backgroundColor: 'transparent' },
});
