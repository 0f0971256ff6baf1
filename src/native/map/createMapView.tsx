import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlurPanel, PillButton } from '@/components/common';
import { space } from '@/constants/theme';
import type { MapViewProps } from '@/models/map';

import { MapboxCredits } from './MapboxCredits';
import { MapCanvas, type SettledCamera } from './MapCanvas';
import { useMapboxStyle, type MapboxSettings } from './useMapboxStyle';

export function createMapView(settings: MapboxSettings): ComponentType<MapViewProps> {
  return function MapboxMapView({ colorScheme, ...canvasProps }: MapViewProps) {
    const style = useMapboxStyle(colorScheme, settings);
    const [settledCamera, setSettledCamera] = useState<SettledCamera | null>(null);

    return (
      <View style={styles.container}>
        {/* Remounts for a new style: on a live map Android reorders overlays and drops bitmaps. */}
        <MapCanvas
          key={style.styleJson}
          styleJson={style.styleJson}
          settledCamera={settledCamera}
          onCameraSettled={setSettledCamera}
          {...canvasProps}
        />
        <View
          testID="map-attribution"
          style={[styles.corner, { bottom: (canvasProps.insets?.bottom ?? 0) + space.sm }]}
        >
          {style.isLoaded && <MapboxCredits />}
          {style.hasFailed && (
            <BlurPanel>
              <PillButton
                label="Reload map"
                icon="refresh"
                variant="plain"
                isCompact
                isBusy={style.isFetching}
                onPress={style.reloadStyle}
              />
            </BlurPanel>
          )}
        </View>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden' },
  corner: { position: 'absolute', start: space.sm, pointerEvents: 'box-none' },
});
