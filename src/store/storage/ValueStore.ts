import type { Guard } from '../../utils/guards';
import type { KeyValueDatabase } from '../../utils/platform/ports';
import { StorageError } from './StorageError';
import { ValueCache } from './ValueCache';

/** A key, and the schema of the value under it. */
export interface Slot<Value> {
  key: string;
  isValid: Guard<Value>;
}

/** A null `value` removes the key. */
export interface SlotWrite {
  slot: Slot<unknown>;
  value: unknown;
}

function checkValue({ slot, value }: SlotWrite): void {
  if (value !== null && !slot.isValid(value)) {
    throw new StorageError(`The value of "${slot.key}" does not match its schema`);
  }
}

/** Reads and writes schema-checked JSON values through a bounded cache. Values must not be mutated. */
export class ValueStore {
  private readonly cache = new ValueCache();

  constructor(private readonly database: KeyValueDatabase) {}

  /** Returns the value of each slot by key, with null for an absent one. */
  async readMany(slots: Slot<unknown>[]): Promise<Map<string, unknown>> {
    const values = new Map(slots.map(({ key }) => [key, this.cache.get(key)]));
    const uncachedSlots = slots.filter(({ key }) => values.get(key) === undefined);
    try {
      const texts = await this.database.getMany(uncachedSlots.map(({ key }) => key));
      for (const slot of uncachedSlots) {
        const text = texts[slot.key] ?? 'null';
        const value: unknown = JSON.parse(text);
        checkValue({ slot, value });
        this.cache.set(slot.key, value, text.length);
        values.set(slot.key, value);
      }
    } catch (cause) {
      throw new StorageError('Reading from local storage failed', cause);
    } finally {
      this.cache.evictExcess();
    }
    return values;
  }

  /** Applies all of `writes` or none. An invalid value is refused here, where it cannot yet block a read. */
  async writeMany(writes: SlotWrite[]): Promise<void> {
    writes.forEach(checkValue);
    const encodedWrites = writes.map(({ slot, value }) => ({
      key: slot.key,
      value,
      text: JSON.stringify(value),
    }));
    try {
      await this.database.setMany(Object.fromEntries(encodedWrites.map(({ key, text }) => [key, text])));
    } catch (cause) {
      throw new StorageError('Writing to local storage failed', cause);
    }
    encodedWrites.forEach(({ key, value, text }) => this.cache.set(key, value, text.length));
    this.cache.evictExcess();

    // No call combines a set with a remove. A stored `null` already reads as absent, so this only frees space.
    const removedKeys = encodedWrites.filter(({ value }) => value === null).map(({ key }) => key);
    await this.database.removeMany(removedKeys).catch(() => undefined);
  }

  /** Not atomic: the caller repeats it after a failure. */
  async removeByPrefix(prefix: string): Promise<void> {
    this.cache.clear();
    try {
      const keys = await this.database.getAllKeys();
      await this.database.removeMany(keys.filter((key) => key.startsWith(prefix)));
    } catch (cause) {
      throw new StorageError(`Removing the keys under "${prefix}" failed`, cause);
    }
  }
}
