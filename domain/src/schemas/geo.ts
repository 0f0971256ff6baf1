import { z } from 'zod';

import { TEXT_LIMITS } from '../limits';
import { acceptNumericText, createLineSchema, latitudeSchema, longitudeSchema } from './fields';

const latitudeParameter = acceptNumericText(latitudeSchema);
const longitudeParameter = acceptNumericText(longitudeSchema);

export const reverseQuerySchema = z.object({ lat: latitudeParameter, lng: longitudeParameter });
export const reverseResultSchema = z.object({ placeLabel: z.string().nullable() });

export const walkQuerySchema = z.object({
  fromLat: latitudeParameter,
  fromLng: longitudeParameter,
  toLat: latitudeParameter,
  toLng: longitudeParameter,
});
export const routeResultSchema = z.object({
  coordinates: z
    .array(z.tuple([z.number(), z.number()]))
    .min(1)
    .describe('[lng, lat] pairs.'),
  distanceM: z.int(),
  durationS: z.int(),
});
export type RouteResult = z.infer<typeof routeResultSchema>;

export const searchQuerySchema = z.object({
  q: createLineSchema('The search text', TEXT_LIMITS.searchQuery),
});
export const placeSchema = z.object({ placeLabel: z.string(), lat: z.number(), lng: z.number() });
export type Place = z.infer<typeof placeSchema>;
