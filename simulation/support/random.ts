export type Random = {
  /** From `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  getBoolean(probability?: number): boolean;
  pick<Item>(items: readonly Item[]): Item | undefined;
};

/** A Lehmer generator, so that a seed repeats the same choices. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_000_003) % modulus || 1;

  function getFraction(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }

  return {
    getInteger: (min, max) => min + Math.floor(getFraction() * (max - min + 1)),
    getBoolean: (probability = 0.5) => getFraction() < probability,
    pick: (items) => items[Math.floor(getFraction() * items.length)],
  };
}
