import { assertMatchesModel } from './invariants';
import { Simulation } from './simulation';
import { killAndRelaunch, SYSTEM_ACTIONS } from './systemActions';
import { USER_ACTIONS } from './userActions';

const SEQUENCE_COUNT = 1000;
const SEEDS_PER_TEST = 100;
const ACTIONS_PER_SEQUENCE = 40;

const ACTIONS = { ...USER_ACTIONS, ...SYSTEM_ACTIONS };

/** An action that is not listed has weight 1. */
const ACTION_WEIGHTS = {
  completeViews: 4,
  rateView: 2,
  saveStep: 2,
  saveReminders: 2,
  randomizeFaults: 2,
  flushWrites: 2,
  shiftClock: 2,
  killAndRelaunch: 2,
  restoreBackup: 2,
};

const weightedActionNames = Object.keys(ACTIONS).flatMap((name) =>
  Array(ACTION_WEIGHTS[name] ?? 1).fill(name),
);

/** Returns null, or a description of the first violated invariant that suffices to repeat it. */
async function runSequence(seed: number): Promise<string | null> {
  const simulation = new Simulation(seed);
  const actionNames = [];
  try {
    await killAndRelaunch(simulation);
    while (actionNames.length < ACTIONS_PER_SEQUENCE) {
      const name = simulation.pickItem(weightedActionNames);
      actionNames.push(name);
      await ACTIONS[name](simulation);
      assertMatchesModel(simulation);
    }
    await killAndRelaunch(simulation);
    return null;
  } catch (error) {
    return `Seed ${seed}, after ${actionNames.join(', ')}: ${error.stack}`;
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const seedRanges = Array.from({ length: SEQUENCE_COUNT / SEEDS_PER_TEST }, (_, index) => [
  index * SEEDS_PER_TEST,
  (index + 1) * SEEDS_PER_TEST - 1,
]);

test.each(seedRanges)(
  'random actions and faults violate no invariant with seeds %i to %i',
  async (firstSeed, lastSeed) => {
    for (let seed = firstSeed; seed <= lastSeed; seed += 1) {
      expect(await runSequence(seed)).toBeNull();
    }
  },
);
