import { StyleSheet, View } from 'react-native';

import { BlurPanel } from '@/components/common';

import { ScrollingText } from './ScrollingText';

/** A text item, or the story of a memory that has no items. */
export function TextPage({ text, testID }: { text: string; testID: string }) {
  return (
    <View style={styles.page}>
      <BlurPanel style={styles.card}>
        <ScrollingText text={text} testID={testID} />
      </BlurPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
  card: { flexShrink: 1 },
});
