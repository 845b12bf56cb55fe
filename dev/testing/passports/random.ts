export interface Random {
  /** Uniform in [min, max). */
  nextFloat(min?: number, max?: number): number;
  /** Uniform in [min, max]. */
  nextInteger(min: number, max: number): number;
  /** Uniform in [-radius, radius). */
  nextOffset(radius: number): number;
  nextBoolean(probability: number): boolean;
  nextItem<Item>(items: ArrayLike<Item>): Item;
}

/** Returns a Mulberry32 generator: equal seeds give equal sequences. */
export const createRandom = (seed: number): Random => {
  let state = seed;
  const nextFloat = (min = 0, max = 1): number => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + ((max - min) * ((bits ^ (bits >>> 14)) >>> 0)) / 2 ** 32;
  };
  const nextInteger = (min: number, max: number): number =>
    Math.floor(nextFloat(min, max + 1));
  return {
    nextFloat,
    nextInteger,
    nextOffset: (radius) => nextFloat(-radius, radius),
    nextBoolean: (probability) => nextFloat() < probability,
    nextItem: (items) => items[nextInteger(0, items.length - 1)]!,
  };
};
