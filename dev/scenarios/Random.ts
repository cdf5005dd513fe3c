/** A seeded pseudorandom number generator (a 32-bit linear congruential generator). */
export class Random {
  constructor(private state: number) {}

  /** Returns a number from 0 up to, but not including, 1. */
  getFraction(): number {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return this.state / 2 ** 32;
  }

  /** Returns an integer from `minimum` to `maximum`, both included. */
  getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.getFraction() * (maximum - minimum + 1));
  }

  pickItem<T>(items: readonly T[]): T {
    const item = items[this.getInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new RangeError('items must not be empty');
    }
    return item;
  }

  shuffleItems<T>(items: readonly T[]): T[] {
    return items
      .map(item => ({ item, sortKey: this.getFraction() }))
      .sort((a, b) => a.sortKey - b.sortKey)
      .map(({ item }) => item);
  }

  /** Returns an ID in UUID format, so that stored values have their real size. */
  generateId(): string {
    const getGroup = (digitCount: number) =>
      this.getInteger(0, 16 ** digitCount - 1)
        .toString(16)
        .padStart(digitCount, '0');
    return [getGroup(8), getGroup(4), getGroup(4), getGroup(4), getGroup(6) + getGroup(6)].join(
      '-',
    );
  }
}
