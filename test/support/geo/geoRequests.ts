import { readFile } from 'node:fs/promises';

import { expectSuccess } from '../httpClient';
import { resolveTestDataPath } from '../testData';

export const REAL_EXTRACT_NAMES = ['helsinki', 'krems'];

export function formatWalkPath(from, to) {
  return `/geo/walk?fromLat=${from.lat}&fromLng=${from.lng}&toLat=${to.lat}&toLng=${to.lng}`;
}

export async function fetchPlaceLabel(client, { lat, lng }) {
  return (await expectSuccess(client.get(`/geo/reverse?lat=${lat}&lng=${lng}`))).placeLabel;
}

export function fetchPlaces(client, query) {
  return expectSuccess(client.get(`/geo/search?q=${encodeURIComponent(query)}`));
}

/** Requests each reference trip of an imported real extract. A missing route has an error of 1. */
export async function scoreReferenceTrips(client, extractName) {
  const trips = JSON.parse(
    await readFile(resolveTestDataPath('osm', `${extractName}.routes.json`)),
  );
  const lengthErrors = [];
  let matchingLabelCount = 0;
  for (const { fromLat, fromLng, toLat, toLng, referenceDistanceM, fromStreet } of trips) {
    const from = { lat: fromLat, lng: fromLng };
    const { body } = await client.get(formatWalkPath(from, { lat: toLat, lng: toLng }));
    lengthErrors.push(Math.abs((body.distanceM ?? 0) / referenceDistanceM - 1));
    if ((await fetchPlaceLabel(client, from)) === fromStreet) matchingLabelCount += 1;
  }
  const accurateRouteCount = lengthErrors.filter((error) => error <= 0.1).length;
  return { tripCount: trips.length, accurateRouteCount, matchingLabelCount, lengthErrors };
}
