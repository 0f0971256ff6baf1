import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { createLabelLayers } from './mapLabels';
import { MAP_PALETTES, type MapPalette } from './mapPalettes';
import { SQUARE_NAME } from './plan';
import type { Town } from './types';

/** Line width by zoom and street class, plus an outline of up to `casingPx`. */
function createStreetWidth(casingPx: number): ExpressionSpecification {
  const scaleWidth = (residentialPx: number, extraPx: number): ExpressionSpecification => [
    '+',
    extraPx,
    [
      '*',
      residentialPx,
      [
        'match',
        ['get', 'streetClass'],
        'primary',
        1.55,
        'secondary',
        1.3,
        'pedestrian',
        0.7,
        'footway',
        0.4,
        1,
      ],
    ],
  ];
  return [
    'interpolate',
    ['exponential', 1.8],
    ['zoom'],
    11,
    scaleWidth(0.8, casingPx * 0.7),
    15,
    scaleWidth(5, casingPx),
    19,
    scaleWidth(66, casingPx),
  ];
}

function createStreetLayers(palette: MapPalette): LayerSpecification[] {
  const isRoad: ExpressionSpecification = ['!=', ['get', 'streetClass'], 'footway'];
  return [
    {
      id: 'bridge-decks',
      type: 'line',
      source: 'streets',
      minzoom: 14,
      filter: ['get', 'isBridge'],
      paint: { 'line-color': palette.buildingShadow, 'line-width': createStreetWidth(6) },
    },
    {
      id: 'street-casings',
      type: 'line',
      source: 'streets',
      filter: isRoad,
      layout: { 'line-join': 'round' },
      paint: { 'line-color': palette.streetCasing, 'line-width': createStreetWidth(1.6) },
    },
    {
      id: 'streets',
      type: 'line',
      source: 'streets',
      // The footways across the square exist for routing only.
      filter: ['any', isRoad, ['!=', ['get', 'name'], SQUARE_NAME]],
      layout: {
        'line-join': 'round',
        'line-cap': 'round',
        'line-sort-key': ['match', ['get', 'streetClass'], 'primary', 2, 'footway', 0, 1],
      },
      paint: {
        'line-color': [
          'match',
          ['get', 'streetClass'],
          'primary',
          palette.mainStreet,
          'footway',
          palette.footway,
          palette.street,
        ],
        'line-width': createStreetWidth(0),
      },
    },
  ];
}

/** A shifted copy of the footprints suggests height at a fraction of an extrusion's cost. */
function createBuildingLayers(palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'building-shadows',
      type: 'fill',
      source: 'buildings',
      minzoom: 15,
      paint: {
        'fill-color': palette.buildingShadow,
        'fill-antialias': false,
        'fill-translate': [
          'interpolate',
          ['exponential', 2],
          ['zoom'],
          15,
          ['literal', [0.4, 0.8]],
          19,
          ['literal', [5, 10]],
        ],
      },
    },
    {
      id: 'buildings',
      type: 'fill',
      source: 'buildings',
      minzoom: 14,
      paint: {
        'fill-color': ['case', ['has', 'landmarkId'], palette.landmark, palette.building],
        'fill-outline-color': palette.buildingOutline,
      },
    },
  ];
}

/** A complete maplibre-gl style that needs no tile, sprite or glyph server. */
export function createTownMapStyle(town: Town, colorScheme: 'light' | 'dark'): StyleSpecification {
  const palette = MAP_PALETTES[colorScheme];
  const sourceNames = ['areas', 'streets', 'river', 'buildings', 'trees', 'places'] as const;
  return {
    version: 8,
    sources: Object.fromEntries(
      sourceNames.map((name) => [name, { type: 'geojson', data: town[name], maxzoom: 16 }]),
    ),
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
      {
        id: 'areas',
        type: 'fill',
        source: 'areas',
        paint: { 'fill-color': ['to-color', ['get', ['get', 'kind'], ['literal', palette]]] },
      },
      ...createStreetLayers(palette),
      ...createBuildingLayers(palette),
      {
        id: 'trees',
        type: 'circle',
        source: 'trees',
        minzoom: 15,
        paint: {
          'circle-color': palette.tree,
          'circle-radius': [
            'interpolate',
            ['exponential', 2],
            ['zoom'],
            15,
            ['*', 0.25, ['get', 'heightM']],
            19,
            ['*', 4, ['get', 'heightM']],
          ],
        },
      },
      ...createLabelLayers(palette),
    ],
  };
}
