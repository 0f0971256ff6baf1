import {
  computeDistanceM,
  MAX_ROUTE_SPAN_M,
  placeSchema,
  reverseQuerySchema,
  reverseResultSchema,
  routeResultSchema,
  searchQuerySchema,
  walkQuerySchema,
} from '@thenabouts/domain';

import type { RoutePlugin } from '../dependencies';
import { HttpError } from '../http/httpError';

const MAX_ROUTE_SPAN_TEXT = `${MAX_ROUTE_SPAN_M / 1000} km`;

export const geoRoutes: RoutePlugin = (server, { geoData }, done) => {
  server.get(
    '/geo/reverse',
    {
      schema: {
        summary: 'Name the street at a position',
        description: 'The label is null outside the imported area.',
        querystring: reverseQuerySchema,
        response: { 200: reverseResultSchema },
      },
    },
    async (request) => ({ placeLabel: await geoData.findPlaceLabel(request.query) }),
  );

  server.get(
    '/geo/walk',
    {
      schema: {
        summary: 'Find the shortest walking route',
        description: `404 if there is none in the imported area; 422 if the endpoints are over ${MAX_ROUTE_SPAN_TEXT} apart.`,
        querystring: walkQuerySchema,
        response: { 200: routeResultSchema },
      },
    },
    async ({ query }) => {
      const from = { lat: query.fromLat, lng: query.fromLng };
      const to = { lat: query.toLat, lng: query.toLng };
      if (computeDistanceM(from, to) > MAX_ROUTE_SPAN_M) {
        throw new HttpError(
          'rule_not_met',
          `Walking routes reach places up to ${MAX_ROUTE_SPAN_TEXT} away.`,
        );
      }
      const route = await geoData.findWalkingRoute(from, to);
      if (!route) throw new HttpError('not_found', 'No walking route was found to this place.');
      return route;
    },
  );

  server.get(
    '/geo/search',
    {
      schema: {
        summary: 'Search street and place names',
        description: 'Ignores case, accents, punctuation and word order. Best matches come first.',
        querystring: searchQuerySchema,
        response: { 200: placeSchema.array() },
      },
    },
    (request) => geoData.searchPlaces(request.query.q),
  );

  done();
};
