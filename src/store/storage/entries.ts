import { groupBy } from '../../utils/collections';
import { hasShape, isNumber, isString } from '../../utils/guards';
import {
  isStructureRecord,
  type RecordByType,
  type RecordType,
  type TypedRecord,
} from '../../utils/records/recordTypes';
import { indexNewAdditions } from './additionIndex';
import { appendItems, getPageSlot, readPages } from './pagedList';
import { type RecordTransition, updatePoolIndexes } from './poolIndex';
import { getPropertyPrefix } from './propertyState';
import { type Entry, getShardList, getShardName, getVisibleRecord, listRecords } from './shards';
import type { Transaction } from './Transaction';
import type { Slot } from './ValueStore';

/** A record touches at most six keys, and the device takes fewer than 999 in one atomic write. */
export const MAX_RECORDS_PER_TRANSACTION = 150;

export interface RecordKey {
  type: RecordType;
  id: string;
}

/** Where an entry is stored. An edit can move a record to another month, so its content does not tell. */
interface Location {
  shardName: string;
  pageIndex: number;
}

interface LocatedEntry {
  entry: Entry;
  location: Location | null;
}

const isLocation = hasShape<Location>({ shardName: isString, pageIndex: isNumber });

function getLocationSlot(propertyId: string, { type, id }: RecordKey): Slot<Location> {
  return { key: `${getPropertyPrefix(propertyId)}${type}/${id}`, isValid: isLocation };
}

function getLocatedPageSlot(propertyId: string, { shardName, pageIndex }: Location): Slot<Entry[]> {
  return getPageSlot(getShardList(propertyId, shardName), pageIndex);
}

function formatKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}

export function getRecordKey({ type, record }: TypedRecord): RecordKey {
  return { type, id: record.id };
}

/** Returns an entry for each of `keys`. That of an unknown record has neither version. */
async function locateEntries(
  transaction: Transaction,
  propertyId: string,
  keys: RecordKey[],
): Promise<LocatedEntry[]> {
  const locations = await transaction.readMany(keys.map((key) => getLocationSlot(propertyId, key)));
  const pageSlots = locations.flatMap((location) =>
    location ? [getLocatedPageSlot(propertyId, location)] : [],
  );
  const distinctSlots = [...new Map(pageSlots.map((slot) => [slot.key, slot])).values()];
  const storedEntries = (await readPages(transaction, distinctSlots)).flat();
  const entriesByKey = new Map(storedEntries.map((entry) => [formatKey(entry), entry]));
  return keys.map(({ type, id }, index) => ({
    location: locations[index] ?? null,
    entry: entriesByKey.get(formatKey({ type, id })) ?? {
      type,
      id,
      synced: null,
      pending: null,
      pendingChangeId: null,
      generation: 0,
    },
  }));
}

/** Returns the visible records of those `ids` that exist, deleted ones included. */
export async function readRecords<Type extends RecordType>(
  transaction: Transaction,
  propertyId: string,
  type: Type,
  ids: string[],
): Promise<RecordByType[Type][]> {
  const keys = ids.map((id) => ({ type, id }));
  const locatedEntries = await locateEntries(transaction, propertyId, keys);
  return listRecords(
    locatedEntries.map(({ entry }) => entry),
    type,
  );
}

interface EntryEdit extends LocatedEntry {
  nextEntry: Entry;
  /** Null if the entry is removed. */
  nextShardName: string | null;
}

/** Replaces the entries that stay in their shard, and takes out those that leave it. */
async function rewritePages(transaction: Transaction, propertyId: string, edits: EntryEdit[]): Promise<void> {
  const editsByEntry = new Map(edits.map((edit) => [formatKey(edit.entry), edit]));
  const slots = edits.flatMap(({ location }) => (location ? [getLocatedPageSlot(propertyId, location)] : []));
  for (const slot of new Map(slots.map((pageSlot) => [pageSlot.key, pageSlot])).values()) {
    const page = (await readPages(transaction, [slot])).flat();
    const nextPage = page.flatMap((entry) => {
      const edit = editsByEntry.get(formatKey(entry));
      if (!edit) {
        return [entry];
      }
      return edit.nextShardName === edit.location?.shardName ? [edit.nextEntry] : [];
    });
    transaction.write(slot, nextPage);
  }
}

/** Appends the entries that are new to their shard, and records their locations. */
async function relocateEntries(
  transaction: Transaction,
  propertyId: string,
  edits: EntryEdit[],
): Promise<void> {
  const moves = edits.filter(
    ({ location, nextShardName }) => nextShardName !== (location?.shardName ?? null),
  );
  for (const [shardName, shardMoves] of groupBy(moves, ({ nextShardName }) => nextShardName ?? '')) {
    const entries = shardMoves.map(({ nextEntry }) => nextEntry);
    if (shardName === '') {
      entries.forEach((entry) => transaction.write(getLocationSlot(propertyId, entry), null));
    } else {
      const placements = await appendItems(transaction, getShardList(propertyId, shardName), entries);
      placements.forEach(({ item, pageIndex }) =>
        transaction.write(getLocationSlot(propertyId, item), { shardName, pageIndex }),
      );
    }
  }
}

function reportStructureChanges({ update }: Transaction, transitions: RecordTransition[]): void {
  for (const { before, after } of transitions) {
    if (after && isStructureRecord(after)) {
      update.savedStructure.push(after);
    } else if (before && isStructureRecord(before)) {
      update.removedStructure.push(before);
    }
  }
}

/** A step of `updateEntries`. `apply` returns its argument to leave the entry as it is. */
export interface EntryUpdate extends RecordKey {
  apply(entry: Entry): Entry;
}

/** The only way to change records. Applies `updates` in order, and keeps every index in step. */
export async function updateEntries(
  transaction: Transaction,
  propertyId: string,
  updates: EntryUpdate[],
): Promise<void> {
  const updatesByKey = groupBy(updates, formatKey);
  const distinctKeys = [...updatesByKey.values()].flatMap((group) => group.slice(0, 1));
  const edits = (await locateEntries(transaction, propertyId, distinctKeys)).flatMap(
    ({ entry, location }) => {
      const entryUpdates = updatesByKey.get(formatKey(entry)) ?? [];
      const nextEntry = entryUpdates.reduce((current, update) => update.apply(current), entry);
      const before = getVisibleRecord(entry);
      const after = getVisibleRecord(nextEntry);
      const nextShardName = after && getShardName(after);
      return nextEntry === entry ? [] : [{ entry, location, nextEntry, nextShardName, before, after }];
    },
  );
  await rewritePages(transaction, propertyId, edits);
  await relocateEntries(transaction, propertyId, edits);

  const transitions = edits.filter(({ before, after }) => before?.record !== after?.record);
  await indexNewAdditions(transaction, propertyId, transitions);
  await updatePoolIndexes(transaction, propertyId, transitions);
  reportStructureChanges(transaction, transitions);
}
