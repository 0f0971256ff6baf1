import type { Memory } from '@thenabouts/domain';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, GroupedList, MEDIA_KIND_ICONS, RoundButton } from '@/components/common';
import { MemoryPin } from '@/components/map/MemoryPin';
import { space } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';
import { usePalette } from '@/hooks/usePalette';
import { formatCoordinates } from '@/utils/format';

/** From the region, which shows the town, to single buildings. */
const ZOOM = { min: 8, initial: 16, max: 18, step: 2 };

/** The pin on a map, with its place label. Buttons zoom it, so that a drag scrolls the screen. */
export function SpotCard({ memory }: { memory: Memory }) {
  const { MapView } = useRuntime().services;
  const { colorScheme } = usePalette();
  const { id, lat, lng, placeLabel, media } = memory;
  const [zoom, setZoom] = useState(ZOOM.initial);
  const viewport = useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);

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
        <View style={styles.zoomButtons}>
          <RoundButton
            variant="floating"
            icon="add"
            label="Zoom in"
            disabled={zoom >= ZOOM.max}
            onPress={() => setZoom(zoom + ZOOM.step)}
          />
          <RoundButton
            variant="floating"
            icon="remove"
            label="Zoom out"
            disabled={zoom <= ZOOM.min}
            onPress={() => setZoom(zoom - ZOOM.step)}
          />
        </View>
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
  map: { height: 260 },
  zoomButtons: { position: 'absolute', top: space.sm, end: space.sm, gap: space.sm },
  caption: { gap: 2, paddingHorizontal: space.md, paddingVertical: space.sm + space.xs },
});
