import fc from 'fast-check';
import { FAULTS } from './FaultyStorage';
import { MUTATION_TYPES } from './mutations';
import { Simulation } from './Simulation';
import { sequenceArbitrary } from './steps';

// run.mjs sets both variables for the full run.
const seed = Number(process.env.FAULT_SEED ?? 1);
const numRuns = Number(process.env.FAULT_SEQUENCE_COUNT ?? 150);
const TIMEOUT_MS = 60 * 60 * 1000;

// redux-persist writes on a timer. A step fires it, so that a seed reproduces the interleaving.
beforeAll(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterAll(() => jest.useRealTimers());

it(
  `matches the reference model in ${numRuns} sequences of mutations, faults and relaunches`,
  async () => {
    const coverage = new Set();

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, steps => new Simulation(coverage).run(steps)),
      { seed, numRuns, includeErrorInReport: true },
    );

    // The sequences prove something only if each mutation succeeded and each fault was injected.
    expect(coverage).toEqual(new Set([...MUTATION_TYPES, ...FAULTS]));
  },
  TIMEOUT_MS,
);
