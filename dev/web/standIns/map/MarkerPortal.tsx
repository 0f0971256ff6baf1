import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { memo, useEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '@/models/map';

interface MarkerPortalProps {
  map: MapLibreMap;
  marker: MapMarker;
  zIndex: number;
}

export const MarkerPortal = memo(function MarkerPortal({ map, marker, zIndex }: MarkerPortalProps) {
  const { id, anchor, coordinates, element, accessibilityLabel, onPress, onDragEnd } = marker;
  const { lat, lng } = coordinates;
  const isDraggable = onDragEnd !== undefined;

  const mapMarker = useMemo(() => {
    const container = document.createElement('div');
    // Without these attributes MapLibre makes the container a button named "Map marker".
    container.setAttribute('role', 'none');
    container.setAttribute('aria-label', '');
    return new Marker({ element: container, anchor, draggable: isDraggable });
  }, [anchor, isDraggable]);

  useEffect(() => void mapMarker.setLngLat({ lat, lng }), [mapMarker, lat, lng]);
  useEffect(
    () => mapMarker.getElement().style.setProperty('z-index', String(zIndex)),
    [mapMarker, zIndex],
  );
  useEffect(() => {
    mapMarker.addTo(map);
    return () => void mapMarker.remove();
  }, [map, mapMarker]);
  useEffect(() => {
    const subscription = mapMarker.on('dragend', () => {
      const position = mapMarker.getLngLat().wrap();
      onDragEnd?.({ lat: position.lat, lng: position.lng });
    });
    return () => subscription.unsubscribe();
  }, [mapMarker, onDragEnd]);

  const attributes = { 'aria-label': accessibilityLabel, 'data-testid': `map-marker-${id}` };
  return createPortal(
    onPress || isDraggable ? (
      <button {...attributes} type="button" onClick={onPress}>
        {element}
      </button>
    ) : (
      <div {...attributes} role="img">
        {element}
      </div>
    ),
    mapMarker.getElement(),
  );
});
