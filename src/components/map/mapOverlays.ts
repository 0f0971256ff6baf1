import { toLngLat } from '@thenabouts/domain';

import type { PaletteColors } from '@/constants/theme';
import type { WalkingRoute } from '@/hooks/map/useWalkingRoute';
import type { PositionFix } from '@/models/location';
import type { MapOverlay } from '@/models/map';
import { buildCircle } from '@/services/map/viewport';

const ACCURACY_CIRCLE_POINT_COUNT = 48;

export function buildRouteOverlays(
  walkingRoute: WalkingRoute | null,
  colors: PaletteColors,
): MapOverlay[] {
  const getGeometry = (status: 'ready' | 'unavailable'): MapOverlay['geometry'] =>
    walkingRoute?.status === status
      ? { type: 'LineString', coordinates: walkingRoute.route.coordinates }
      : null;
  return [
    {
      id: 'route',
      geometry: getGeometry('ready'),
      layers: [
        {
          id: 'route-outline',
          type: 'line',
          paint: { 'line-color': colors.markerOutline, 'line-width': 9 },
        },
        {
          id: 'route-line',
          type: 'line',
          paint: { 'line-color': colors.position, 'line-width': 6 },
        },
      ],
    },
    {
      id: 'straight-route',
      geometry: getGeometry('unavailable'),
      layers: [
        {
          id: 'straight-route-line',
          type: 'line',
          paint: { 'line-color': colors.position, 'line-width': 5, 'line-dasharray': [1, 2] },
        },
      ],
    },
  ];
}

export function buildPositionOverlays(
  fix: PositionFix | null,
  colors: PaletteColors,
): MapOverlay[] {
  const ring = fix && buildCircle(fix, fix.accuracyM, ACCURACY_CIRCLE_POINT_COUNT).map(toLngLat);
  return [
    {
      id: 'accuracy',
      geometry: ring && { type: 'Polygon', coordinates: [[...ring, ...ring.slice(0, 1)]] },
      layers: [
        {
          id: 'accuracy-fill',
          type: 'fill',
          paint: { 'fill-color': colors.position, 'fill-opacity': 0.16 },
        },
      ],
    },
    {
      id: 'position',
      geometry: fix && { type: 'Point', coordinates: toLngLat(fix) },
      layers: [
        // Wider than a pin, so that the position stays visible under one.
        {
          id: 'position-halo',
          type: 'circle',
          paint: { 'circle-color': colors.position, 'circle-radius': 28, 'circle-opacity': 0.16 },
        },
        {
          id: 'position-outline',
          type: 'circle',
          paint: { 'circle-color': colors.markerOutline, 'circle-radius': 11 },
        },
        {
          id: 'position-dot',
          type: 'circle',
          paint: { 'circle-color': colors.position, 'circle-radius': 7.5 },
        },
      ],
    },
  ];
}
