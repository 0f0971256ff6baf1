/** Returns numbers in [0, 1). */
export type Random = () => number;

/** Hashes the integer cell that contains (x, y) to [0, 1). */
export function hashCell(x: number, y: number): number {
  let hash = Math.imul(Math.floor(x), 0x27d4eb2d) ^ Math.imul(Math.floor(y) + 77, 0x165667b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

export function createRandom(seed: number): Random {
  let index = 0;
  return () => hashCell(index++, seed);
}

/** Hermite interpolation from 0 at `from` to 1 at `to`. */
export function computeSmoothstep(from: number, to: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Value noise in [0, 1) with features one unit wide. */
export function computeNoise(x: number, y: number): number {
  const blendX = computeSmoothstep(0, 1, x - Math.floor(x));
  const blendY = computeSmoothstep(0, 1, y - Math.floor(y));
  const bottom = hashCell(x, y) * (1 - blendX) + hashCell(x + 1, y) * blendX;
  const top = hashCell(x, y + 1) * (1 - blendX) + hashCell(x + 1, y + 1) * blendX;
  return bottom * (1 - blendY) + top * blendY;
}

export function computeFractalNoise(x: number, y: number, octaveCount = 3): number {
  let sum = 0;
  let weightSum = 0;
  for (let octave = 0, frequency = 1; octave < octaveCount; octave++, frequency *= 2.1) {
    sum += computeNoise(x * frequency + octave * 17, y * frequency) / frequency;
    weightSum += 1 / frequency;
  }
  return sum / weightSum;
}

export function pickRandom<Item>(random: Random, items: readonly [Item, ...Item[]]): Item {
  return items[Math.floor(random() * items.length)] ?? items[0];
}

/** `count` evenly spaced values from `first` to `last`, inclusive. */
export function listSteps(first: number, last: number, count: number): number[] {
  const step = (last - first) / Math.max(1, count - 1);
  return Array.from({ length: count }, (_, index) => first + index * step);
}
