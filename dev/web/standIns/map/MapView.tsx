import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';

import {
  Map as MapLibreMap,
  type MapLibreEvent,
  type MapMouseEvent,
  type StyleSpecification,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { themes } from '@/constants/theme';
import type { ColorScheme, MapOverlay, MapViewProps } from '@/models/map';

import { createTownMapStyle } from '../../../town';
import { town } from '../../town';
import { mountedMaps } from './mapInspection';
import { applyViewport, createOverlayUpdater } from './mapUpdates';
import { MarkerPortal } from './MarkerPortal';

const DEFAULT_ZOOM = 15;
const ANIMATION_DURATION_MS = 400;
const NO_INSETS = { top: 0, bottom: 0 };
const GESTURE_HANDLERS = ['dragPan', 'scrollZoom', 'doubleClickZoom', 'touchZoomRotate'] as const;

function createStyle(colorScheme: ColorScheme): StyleSpecification {
  return town ? createTownMapStyle(town, colorScheme) : { version: 8, sources: {}, layers: [] };
}

/** maplibre-gl showing the sample town. */
export function MapView({
  colorScheme,
  viewport,
  insets = NO_INSETS,
  markers,
  overlays = [],
  isInteractive = true,
  onPress,
  onMoveEnd,
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const appliedViewportRef = useRef<MapViewProps['viewport']>(null);
  const updateOverlaysRef = useRef<(overlays: MapOverlay[]) => void>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const getInsets = useEffectEvent(() => insets);
  const handleStyleLoad = useEffectEvent((loadedMap: MapLibreMap) => {
    updateOverlaysRef.current = createOverlayUpdater(loadedMap);
    updateOverlaysRef.current(overlays);
  });
  const handleClick = useEffectEvent(({ target, originalEvent, lngLat }: MapMouseEvent) => {
    const { lat, lng } = lngLat.wrap();
    if (originalEvent.target === target.getCanvas()) onPress?.({ lat, lng });
  });
  const handleMoveEnd = useEffectEvent(({ target, originalEvent }: MapLibreEvent) =>
    onMoveEnd?.({ zoom: target.getZoom(), isUserGesture: originalEvent !== undefined }),
  );

  useEffect(() => {
    const newMap = new MapLibreMap({
      container: containerRef.current as HTMLDivElement,
      zoom: DEFAULT_ZOOM,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      boxZoom: false,
      keyboard: false,
      fadeDuration: 0,
    });
    newMap.touchZoomRotate.disableRotation();
    newMap.on('style.load', () => handleStyleLoad(newMap));
    newMap.on('click', (event) => handleClick(event));
    newMap.on('moveend', (event) => handleMoveEnd(event));
    mountedMaps.set(newMap, () => getInsets());
    setMap(newMap);
    return () => {
      mountedMaps.delete(newMap);
      appliedViewportRef.current = updateOverlaysRef.current = null;
      newMap.remove();
    };
  }, []);

  useEffect(() => {
    updateOverlaysRef.current = null;
    map?.setStyle(createStyle(colorScheme), { diff: false });
  }, [map, colorScheme]);

  useEffect(() => {
    if (!map) return;
    const durationMs = appliedViewportRef.current ? ANIMATION_DURATION_MS : 0;
    appliedViewportRef.current = viewport;
    applyViewport(map, viewport, getInsets(), durationMs);
  }, [map, viewport]);

  useEffect(() => {
    for (const name of GESTURE_HANDLERS) map?.[name][isInteractive ? 'enable' : 'disable']();
  }, [map, isInteractive]);

  useEffect(() => updateOverlaysRef.current?.(overlays), [overlays]);

  return (
    <div className="map-view" style={{ background: themes[colorScheme].colors.neutralFill }}>
      <div ref={containerRef} data-testid="map-view" />
      {map &&
        markers.map((marker, index) => (
          <MarkerPortal key={marker.id} map={map} marker={marker} zIndex={index} />
        ))}
    </div>
  );
}
