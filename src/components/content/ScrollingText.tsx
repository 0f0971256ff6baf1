import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { AppText } from '@/components/common';
import { space } from '@/constants/theme';

interface ScrollingTextProps extends Pick<ScrollViewProps, 'style' | 'onContentSizeChange'> {
  text: string;
  isCompact?: boolean;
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
  compact: { paddingHorizontal: space.md },
  regular: { padding: space.md + space.xs, fontSize: 18, lineHeight: 27 },
});
