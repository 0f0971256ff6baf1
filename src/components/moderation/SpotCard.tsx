import type { Memory } from '@thenabouts/domain';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, GroupedList, MEDIA_KIND_ICONS } from '@/components/common';
import { MemoryPin } from '@/components/map/MemoryPin';
import { spacing } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';
import { usePalette } from '@/hooks/usePalette';
import { formatCoordinates } from '@/utils/formatCoordinates';

const STREET_ZOOM = 15.8;

/** The pin on a map, with its place label. */
export function SpotCard({ memory }: { memory: Memory }) {
  const { MapView } = useRuntime().services;
  const { colorScheme } = usePalette();
  const { id, lat, lng, placeLabel, media } = memory;
  const viewport = useMemo(() => ({ center: { lat, lng }, zoom: STREET_ZOOM }), [lat, lng]);

  return (
    <GroupedList title="Spot">
      <View style={styles.map}>
        <MapView
          colorScheme={colorScheme}
          viewport={viewport}
          isInteractive={false}
          markers={[
            {
              id,
              coordinates: viewport.center,
              anchor: 'bottom',
              element: <MemoryPin icon={MEDIA_KIND_ICONS[media[0]?.kind ?? 'text']} />,
              accessibilityLabel: 'The memory’s spot',
            },
          ]}
        />
      </View>
      <View style={styles.caption}>
        <AppText variant="bodyStrong">{placeLabel ?? 'No place name'}</AppText>
        <AppText variant="detail" color="textSecondary" selectable>
          {formatCoordinates(memory)}
        </AppText>
      </View>
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  map: { height: 220 },
  caption: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm + spacing.xs },
});
