import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/common';
import { spacing } from '@/constants/theme';

interface ScrollingTextProps {
  text: string;
  isCompact?: boolean;
  onContentSizeChange?: (width: number, height: number) => void;
  testID: string;
}

export function ScrollingText({ text, isCompact, ...scrollViewProps }: ScrollingTextProps) {
  return (
    <ScrollView nestedScrollEnabled persistentScrollbar indicatorStyle="white" {...scrollViewProps}>
      <AppText style={isCompact ? styles.compact : styles.regular}>{text}</AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  compact: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm + spacing.xs },
  regular: { padding: spacing.md + spacing.xs, fontSize: 18, lineHeight: 27 },
});
