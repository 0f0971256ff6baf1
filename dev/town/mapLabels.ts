import type { SymbolLayerSpecification } from 'maplibre-gl';

import type { MapPalette } from './mapPalettes';
import { SQUARE_NAME } from './plan';
import type { PlaceKind } from './types';

type LabelLayer = Omit<SymbolLayerSpecification, 'type' | 'paint'>;

/** In a style without `glyphs`, maplibre-gl draws text with these local font families. */
const FONT_FAMILIES = ['Inter', 'Helvetica Neue', 'Roboto', 'Arial'];

function filterPlaces(...kinds: PlaceKind[]): Pick<LabelLayer, 'id' | 'source' | 'filter'> {
  return {
    id: `${kinds.join('-')}-labels`,
    source: 'places',
    filter: ['in', ['get', 'kind'], ['literal', kinds]],
  };
}

export function createLabelLayers(palette: MapPalette): SymbolLayerSpecification[] {
  const createLayer = (color: string, layer: LabelLayer): SymbolLayerSpecification => ({
    ...layer,
    type: 'symbol',
    layout: { 'text-field': ['get', 'name'], 'text-font': FONT_FAMILIES, ...layer.layout },
    paint: { 'text-color': color, 'text-halo-color': palette.textHalo, 'text-halo-width': 1.1 },
  });

  return [
    createLayer(palette.streetText, {
      id: 'street-labels',
      source: 'streets',
      minzoom: 13,
      filter: [
        'all',
        ['!=', ['get', 'name'], SQUARE_NAME],
        [
          'any',
          ['>=', ['zoom'], 15],
          ['in', ['get', 'streetClass'], ['literal', ['primary', 'secondary']]],
        ],
      ],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 320,
        'text-size': ['interpolate', ['linear'], ['zoom'], 14, 10, 18, 13],
        'text-letter-spacing': 0.02,
      },
    }),
    createLayer(palette.waterText, {
      id: 'river-label',
      source: 'river',
      minzoom: 13,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 360,
        'text-size': 12,
        'text-letter-spacing': 0.2,
      },
    }),
    createLayer(palette.quarterText, {
      ...filterPlaces('quarter'),
      minzoom: 13,
      maxzoom: 15.5,
      layout: { 'text-size': 11, 'text-transform': 'uppercase', 'text-letter-spacing': 0.16 },
    }),
    createLayer(palette.parkText, {
      ...filterPlaces('park'),
      minzoom: 13.5,
      layout: { 'text-size': 12 },
    }),
    createLayer(palette.streetText, {
      ...filterPlaces('square'),
      minzoom: 15,
      layout: { 'text-size': 12, 'text-anchor': 'top' },
    }),
    createLayer(palette.placeText, {
      ...filterPlaces('town', 'hamlet'),
      maxzoom: 14,
      layout: { 'text-size': ['match', ['get', 'kind'], 'town', 18, 13] },
    }),
  ];
}
