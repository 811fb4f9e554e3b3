export interface Random {
  /** Returns an integer from 0 up to, but not including, `limit`. */
  drawInteger(limit: number): number;
  pickItem<T>(items: readonly T[]): T;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  function drawInteger(limit: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state % limit;
  }

  function pickItem<T>(items: readonly T[]): T {
    const item = items[drawInteger(items.length)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  return { drawInteger, pickItem };
}
