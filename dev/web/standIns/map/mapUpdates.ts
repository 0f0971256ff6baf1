import type { GeoJSON } from 'geojson';
import type { GeoJSONSource, LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';

import type { MapOverlay, MapViewport } from '@/models/map';

import { OVERLAY_ID_PREFIX, type MapInsets } from './mapInspection';

const BOUNDS_MARGIN = 48;
const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;

export function applyViewport(
  map: MapLibreMap,
  viewport: MapViewport,
  { top, bottom }: MapInsets,
  duration: number,
): void {
  if ('center' in viewport) {
    const { center, zoom = map.getZoom() } = viewport;
    map.easeTo({ center, zoom, offset: [0, (top - bottom) / 2], duration });
    return;
  }
  const margin = Math.min(BOUNDS_MARGIN, (map.getCanvas().clientHeight - top - bottom) / 4);
  map.fitBounds(viewport.bounds, {
    padding: { top: top + margin, bottom: bottom + margin, left: margin, right: margin },
    linear: true,
    duration,
  });
}

function toSourceData({ geometry }: MapOverlay): GeoJSON {
  return geometry
    ? { type: 'Feature', properties: {}, geometry }
    : { type: 'FeatureCollection', features: [] };
}

/** Adds `overlays` over the style's layers, and returns a function that removes them. */
function addOverlays(map: MapLibreMap, overlays: MapOverlay[]): () => void {
  const layers = overlays.flatMap(({ id, layers: overlayLayers }) =>
    overlayLayers.map((layer): LayerSpecification => {
      const names = { id: OVERLAY_ID_PREFIX + layer.id, source: OVERLAY_ID_PREFIX + id };
      return layer.type === 'line'
        ? { ...layer, ...names, layout: ROUND_LINE_LAYOUT }
        : { ...layer, ...names };
    }),
  );
  for (const overlay of overlays) {
    map.addSource(OVERLAY_ID_PREFIX + overlay.id, { type: 'geojson', data: toSourceData(overlay) });
  }
  for (const layer of layers) map.addLayer(layer);

  return () => {
    for (const { id } of layers) map.removeLayer(id);
    for (const { id } of overlays) map.removeSource(OVERLAY_ID_PREFIX + id);
  };
}

/** Returns a function that makes `map`, whose style has loaded, draw exactly the given overlays. */
export function createOverlayUpdater(map: MapLibreMap): (overlays: MapOverlay[]) => void {
  let drawnOverlays: MapOverlay[] = [];
  let removeOverlays = () => {};
  const serializeLayers = (overlays: MapOverlay[]) =>
    JSON.stringify(overlays.map(({ id, layers }) => [id, layers]));

  return (overlays) => {
    if (serializeLayers(overlays) === serializeLayers(drawnOverlays)) {
      overlays.forEach((overlay, index) => {
        if (JSON.stringify(overlay) === JSON.stringify(drawnOverlays[index])) return;
        map
          .getSource<GeoJSONSource>(OVERLAY_ID_PREFIX + overlay.id)
          ?.setData(toSourceData(overlay));
      });
    } else {
      removeOverlays();
      removeOverlays = addOverlays(map, overlays);
    }
    drawnOverlays = overlays;
  };
}
