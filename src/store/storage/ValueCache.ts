/** In characters of JSON: about 4,000 readings. */
const MAX_TOTAL_SIZE = 3_000_000;

/** Parsed values by key. Evicts the least recently used ones above a fixed total size. */
export class ValueCache {
  private readonly items = new Map<string, { value: unknown; size: number }>();
  private totalSize = 0;

  /** Returns undefined for a key that is not cached. */
  get(key: string): unknown {
    const item = this.items.get(key);
    if (item) {
      this.items.delete(key);
      this.items.set(key, item);
    }
    return item?.value;
  }

  set(key: string, value: unknown, textLength: number): void {
    this.delete(key);
    const size = key.length + textLength;
    this.items.set(key, { value, size });
    this.totalSize += size;
  }

  /** Call after a batch of `set` calls: finding the oldest key is not free in a Map with many deletions. */
  evictExcess(): void {
    for (const key of this.items.keys()) {
      if (this.totalSize <= MAX_TOTAL_SIZE) {
        return;
      }
      this.delete(key);
    }
  }

  clear(): void {
    this.items.clear();
    this.totalSize = 0;
  }

  private delete(key: string): void {
    this.totalSize -= this.items.get(key)?.size ?? 0;
    this.items.delete(key);
  }
}
