import { createChunkedDatabase } from '../../../src/store/storage/chunkedDatabase';
import { migrateDatabase, type Migration } from '../../../src/store/storage/migrations';
import { ValueCache } from '../../../src/store/storage/ValueCache';
import { createFakePlatform } from '../../fakes/createFakePlatform';

function openDatabase() {
  const { disk, keyValueStorage } = createFakePlatform();
  return {
    values: disk.getValues('test'),
    database: createChunkedDatabase(keyValueStorage.openDatabase('test')),
  };
}

describe('a value above the size limit', () => {
  const text = `水${'🏊'.repeat(400_000)}`;

  it('is read back whole after each chunk went through UTF-8', async () => {
    const { values, database } = openDatabase();
    await database.setMany({ key: text });
    values.forEach((chunk, key) => values.set(key, Buffer.from(chunk).toString()));

    expect((await database.getMany(['key'])).key === text).toBe(true);
  });

  it('is an error if a chunk is missing', async () => {
    const { values, database } = openDatabase();
    await database.setMany({ key: text });
    values.delete('key/chunk/1');

    await expect(database.getMany(['key'])).rejects.toThrow('A chunk of "key" is missing');
  });
});

describe('migrations', () => {
  const first: Migration = () => Promise.resolve({ value: 'first' });
  const second: Migration = async (database) => ({
    value: `${(await database.getMany(['value'])).value}, second`,
  });

  it('run once each, in order', async () => {
    const { values, database } = openDatabase();
    await migrateDatabase(database, [first]);

    await migrateDatabase(database, [first, second]);
    await migrateDatabase(database, [first, second]);

    expect(Object.fromEntries(values)).toEqual({ formatVersion: '2', value: 'first, second' });
  });

  it('leave the last complete format after a failure', async () => {
    const { values, database } = openDatabase();

    await expect(
      migrateDatabase(database, [first, () => Promise.reject(new Error('Failed'))]),
    ).rejects.toThrow();

    expect(Object.fromEntries(values)).toEqual({ formatVersion: '1', value: 'first' });
  });
});

it('evicts the least recently used value from a full cache', () => {
  const cache = new ValueCache();
  ['a', 'b', 'c'].forEach((key) => cache.set(key, key, 1_200_000));
  cache.get('a');

  cache.evictExcess();

  expect(['a', 'b', 'c'].map((key) => cache.get(key))).toEqual(['a', undefined, 'c']);
});
