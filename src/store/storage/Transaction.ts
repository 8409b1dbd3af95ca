import { createEmptyUpdate, type StateUpdate } from './stateUpdate';
import type { Slot, SlotWrite, ValueStore } from './ValueStore';

/** Collects writes for one atomic commit. Its reads see its own writes. */
export class Transaction {
  /** What the Redux state must learn after the commit. */
  readonly update: StateUpdate = createEmptyUpdate();
  private readonly writes = new Map<string, SlotWrite>();

  constructor(private readonly valueStore: ValueStore) {}

  async read<Value>(slot: Slot<Value>): Promise<Value | null> {
    const [value = null] = await this.readMany([slot]);
    return value;
  }

  /** Returns the values in the order of `slots`, with null for an absent one. */
  async readMany<Value>(slots: Slot<Value>[]): Promise<(Value | null)[]> {
    const storedValues = await this.valueStore.readMany(slots.filter(({ key }) => !this.writes.has(key)));
    return slots.map(({ key }) => {
      const write = this.writes.get(key);
      return (write ? write.value : storedValues.get(key)) as Value | null;
    });
  }

  /** A null `value` removes the key. */
  write<Value>(slot: Slot<Value>, value: Value | null): void {
    this.writes.set(slot.key, { slot, value });
  }

  /** Returns whether there was anything to write. */
  async commit(): Promise<boolean> {
    if (this.writes.size === 0) {
      return false;
    }
    await this.valueStore.writeMany([...this.writes.values()]);
    return true;
  }
}
