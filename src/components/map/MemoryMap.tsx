import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import { MEDIA_KIND_ICONS } from '@/components/common';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { WalkingRoute } from '@/hooks/map/useWalkingRoute';
import { useLocationState } from '@/hooks/useAppStores';
import { usePalette } from '@/hooks/usePalette';
import type { MapMarker, MapViewProps } from '@/models/map';
import type { PinGroup } from '@/services/map/nearbyMemories';

import { buildPositionOverlays, buildRouteOverlays } from './mapOverlays';
import { MemoryPin } from './MemoryPin';

interface MemoryMapProps extends Pick<MapViewProps, 'viewport' | 'insets'> {
  pinGroups: PinGroup[];
  selectedGroup: PinGroup | undefined;
  walkingRoute: WalkingRoute | null;
}

/** The map with the memories' pins, the user's position and the walking route. */
export function MemoryMap({
  pinGroups,
  selectedGroup,
  walkingRoute,
  viewport,
  insets,
}: MemoryMapProps) {
  const { services, mapStore } = useRuntime();
  const { colors, colorScheme } = usePalette();
  const fix = useLocationState((state) => state.fix);
  // Full-size pins would cover the route.
  const otherPinSize = walkingRoute ? 'small' : 'regular';

  const markers = useMemo(() => {
    const buildMarker = (group: PinGroup): MapMarker => {
      const [memory, ...others] = group;
      const icon = MEDIA_KIND_ICONS[memory.mediaKinds[0] ?? 'text'];
      return {
        id: memory.id,
        coordinates: memory,
        anchor: 'bottom',
        element: (
          <MemoryPin
            icon={icon}
            count={group.length}
            size={group === selectedGroup ? 'large' : otherPinSize}
          />
        ),
        accessibilityLabel: others.length
          ? `${memory.title} and ${others.length} more`
          : memory.title,
        onPress: () => {
          services.haptics.playFeedback('selection');
          mapStore.getState().selectMemory(memory);
        },
      };
    };
    // Southern pins overlap northern ones, and the selected pin overlaps all.
    const getDrawOrder = (group: PinGroup) => (group === selectedGroup ? Infinity : -group[0].lat);
    return [...pinGroups]
      .sort((left, right) => getDrawOrder(left) - getDrawOrder(right))
      .map(buildMarker);
  }, [pinGroups, selectedGroup, otherPinSize, mapStore, services]);

  return (
    <services.MapView
      colorScheme={colorScheme}
      viewport={viewport}
      insets={insets}
      markers={markers}
      overlays={[
        ...buildRouteOverlays(walkingRoute, colors),
        ...buildPositionOverlays(fix, colors),
      ]}
      onPress={() => {
        Keyboard.dismiss();
        // A stray tap while walking must not end the route.
        if (selectedGroup && !walkingRoute) mapStore.getState().selectMemory(null);
      }}
      onMoveEnd={({ isUserGesture }) => {
        if (isUserGesture) mapStore.getState().releaseFraming();
      }}
    />
  );
}
