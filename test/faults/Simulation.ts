import assert from 'node:assert/strict';
import { ValidationError } from '../../src/domain/validation';
import { settingsChanged } from '../../src/state/slices/settings';
import { flushPersistedState, launchApp } from '../../src/state/thunks/launch';
import { openEvent } from '../../src/state/thunks/openEvent';
import { drainMicrotasks, TestApp } from '../support/TestApp';
import { CART_ACTION_BUILDERS } from './cartActions';
import { FaultyStorage } from './FaultyStorage';
import { assertCartsAreCurrent, assertStateMatchesModel } from './invariants';
import { buildMutation, MUTATION_TYPES } from './mutations';
import { MutationTracker } from './MutationTracker';
import { pickItem } from './pickItem';
import { readStoredModel } from './readStoredModel';

const SETUP_STEPS = ['createEvent', 'createSeller'].map(type => ({ type, index: 0 }));

/** Runs one sequence of steps on the app and checks it against the model after each. */
export class Simulation {
  private readonly storage;
  private readonly tracker;
  private app;
  private nameCount = 0;

  /** `coverage` collects the types of acknowledged mutations and injected faults. */
  constructor(coverage) {
    this.storage = new FaultyStorage(new Map(), fault => coverage.add(fault));
    this.tracker = new MutationTracker(type => coverage.add(type));
  }

  async run(steps) {
    await this.relaunch();
    for (const step of [...SETUP_STEPS, ...steps]) {
      await this.retryLoads(step);
      await this.runStep(step);
      await this.settle();
    }
    await this.restart();
  }

  private async runStep(step) {
    const { state, dispatch } = this.app;
    switch (step.type) {
      case 'injectFault':
        return this.storage.scheduleFault(step.fault, step.callOffset);
      case 'toggleFullDisk':
        this.storage.isDiskFull = !this.storage.isDiskFull;
        return;
      case 'releaseHeldCalls':
        return this.storage.releaseHeldCalls();
      case 'firePersistTimer':
        return jest.runAllTimers();
      case 'kill':
        return this.relaunch();
      case 'restart':
        return this.restart();
    }
    if (state.launch.status !== 'ready') {
      return;
    }
    if (step.type === 'openEvent') {
      this.openEvent(step.index);
    } else if (step.type === 'changeSettings') {
      dispatch(settingsChanged({ haptics: !state.settings.haptics }));
    } else if (MUTATION_TYPES.includes(step.type)) {
      this.dispatchMutation(step);
    } else if (state.openEvent.status === 'ready') {
      this.changeCart(step);
    }
  }

  private dispatchMutation(step) {
    const mutation = buildMutation(this.app.state, step, `Name ${++this.nameCount}`);
    if (!mutation) {
      return;
    }
    this.tracker.track(mutation, this.app.dispatch(mutation.thunk));
    if (mutation.isIdempotent && step.isRepeated) {
      this.tracker.track(mutation, this.app.dispatch(mutation.thunk));
    }
  }

  private changeCart(step) {
    const thunk = CART_ACTION_BUILDERS[step.type](this.app.state, step);
    try {
      if (thunk) {
        this.app.dispatch(thunk);
      }
    } catch (error) {
      assert.ok(error instanceof ValidationError, error);
    }
  }

  private openEvent(index) {
    const eventId = pickItem(Object.keys(this.app.state.events), index);
    if (eventId && eventId !== this.app.eventId) {
      this.tracker.markEventClosed();
    }
    if (eventId) {
      void this.app.dispatch(openEvent(eventId));
    }
  }

  /** Retries a failed load and opens an event, as a user would, so that most steps apply. */
  private async retryLoads(step) {
    if (this.app.state.launch.status === 'failed') {
      void this.app.dispatch(launchApp());
      await this.settle();
    }
    const { launch, openEvent } = this.app.state;
    if (launch.status === 'ready' && ['closed', 'failed'].includes(openEvent.status)) {
      this.openEvent(step.index);
      await this.settle();
    }
  }

  /** Lets the app run until it is idle, held or killed, and checks its state. */
  private async settle() {
    await drainMicrotasks();
    this.tracker.applySettledMutations();
    const { state } = this.app;
    if (state.launch.status === 'ready') {
      assertStateMatchesModel(state, this.tracker.model);
      assertCartsAreCurrent(state, this.tracker.soldCartIds);
    } else {
      assert.equal(this.storage.writeCallCount, 0, 'The app wrote before its launch succeeded');
    }
    if (this.storage.isKilled) {
      await this.relaunch();
    }
  }

  /** Discards the running app, checks what it stored, and launches a new one. */
  private async relaunch() {
    jest.clearAllTimers();
    this.tracker.recover(await readStoredModel(this.storage.values));
    jest.clearAllTimers();
    this.storage.reset();
    this.app = new TestApp(this.storage);
    void this.app.dispatch(launchApp());
    await this.settle();
  }

  /** Relaunches after all writes could finish, so the carts and settings must survive too. */
  private async restart() {
    this.storage.clearFaults();
    await this.settle();
    await this.app.dispatch(launchApp());
    await this.app.dispatch(flushPersistedState());
    await this.settle();
    assert.equal(this.tracker.pendingCount, 0, 'A mutation never settled');
    const { carts, settings } = this.app.state;
    await this.relaunch();
    assert.deepEqual(this.app.state.carts, carts);
    assert.deepEqual(this.app.state.settings, settings);
  }
}
