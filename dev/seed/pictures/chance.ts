import { createHash } from 'node:crypto';

export type Chance = {
  /** A number from `min` up to, but not including, `max`. */
  between(min: number, max: number): number;
  /** A whole number from `min` to `max`, both included. */
  integer(min: number, max: number): number;
  pick<T>(choices: readonly T[]): T;
  /** True with this probability, or half of the time. */
  sometimes(probability?: number): boolean;
};

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator. The seed is hashed so that neighbouring seeds give unrelated runs. */
export function createChance(seed: number | string): Chance {
  const hash = createHash('sha256').update(String(seed)).digest();
  let state = (hash.readUInt32BE() % (MODULUS - 1)) + 1;

  const between = (min: number, max: number): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
  const integer = (min: number, max: number): number => Math.floor(between(min, max + 1));

  return {
    between,
    integer,
    pick(choices) {
      const choice = choices[integer(0, choices.length - 1)];
      if (choice === undefined) {
        throw new RangeError('There is nothing to pick from.');
      }
      return choice;
    },
    sometimes: (probability = 0.5) => between(0, 1) < probability,
  };
}
