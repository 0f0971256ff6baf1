import type { Coordinates } from '@thenabouts/domain';
import type { Geometry } from 'geojson';
import type { Map as MapLibreMap } from 'maplibre-gl';

import type { MapViewProps } from '@/models/map';

export const OVERLAY_ID_PREFIX = 'overlay:';

export type MapInsets = NonNullable<MapViewProps['insets']>;

export interface MapSnapshot {
  /** The middle of the area between the insets. */
  center: Coordinates;
  zoom: number;
  isMoving: boolean;
  /** The geometry of each overlay that draws something, by overlay id. */
  overlays: Record<string, Geometry>;
}

/** The mounted maps, oldest first, each with a getter of its current insets. */
export const mountedMaps = new Map<MapLibreMap, () => MapInsets>();

function readOverlays(map: MapLibreMap): MapSnapshot['overlays'] {
  const overlays: MapSnapshot['overlays'] = {};
  for (const [sourceId, source] of Object.entries(map.getStyle()?.sources ?? {})) {
    if (!sourceId.startsWith(OVERLAY_ID_PREFIX) || source.type !== 'geojson') continue;
    if (typeof source.data === 'object' && source.data.type === 'Feature') {
      overlays[sourceId.slice(OVERLAY_ID_PREFIX.length)] = source.data.geometry;
    }
  }
  return overlays;
}

/** What the most recently mounted map draws; null without a map. */
export function getMapSnapshot(): MapSnapshot | null {
  const entry = [...mountedMaps].at(-1);
  if (!entry) return null;
  const [map, getInsets] = entry;
  const { top, bottom } = getInsets();
  const { x, y } = map.project(map.getCenter());
  const { lat, lng } = map.unproject([x, y + (top - bottom) / 2]);
  return {
    center: { lat, lng },
    zoom: map.getZoom(),
    isMoving: map.isMoving(),
    overlays: readOverlays(map),
  };
}
