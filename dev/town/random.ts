/** Returns a uniformly distributed number in [min, max). */
export type RandomGenerator = (min: number, max: number) => number;

/** A Park-Miller generator: the same positive integer `seed` gives the same sequence. */
export function createRandomGenerator(seed: number): RandomGenerator {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + ((max - min) * state) / modulus;
  };
}
