import path from 'node:path';

/** The committed files in assets/, which `npm run dev:render-samples` writes. */
export const ASSET_KINDS = {
  'tram.jpg': 'image',
  'market.jpg': 'image',
  'bakery.jpg': 'image',
  'cinema.jpg': 'image',
  'bandstand.jpg': 'image',
  'ferry.jpg': 'image',
  'bridge.jpg': 'image',
  'school.jpg': 'image',
  'mill.jpg': 'image',
  'bells.m4a': 'audio',
  'waltz.m4a': 'audio',
  'tram.mp4': 'video',
} as const;
export type AssetName = keyof typeof ASSET_KINDS;

export function resolveAssetPath(name: string): string {
  return path.join(import.meta.dirname, 'assets', name);
}
