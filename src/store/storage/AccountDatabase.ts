import type { KeyValueDatabase } from '../../utils/platform/ports';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { createChunkedDatabase } from './chunkedDatabase';
import { migrateDatabase } from './migrations';
import { readSnapshot } from './snapshot';
import type { StateUpdate } from './stateUpdate';
import { StorageError } from './StorageError';
import { Transaction } from './Transaction';
import { ValueStore } from './ValueStore';

/** One account's records and outbox. Transactions run one at a time. */
export class AccountDatabase {
  private readonly enqueue = createSerialQueue();
  private isOpen = true;

  private constructor(
    private readonly valueStore: ValueStore,
    private readonly onUpdate: (update: StateUpdate) => void,
  ) {}

  /**
   * Passes the start-up state to `onUpdate`, and later the changes of each commit. After a failed or invalid
   * read it throws, so there is no instance that could write over the data.
   */
  static async open(
    deviceDatabase: KeyValueDatabase,
    onUpdate: (update: StateUpdate) => void,
  ): Promise<AccountDatabase> {
    const database = createChunkedDatabase(deviceDatabase);
    await migrateDatabase(database);
    const valueStore = new ValueStore(database);
    onUpdate(await readSnapshot(new Transaction(valueStore)));
    return new AccountDatabase(valueStore, onUpdate);
  }

  get isClosed(): boolean {
    return !this.isOpen;
  }

  /** Resolves after the writes of `work` are durable. If it rejects, nothing was written. */
  transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.runWhileOpen(async () => {
      const transaction = new Transaction(this.valueStore);
      const result = await work(transaction);
      if (await transaction.commit()) {
        this.onUpdate(transaction.update);
      }
      return result;
    });
  }

  removeByPrefix(prefix: string): Promise<void> {
    return this.runWhileOpen(() => this.valueStore.removeByPrefix(prefix));
  }

  /** Lets the queued transactions finish, and refuses later ones. */
  close(): Promise<void> {
    return this.enqueue(() => {
      this.isOpen = false;
      return Promise.resolve();
    });
  }

  private runWhileOpen<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.enqueue(() =>
      this.isOpen ? task() : Promise.reject(new StorageError('The account database is closed')),
    );
  }
}
