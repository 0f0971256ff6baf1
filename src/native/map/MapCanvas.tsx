import {
  Camera,
  Map,
  type CameraRef,
  type InitialViewState,
} from '@maplibre/maplibre-react-native';
import { toLngLat } from '@thenabouts/domain';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { space } from '@/constants/theme';
import type { MapViewport, MapViewProps } from '@/models/map';

import { MapMarkerView } from './MapMarkerView';
import { MapOverlayView } from './MapOverlayView';
import { wrapLngLat } from './wrapLngLat';

const ANIMATION_DURATION_MS = 600;
const MAX_ZOOM = 19;
/** Leaves room for the markers at the edges of fitted bounds. */
const BOUNDS_MARGIN = space.xxl;

/** Where the camera came to rest, and the `viewport` prop at that time. */
export interface SettledCamera {
  viewport: MapViewport;
  viewState: InitialViewState;
}

interface MapCanvasProps extends Omit<MapViewProps, 'colorScheme'> {
  styleJson: string;
  /** Read at mount. The camera starts here unless `viewport` has changed since. */
  settledCamera: SettledCamera | null;
  onCameraSettled: (settledCamera: SettledCamera) => void;
}

function toViewState(viewport: MapViewport, insets: MapViewProps['insets']): InitialViewState {
  const margin = 'bounds' in viewport ? BOUNDS_MARGIN : 0;
  // Android reads the padding as integers.
  const padding = {
    top: Math.round(insets?.top ?? 0) + margin,
    bottom: Math.round(insets?.bottom ?? 0) + margin,
    left: margin,
    right: margin,
  };
  if ('bounds' in viewport) return { bounds: viewport.bounds, padding };
  const { center, zoom } = viewport;
  return { center: toLngLat(center), padding, ...(zoom !== undefined && { zoom }) };
}

/** A MapLibre map with one fixed style. */
export function MapCanvas({
  styleJson,
  settledCamera,
  onCameraSettled,
  viewport,
  insets,
  markers,
  overlays,
  isInteractive = true,
  onPress,
  onMoveEnd,
}: MapCanvasProps) {
  const isMotionReduced = useReducedMotion();
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState(() =>
    settledCamera?.viewport === viewport ? settledCamera.viewState : toViewState(viewport, insets),
  );
  const appliedRef = useRef({ viewport, padding: initialViewState.padding });
  // Android discards camera commands until the style has loaded.
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  useEffect(() => {
    if (!isStyleLoaded || appliedRef.current.viewport === viewport) return;
    const viewState = toViewState(viewport, insets);
    appliedRef.current = { viewport, padding: viewState.padding };
    const duration = isMotionReduced ? 0 : ANIMATION_DURATION_MS;
    void cameraRef.current?.setStop({ ...viewState, duration, easing: 'ease' });
  }, [isStyleLoaded, viewport, insets, isMotionReduced]);

  return (
    <Map
      testID="map"
      mapStyle={styleJson}
      // A SurfaceView ignores rounded corners, scrolling clips and screen transitions.
      androidView="texture"
      logo={false}
      attribution={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onPress={({ nativeEvent }) => onPress?.(wrapLngLat(nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent: { center, zoom, userInteraction } }) => {
        // Earlier events can describe MapLibre's default camera.
        if (!isStyleLoaded) return;
        const { viewport: appliedViewport, padding } = appliedRef.current;
        onCameraSettled({ viewport: appliedViewport, viewState: { center, zoom, padding } });
        onMoveEnd?.({ zoom, isUserGesture: userInteraction });
      }}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} maxZoom={MAX_ZOOM} />
      {overlays?.map((overlay) => (
        <MapOverlayView key={overlay.id} overlay={overlay} />
      ))}
      {markers.map((marker, index) => (
        <MapMarkerView key={marker.id} marker={marker} zIndex={index + 1} />
      ))}
    </Map>
  );
}
