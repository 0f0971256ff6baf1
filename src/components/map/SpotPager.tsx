import type { NearbyMemory } from '@thenabouts/domain';
import { StyleSheet, View } from 'react-native';

import { AppText, RoundButton } from '@/components/common';
import { space } from '@/constants/theme';
import type { PinGroup } from '@/services/map/nearbyMemories';

interface SpotPagerProps {
  group: PinGroup;
  selectedId: string;
  onSelect: (memory: NearbyMemory) => void;
}

/** Steps through the memories that share one pin. */
export function SpotPager({ group, selectedId, onSelect }: SpotPagerProps) {
  const index = group.findIndex(({ id }) => id === selectedId);
  const selectAtOffset = (offset: number) =>
    onSelect(group[(index + offset + group.length) % group.length] ?? group[0]);
  return (
    <View style={styles.pager}>
      <RoundButton
        icon="chevron-back"
        label="Previous memory here"
        onPress={() => selectAtOffset(-1)}
      />
      <AppText variant="detailStrong" color="textSecondary" isCentered style={styles.label}>
        {`${index + 1} of ${group.length} at this spot`}
      </AppText>
      <RoundButton
        icon="chevron-forward"
        label="Next memory here"
        onPress={() => selectAtOffset(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
