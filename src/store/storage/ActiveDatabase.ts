import { createSerialQueue } from '../../utils/createSerialQueue';
import type { KeyValueDatabase, KeyValueStorage } from '../../utils/platform/ports';
import { AccountDatabase } from './AccountDatabase';
import type { StateUpdate } from './stateUpdate';
import { StorageError } from './StorageError';

/** Holds the database of the signed-in account. Each account has its own, so none sees another's changes. */
export class ActiveDatabase {
  /** Two open instances, each with its own cache, would overwrite each other's writes. */
  private readonly enqueue = createSerialQueue();
  private database: AccountDatabase | null = null;

  constructor(
    private readonly keyValueStorage: KeyValueStorage,
    private readonly onUpdate: (update: StateUpdate) => void,
  ) {}

  get isOpen(): boolean {
    return this.database !== null;
  }

  get(): AccountDatabase {
    if (!this.database) {
      throw new StorageError('No account database is open');
    }
    return this.database;
  }

  open(userId: string): Promise<void> {
    return this.enqueue(async () => {
      await this.closeDatabase();
      this.database = await AccountDatabase.open(this.getDeviceDatabase(userId), this.onUpdate);
    });
  }

  close(): Promise<void> {
    return this.enqueue(() => this.closeDatabase());
  }

  erase(userId: string): Promise<void> {
    return this.enqueue(async () => {
      await this.closeDatabase();
      await this.getDeviceDatabase(userId).clear();
    });
  }

  private async closeDatabase(): Promise<void> {
    await this.database?.close();
    this.database = null;
  }

  private getDeviceDatabase(userId: string): KeyValueDatabase {
    return this.keyValueStorage.openDatabase(`account-${userId}`);
  }
}
