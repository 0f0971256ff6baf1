import type { Sharp } from 'sharp';

/** Shrinks `image` to `longEdgePx`, never enlarging it, and composites transparency over white. */
export function fitImage(image: Sharp, longEdgePx: number): Sharp {
  return image
    .flatten({ background: 'white' })
    .resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: true });
}
