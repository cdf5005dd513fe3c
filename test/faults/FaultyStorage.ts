import { createMemoryStorage } from '../../dev/memoryStorage';

export const FAULTS = ['fail', 'hold', 'killBefore', 'killAfter'];

export class InjectedError extends Error {}

/** Storage that applies a scheduled fault to a call. A killed call never returns. */
export class FaultyStorage {
  isKilled = false;
  isDiskFull = false;
  writeCallCount = 0;
  private callCount = 0;
  private readonly faultsByCallIndex = new Map();
  private heldCalls = [];
  private readonly memoryStorage;

  constructor(
    readonly values: Map<string, string>,
    private readonly onFault: (fault: string) => void,
  ) {
    this.memoryStorage = createMemoryStorage(values);
  }

  getItems(keys) {
    return this.runCall(() => this.memoryStorage.getItems(keys));
  }

  setItems(entries) {
    this.writeCallCount += 1;
    return this.runCall(() => {
      if (this.isDiskFull) {
        throw new InjectedError('database or disk is full');
      }
      return this.memoryStorage.setItems(entries);
    });
  }

  removeItems(keys) {
    this.writeCallCount += 1;
    return this.runCall(() => this.memoryStorage.removeItems(keys));
  }

  scheduleFault(fault, callOffset) {
    this.faultsByCallIndex.set(this.callCount + callOffset, fault);
  }

  releaseHeldCalls() {
    this.heldCalls.forEach(release => release());
    this.heldCalls = [];
  }

  clearFaults() {
    this.faultsByCallIndex.clear();
    this.isDiskFull = false;
    this.releaseHeldCalls();
  }

  /** Prepares for a new process: held calls are lost, and scheduled faults reach its launch. */
  reset() {
    this.isKilled = false;
    this.writeCallCount = 0;
    this.heldCalls = [];
  }

  private async runCall(call) {
    const fault = this.faultsByCallIndex.get(this.callCount++);
    if (fault) {
      this.onFault(fault);
    }
    switch (fault) {
      case 'fail':
        throw new InjectedError('disk I/O error');
      case 'hold':
        await new Promise(release => this.heldCalls.push(release));
        return call();
      case 'killBefore':
        return this.kill();
      case 'killAfter':
        await call();
        return this.kill();
      default:
        return call();
    }
  }

  private kill() {
    this.isKilled = true;
    return new Promise(() => {});
  }
}
