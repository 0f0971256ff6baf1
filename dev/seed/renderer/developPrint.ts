import sharp, { type Sharp } from 'sharp';

import { computeFractalNoise, computeNoise, computeSmoothstep, createRandom } from './noise';
import type { Resolution } from './renderScene';
import { computeDot, mixVectors, type Rgb } from './vector';

export interface FilmStock {
  saturation: number;
  /** The darkest and lightest sRGB tones of the aged print. */
  black: Rgb;
  white: Rgb;
  /** Exponents that tint the midtones. */
  gamma: Rgb;
}

export const SEPIA: FilmStock = {
  saturation: 0,
  black: [32, 21, 14],
  white: [250, 239, 214],
  gamma: [1.02, 1.18, 1.4],
};
export const SILVER: FilmStock = {
  saturation: 0,
  black: [22, 21, 21],
  white: [246, 242, 231],
  gamma: [1.02, 1.04, 1.08],
};
export const FADED_COLOR: FilmStock = {
  saturation: 0.78,
  black: [34, 26, 32],
  white: [255, 245, 222],
  gamma: [0.92, 1, 1.04],
};

/** Compresses highlights and adds an S-curve, as photographic paper does. Returns 0 to 1. */
function applyToneCurve(light: number): number {
  const tone = (1 - Math.exp(-1.35 * light)) ** (1 / 2.2);
  return 0.3 * tone + 0.7 * computeSmoothstep(0, 1, tone);
}

function drawDust(width: number, height: number, seed: number): Buffer {
  const random = createRandom(seed);
  const marks = Array.from({ length: Math.round(width / 30) }, () => {
    const length = 1.5 + 34 * random() ** 7;
    const offsets = Array.from({ length: 4 }, () => (random() - 0.5) * length).join(' ');
    return `<path d="M${random() * width} ${random() * height}q${offsets}" stroke="${random() < 0.7 ? '#fff6e0' : '#3a2a1c'}" stroke-width="${0.5 + random()}" opacity="${0.15 + random() * 0.35}"/>`;
  });
  return Buffer.from(
    `<svg width="${width}" height="${height}" fill="none" stroke-linecap="round">${marks.join('')}</svg>`,
  );
}

/** Turns rendered light into an aged print: tone, vignette, uneven fading, grain and dust. */
export function developPrint(
  light: Float32Array,
  { width, height }: Resolution,
  stock: FilmStock,
  seed: number,
  exposure = 1,
): Sharp {
  const pixels = new Uint8ClampedArray(light.length);
  for (let offset = 0; offset < light.length; offset += 3) {
    const x = (offset / 3) % width;
    const y = Math.floor(offset / 3 / width);
    const radius = Math.hypot(x / width - 0.5, y / height - 0.5);
    const vignette = 1 - 0.55 * computeSmoothstep(0.25, 0.78, radius);
    const fading = 0.16 * radius * computeFractalNoise((x / width) * 4 + seed, (y / width) * 4);
    const grain = 0.04 * (computeNoise(x * 0.6 + seed * 131, y * 0.6) - 0.5);
    const [red = 0, green = 0, blue = 0] = light.subarray(offset, offset + 3);
    const gray = computeDot([red, green, blue], [0.4, 0.5, 0.1]);
    const color = mixVectors([gray, gray, gray], [red, green, blue], stock.saturation);
    for (const channel of [0, 1, 2] as const) {
      const tone = applyToneCurve(color[channel] * vignette * exposure);
      const density = (tone + fading * (1 - tone)) ** stock.gamma[channel] + grain;
      pixels[offset + channel] =
        stock.black[channel] + (stock.white[channel] - stock.black[channel]) * density;
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .blur({ sigma: 0.55, minAmplitude: 0.01, precision: 'float' })
    .composite([{ input: drawDust(width, height, seed) }]);
}
