import type { KeyValueDatabase } from '../../utils/platform/ports';
import { ACCOUNT_SLOT, INITIAL_ACCOUNT_STATE } from './accountState';
import { StorageError } from './StorageError';

const VERSION_KEY = 'formatVersion';

/**
 * Returns the values to write in one call with the new format version. A migration that is too large for one
 * call writes the rest itself, and must then be safe to repeat.
 */
export type Migration = (database: KeyValueDatabase) => Promise<Record<string, string>>;

async function initializeDatabase(database: KeyValueDatabase): Promise<Record<string, string>> {
  if ((await database.getAllKeys()).length > 0) {
    throw new StorageError(`The database has values but no "${VERSION_KEY}"`);
  }
  return { [ACCOUNT_SLOT.key]: JSON.stringify(INITIAL_ACCOUNT_STATE) };
}

/** The migration at index `n` turns format version `n` into `n + 1`. Append only. */
const MIGRATIONS: Migration[] = [initializeDatabase];

/** Brings `database` to the latest format. Throws for a format that a newer app wrote. */
export async function migrateDatabase(database: KeyValueDatabase, migrations = MIGRATIONS): Promise<void> {
  const versionText = (await database.getMany([VERSION_KEY]))[VERSION_KEY] ?? '0';
  const storedVersion = Number(versionText);
  if (!/^\d+$/.test(versionText) || storedVersion > migrations.length) {
    throw new StorageError(
      `Format version "${versionText}" is not supported; the latest is ${migrations.length}`,
    );
  }
  for (const [index, migrate] of migrations.slice(storedVersion).entries()) {
    const values = await migrate(database);
    await database.setMany({ ...values, [VERSION_KEY]: String(storedVersion + index + 1) });
  }
}
