import type { RandomSource } from '../../src/services/types';

// Shared by all instances, so that a relaunch with the same seed repeats no id.
let idCount = 0;

/** Returns a Mulberry32 generator: uniform in [0, 1), with the same sequence for the same `seed`. */
export function createSeededGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** A UUID that is distinct for each pair of `namespace` and `index`. */
export function formatSequentialId(namespace: number, index: number): string {
  const prefix = namespace.toString(16).padStart(8, '0');
  return `${prefix}-0000-4000-8000-${index.toString(16).padStart(12, '0')}`;
}

export function createFakeRandom(seed = 1): RandomSource {
  return {
    getNumber: createSeededGenerator(seed),
    createId() {
      idCount += 1;
      return formatSequentialId(0xffffffff, idCount);
    },
  };
}
