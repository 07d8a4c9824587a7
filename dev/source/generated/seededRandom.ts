import { createHash } from 'node:crypto';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

interface SeededRandom {
  /** Between 0 and 1, and never either. */
  uniform(): number;
  normal(): number;
}

/** A Lehmer generator: the same seed gives the same numbers on every run. */
export function seededRandom(seed: string): SeededRandom {
  let state =
    (createHash('sha256').update(seed).digest().readUInt32BE() %
      (MODULUS - 1)) +
    1;
  function uniform(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  return {
    uniform,
    normal: () =>
      Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform()),
  };
}
