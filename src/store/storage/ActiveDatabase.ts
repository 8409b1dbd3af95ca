import type { KeyValueDatabase, KeyValueStorage } from '../../utils/platform/ports';
import { AccountDatabase } from './AccountDatabase';
import type { StateUpdate } from './stateUpdate';
import { StorageError } from './StorageError';

/** Holds the database of the signed-in account. Each account has its own, so none sees another's changes. */
export class ActiveDatabase {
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

  async open(userId: string): Promise<void> {
    await this.close();
    this.database = await AccountDatabase.open(this.getDeviceDatabase(userId), this.onUpdate);
  }

  async close(): Promise<void> {
    await this.database?.close();
    this.database = null;
  }

  async erase(userId: string): Promise<void> {
    await this.close();
    await this.getDeviceDatabase(userId).clear();
  }

  private getDeviceDatabase(userId: string): KeyValueDatabase {
    return this.keyValueStorage.openDatabase(`account-${userId}`);
  }
}
