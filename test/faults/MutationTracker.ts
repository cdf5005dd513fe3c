import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { InjectedError } from './FaultyStorage';
import { applyMutation, ModelRefusal } from './referenceModel';

/** Returns the model after `mutation`, or `null` when the product rules refuse it. */
function tryMutation(model, mutation) {
  try {
    return applyMutation(model, mutation);
  } catch (error) {
    if (error instanceof ModelRefusal) {
      return null;
    }
    throw error;
  }
}

/** Applies the mutations that the app acknowledges to the model, in order of dispatch. */
export class MutationTracker {
  model = {};
  readonly soldCartIds = new Set();
  private pendingEntries = [];

  constructor(private readonly onAcknowledged: (type: string) => void) {}

  get pendingCount() {
    return this.pendingEntries.length;
  }

  track(mutation, promise) {
    const entry = { mutation, isSettled: false, error: null, isEventClosed: false };
    this.pendingEntries.push(entry);
    promise.catch(error => (entry.error = error)).then(() => (entry.isSettled = true));
  }

  /** The app may refuse a queued mutation once another event has been opened. */
  markEventClosed() {
    this.pendingEntries.forEach(entry => (entry.isEventClosed = true));
  }

  applySettledMutations() {
    while (this.pendingEntries[0]?.isSettled) {
      const { mutation, error, isEventClosed } = this.pendingEntries.shift();
      const nextModel = tryMutation(this.model, mutation);
      if (!error) {
        assert.ok(nextModel, `The app accepted a ${mutation.type} that the model refuses`);
        this.commit(mutation, nextModel);
        this.onAcknowledged(mutation.type);
      } else if (nextModel && !isEventClosed) {
        // The model has no carts, so it cannot predict `sellerInCart`.
        const isExpected = error instanceof InjectedError || error.issue?.code === 'sellerInCart';
        assert.ok(isExpected, `The app refused a valid ${mutation.type}: ${error.stack}`);
      }
    }
  }

  /** After a kill, the one mutation that was running is stored either completely or not at all. */
  recover(storedModel) {
    const runningMutation = this.pendingEntries[0]?.mutation;
    this.pendingEntries = [];
    if (runningMutation && !isDeepStrictEqual(storedModel, this.model)) {
      this.commit(runningMutation, applyMutation(this.model, runningMutation));
    }
    assert.deepEqual(storedModel, this.model);
  }

  private commit(mutation, nextModel) {
    this.model = nextModel;
    if (mutation.type === 'completeSale') {
      this.soldCartIds.add(mutation.values.cart.id);
    }
  }
}
