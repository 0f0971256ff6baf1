import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import type { MapOverlay } from '@/models/map';

const LINE_LAYOUT = { 'line-join': 'round', 'line-cap': 'round' } as const;

/** Keeps ids apart from those of the base style, whose layer a duplicate id would modify. */
const toStyleId = (...ids: string[]) => ['overlay', ...ids].join('.');

export function MapOverlayView({ overlay: { id, geometry, layers } }: { overlay: MapOverlay }) {
  const data = useMemo<FeatureCollection>(
    () => ({
      type: 'FeatureCollection',
      features: geometry ? [{ type: 'Feature', properties: {}, geometry }] : [],
    }),
    [geometry],
  );
  return (
    <GeoJSONSource id={toStyleId(id)} data={data}>
      {layers.map((layer) => (
        <Layer
          key={layer.id}
          {...(layer.type === 'line' ? { ...layer, layout: LINE_LAYOUT } : layer)}
          id={toStyleId(id, layer.id)}
        />
      ))}
    </GeoJSONSource>
  );
}
