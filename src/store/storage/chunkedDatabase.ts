import { splitIntoBatches } from '../../utils/collections';
import type { KeyValueDatabase } from '../../utils/platform/ports';
import { StorageError } from './StorageError';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays under 500 KB. */
const MAX_CHUNK_LENGTH = 160_000;
const MAX_KEYS_PER_CALL = 900;
/** Starts the value of a chunked key, followed by the chunk count. No JSON text starts this way. */
const HEADER_PREFIX = 'chunks:';

function getChunkKey(key: string, chunkIndex: number): string {
  return `${key}/chunk/${chunkIndex}`;
}

function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_CHUNK_LENGTH;
    // A surrogate pair that is split in two does not survive the conversion to UTF-8.
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function encodeValue(key: string, text: string): [string, string][] {
  if (text.length <= MAX_CHUNK_LENGTH) {
    return [[key, text]];
  }
  const chunks = splitText(text);
  return [
    [key, `${HEADER_PREFIX}${chunks.length}`],
    ...chunks.map((chunk, index): [string, string] => [getChunkKey(key, index), chunk]),
  ];
}

async function joinChunks(database: KeyValueDatabase, key: string, header: string): Promise<string> {
  const chunkCount = Number(header.slice(HEADER_PREFIX.length));
  const chunkKeys = Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, index));
  const chunksByKey = await database.getMany(chunkKeys);
  const chunks = chunkKeys.map((chunkKey) => chunksByKey[chunkKey] ?? null);
  if (chunks.includes(null)) {
    throw new StorageError(`A chunk of "${key}" is missing`);
  }
  return chunks.join('');
}

/**
 * Lifts two limits of the device's database: a value may have any length, and a read or a removal may have
 * any number of keys. `setMany` stays one atomic call.
 */
export function createChunkedDatabase(database: KeyValueDatabase): KeyValueDatabase {
  return {
    async getMany(keys) {
      const texts: Record<string, string | null> = {};
      for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
        for (const [key, text] of Object.entries(await database.getMany(batch))) {
          texts[key] = text?.startsWith(HEADER_PREFIX) ? await joinChunks(database, key, text) : text;
        }
      }
      return texts;
    },
    setMany: (texts) =>
      database.setMany(
        Object.fromEntries(Object.entries(texts).flatMap(([key, text]) => encodeValue(key, text))),
      ),
    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
        await database.removeMany(batch);
      }
    },
    getAllKeys: () => database.getAllKeys(),
    clear: () => database.clear(),
  };
}
