/** A seeded generator (mulberry32), so a seed always gives the same schedule. */
export class Random {
  constructor(private state: number) {}

  /** Returns a number from 0 up to 1. */
  getFraction(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Returns an integer from 0 to `limit` - 1. */
  getInteger(limit: number): number {
    return Math.floor(this.getFraction() * limit);
  }

  isHit(probability: number): boolean {
    return this.getFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.getInteger(items.length)];
  }
}
