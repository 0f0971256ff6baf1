import type { Coordinates } from '@thenabouts/domain';

/** URLs that open a map application with driving directions, in order of preference. */
export function buildDrivingUrls(platform: 'ios' | 'android', { lat, lng }: Coordinates): string[] {
  // toFixed avoids exponent notation near the equator and the prime meridian.
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return platform === 'ios'
    ? [`maps://?daddr=${point}&dirflg=d`, `comgooglemaps://?daddr=${point}&directionsmode=driving`]
    : [`google.navigation:q=${point}&mode=d`, `geo:${point}?q=${point}`];
}
