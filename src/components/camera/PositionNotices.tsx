import { isLowAccuracy } from '@thenabouts/domain';
import { StyleSheet, View } from 'react-native';

import { NoticePill } from '@/components/common';
import { LOW_ACCURACY_MESSAGE } from '@/constants/messages';
import { spacing } from '@/constants/theme';
import { useLocationState } from '@/hooks/useAppStores';

export function PositionNotices({ isOnSpot }: { isOnSpot: boolean }) {
  const hasLowAccuracy = useLocationState(
    ({ fix }) => fix !== null && isLowAccuracy(fix.accuracyM),
  );
  return (
    <View style={styles.row}>
      {isOnSpot && <NoticePill message="You're here" tone="info" icon="location" />}
      {hasLowAccuracy && <NoticePill message={LOW_ACCURACY_MESSAGE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
});
