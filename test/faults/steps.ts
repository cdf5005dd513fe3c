import fc from 'fast-check';
import { FAULTS } from './FaultyStorage';
import { MUTATION_TYPES } from './mutations';

const STEP_WEIGHTS = {
  ...Object.fromEntries(MUTATION_TYPES.map(type => [type, 2])),
  deleteEvent: 1,
  completeSale: 10,
  recordPayout: 4,
  addLine: 10,
  addQuickItem: 2,
  removeLine: 2,
  applyDiscount: 3,
  changeSettings: 1,
  openEvent: 2,
  firePersistTimer: 6,
  injectFault: 12,
  toggleFullDisk: 1,
  releaseHeldCalls: 5,
  kill: 2,
  restart: 1,
};

/** Each type of step reads the fields that it needs. An index wraps around its list. */
const stepArbitrary = fc.record({
  type: fc.constantFrom(
    ...Object.entries(STEP_WEIGHTS).flatMap(([type, weight]) => Array(weight).fill(type)),
  ),
  index: fc.nat(11),
  amountMinor: fc.nat(2000),
  quantity: fc.integer({ min: 1, max: 3 }),
  /** Dispatches a sale or payout twice without waiting, as a double tap does. */
  isRepeated: fc.boolean(),
  fault: fc.constantFrom(...FAULTS),
  /** The number of storage calls that pass before `fault` applies. */
  callOffset: fc.nat(5),
});

export const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
