import type { KeyValueDatabase, KeyValueStorage, SecureStorage } from '../../src/utils/platform/ports';

const MAX_KEYS_PER_CALL = 998;
const MAX_VALUE_BYTES = 500_000;

export interface DiskAccess {
  kind: 'read' | 'write';
  /** `keychain` for the secure storage. */
  databaseName: string;
  keys: string[];
}

/** Throws to make the access fail. */
export type AccessHook = (access: DiskAccess) => void | Promise<void>;

/** What a phone keeps across restarts. It enforces the limits of the real storage. */
export class FakeDisk {
  readonly totals = { readLength: 0, writtenLength: 0, writeCount: 0 };
  onAccess: AccessHook | null = null;
  private readonly databases = new Map<string, Map<string, string>>();

  /** Returns the live contents, which a test may inspect or corrupt. */
  getValues(databaseName: string): Map<string, string> {
    const values = this.databases.get(databaseName) ?? new Map<string, string>();
    this.databases.set(databaseName, values);
    return values;
  }

  /** Fails each access of `kind` to a database whose name starts with `namePrefix`, until `repair`. */
  failAccess(kind: DiskAccess['kind'], namePrefix = 'account'): void {
    this.onAccess = (access) => {
      if (access.kind === kind && access.databaseName.startsWith(namePrefix)) {
        throw new Error(`Simulated ${kind} failure`);
      }
    };
  }

  repair(): void {
    this.onAccess = null;
  }

  /** `onProcessAccess` runs before each access through the returned ports. */
  createPorts(onProcessAccess: AccessHook): {
    keyValueStorage: KeyValueStorage;
    secureStorage: SecureStorage;
  } {
    const keychain = this.openDatabase('keychain', onProcessAccess);
    return {
      keyValueStorage: { openDatabase: (name) => this.openDatabase(name, onProcessAccess) },
      secureStorage: {
        getItem: async (key) => (await keychain.getMany([key]))[key] ?? null,
        setItem: (key, value) => keychain.setMany({ [key]: value }),
        removeItem: (key) => keychain.removeMany([key]),
      },
    };
  }

  private openDatabase(databaseName: string, onProcessAccess: AccessHook): KeyValueDatabase {
    const values = this.getValues(databaseName);
    const access = async <Result>(
      kind: DiskAccess['kind'],
      keys: string[],
      run: () => Result,
    ): Promise<Result> => {
      await onProcessAccess({ kind, databaseName, keys });
      await this.onAccess?.({ kind, databaseName, keys });
      if (keys.length > MAX_KEYS_PER_CALL) {
        throw new Error(`A call has ${keys.length} keys; the limit is ${MAX_KEYS_PER_CALL}`);
      }
      return run();
    };
    return {
      getMany: (keys) => access('read', keys, () => this.readValues(values, keys)),
      setMany: (entries) => access('write', Object.keys(entries), () => this.writeValues(values, entries)),
      removeMany: (keys) => access('write', keys, () => keys.forEach((key) => values.delete(key))),
      getAllKeys: () => access('read', [], () => [...values.keys()]),
      clear: () => access('write', [], () => values.clear()),
    };
  }

  private readValues(values: Map<string, string>, keys: string[]): Record<string, string | null> {
    this.totals.readLength += keys.reduce((sum, key) => sum + (values.get(key)?.length ?? 0), 0);
    return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
  }

  private writeValues(values: Map<string, string>, entries: Record<string, string>): void {
    const writes = Object.entries(entries);
    if (
      writes.some(
        ([, text]) => text.length > MAX_VALUE_BYTES / 3 && Buffer.byteLength(text) > MAX_VALUE_BYTES,
      )
    ) {
      throw new Error(`A value exceeds ${MAX_VALUE_BYTES} bytes`);
    }
    this.totals.writeCount += 1;
    for (const [key, text] of writes) {
      this.totals.writtenLength += text.length;
      values.set(key, text);
    }
  }
}
