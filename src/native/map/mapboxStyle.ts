import { z } from 'zod';

import { themes } from '@/constants/theme';
import type { ColorScheme } from '@/models/map';
import { createHttpClient } from '@/services/api/httpClient';

const MAPBOX_API_URL = 'https://api.mapbox.com';
const STYLE_IDS: Record<ColorScheme, string> = {
  light: 'mapbox/streets-v12',
  dark: 'mapbox/dark-v11',
};

/** Drops the root properties that only Mapbox's renderer knows, such as `projection` and `fog`. */
export const mapboxStyleSchema = z.object({
  version: z.literal(8),
  sprite: z.string(),
  glyphs: z.string(),
  sources: z.record(z.string(), z.looseObject({ url: z.string().optional() })),
  layers: z.array(z.unknown()),
});
export type MapboxStyle = z.infer<typeof mapboxStyleSchema>;

export async function fetchMapboxStyle(
  colorScheme: ColorScheme,
  accessToken: string,
): Promise<MapboxStyle> {
  const reply = await createHttpClient(MAPBOX_API_URL).get(`/styles/v1/${STYLE_IDS[colorScheme]}`, {
    params: { access_token: accessToken },
  });
  return mapboxStyleSchema.parse(reply.data);
}

/** Concatenates strings, because `URL` would encode the braces of the glyph template. */
function resolveMapboxUrl(url: string, accessToken: string): string {
  const [, resourceType, path] = /^mapbox:\/\/(?:(sprites|fonts)\/)?(.+)$/.exec(url) ?? [];
  if (!path) return url;
  const query = `access_token=${encodeURIComponent(accessToken)}`;
  if (resourceType === 'sprites') return `${MAPBOX_API_URL}/styles/v1/${path}/sprite?${query}`;
  if (resourceType === 'fonts') return `${MAPBOX_API_URL}/fonts/v1/${path}?${query}`;
  return `${MAPBOX_API_URL}/v4/${path}.json?secure&${query}`;
}

/** MapLibre has no access token setting and does not resolve `mapbox://` URLs. */
export function buildMapLibreStyleJson(style: MapboxStyle, accessToken: string): string {
  const sources = Object.entries(style.sources).map(
    ([id, source]) =>
      [id, { ...source, url: source.url && resolveMapboxUrl(source.url, accessToken) }] as const,
  );
  return JSON.stringify({
    ...style,
    sprite: resolveMapboxUrl(style.sprite, accessToken),
    glyphs: resolveMapboxUrl(style.glyphs, accessToken),
    sources: Object.fromEntries(sources),
  });
}

/** A style that needs no network. MapLibre draws no marker or overlay until a style has loaded. */
export function buildPlainStyleJson(colorScheme: ColorScheme): string {
  const paint = { 'background-color': themes[colorScheme].colors.neutralFill };
  return JSON.stringify({
    version: 8,
    sources: {},
    layers: [{ id: 'background', type: 'background', paint }],
  });
}
