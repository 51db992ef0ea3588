/** Returns a uniform value in [min, max). */
export type Random = (min: number, max: number) => number;

const MODULUS = 2_147_483_647;

/** A Park–Miller generator: the same `seed` gives the same sequence on every platform. */
export function createRandom(seed: number): Random {
  // The first values of a small state are small too, so neighbouring seeds are spread out.
  let state = (Math.abs(Math.imul(seed + 1, 0x9e3779b1)) % (MODULUS - 1)) + 1;
  return (min, max) => {
    state = (state * 48_271) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}
