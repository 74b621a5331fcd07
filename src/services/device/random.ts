import { randomUUID } from 'expo-crypto';

import type { RandomSource } from '../types';

export const random: RandomSource = {
  getNumber: () => Math.random(),
  createId: () => randomUUID(),
};
