import {
  computeDistanceM,
  computeWalkingDurationS,
  MAX_ROUTE_SPAN_M,
  reverseQuerySchema,
  searchQuerySchema,
  toLngLat,
  walkQuerySchema,
  type Coordinates,
  type Place,
  type RouteResult,
} from '@thenabouts/domain';
import type { FastifyInstance } from 'fastify';

import { FakeApiError } from './state';

const COVERAGE_RADIUS_M = 10_000;

/** Street data of one named place, around which every route has one right-angled corner. */
export function registerGeoRoutes(server: FastifyInstance, place: Place) {
  const isCovered = (point: Coordinates) => computeDistanceM(place, point) <= COVERAGE_RADIUS_M;

  server.get('/geo/reverse', (request) => ({
    placeLabel: isCovered(reverseQuerySchema.parse(request.query)) ? place.placeLabel : null,
  }));

  server.get('/geo/search', (request) => {
    const { q } = searchQuerySchema.parse(request.query);
    return place.placeLabel.toLowerCase().includes(q.toLowerCase()) ? [place] : [];
  });

  server.get('/geo/walk', (request): RouteResult => {
    const { fromLat, fromLng, toLat, toLng } = walkQuerySchema.parse(request.query);
    const from = { lat: fromLat, lng: fromLng };
    const corner = { lat: toLat, lng: fromLng };
    const to = { lat: toLat, lng: toLng };
    if (computeDistanceM(from, to) > MAX_ROUTE_SPAN_M) {
      throw new FakeApiError('rule_not_met', 'This is too far to walk.');
    }
    if (!isCovered(from) || !isCovered(to)) throw new FakeApiError('not_found', 'No route found.');
    const distanceM = Math.round(computeDistanceM(from, corner) + computeDistanceM(corner, to));
    return {
      coordinates: [from, corner, to].map(toLngLat),
      distanceM,
      durationS: computeWalkingDurationS(distanceM),
    };
  });
}
