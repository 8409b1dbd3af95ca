import { type Guard, hasShape, isNumber } from '../../utils/guards';
import { StorageError } from './StorageError';
import type { Transaction } from './Transaction';
import type { Slot } from './ValueStore';

/** Bounds the cost of a write: it rewrites one page, however long the list is. */
const PAGE_SIZE = 50;

/** A list that is stored as numbered pages, with a header under `key`. */
export interface PagedList<Item> {
  key: string;
  isPage: Guard<Item[]>;
}

interface Header {
  firstPage: number;
  /** One past the last page. */
  endPage: number;
}

const EMPTY_HEADER: Header = { firstPage: 0, endPage: 0 };
const isHeader = hasShape<Header>({ firstPage: isNumber, endPage: isNumber });

function getHeaderSlot({ key }: PagedList<unknown>): Slot<Header> {
  return { key, isValid: isHeader };
}

export function getPageSlot<Item>(list: PagedList<Item>, pageIndex: number): Slot<Item[]> {
  return { key: `${list.key}/${pageIndex}`, isValid: list.isPage };
}

function listPageSlots<Item>(list: PagedList<Item>, { firstPage, endPage }: Header): Slot<Item[]>[] {
  return Array.from({ length: endPage - firstPage }, (_, offset) => getPageSlot(list, firstPage + offset));
}

async function readHeader(transaction: Transaction, list: PagedList<unknown>): Promise<Header> {
  return (await transaction.read(getHeaderSlot(list))) ?? EMPTY_HEADER;
}

/** Throws for a missing page: treating it as empty would hide lost data. */
export async function readPages<Item>(transaction: Transaction, slots: Slot<Item[]>[]): Promise<Item[][]> {
  const pages = await transaction.readMany(slots);
  return pages.map((page, index) => {
    if (!page) {
      throw new StorageError(`Page "${slots[index]?.key}" is missing`);
    }
    return page;
  });
}

async function readPage<Item>(transaction: Transaction, slot: Slot<Item[]>): Promise<Item[]> {
  return (await readPages(transaction, [slot])).flat();
}

/** Returns the items of all `lists`, with two reads from the device. */
export async function readLists<Item>(transaction: Transaction, lists: PagedList<Item>[]): Promise<Item[]> {
  const headers = await transaction.readMany(lists.map(getHeaderSlot));
  const slots = lists.flatMap((list, index) => listPageSlots(list, headers[index] ?? EMPTY_HEADER));
  return (await readPages(transaction, slots)).flat();
}

export async function readFirstItems<Item>(
  transaction: Transaction,
  list: PagedList<Item>,
  maxCount: number,
): Promise<Item[]> {
  const { firstPage, endPage } = await readHeader(transaction, list);
  const items: Item[] = [];
  for (let pageIndex = firstPage; pageIndex < endPage && items.length < maxCount; pageIndex += 1) {
    items.push(...(await readPage(transaction, getPageSlot(list, pageIndex))));
  }
  return items.slice(0, maxCount);
}

/** Returns each item with the index of the page that holds it. */
export async function appendItems<Item>(
  transaction: Transaction,
  list: PagedList<Item>,
  items: Item[],
): Promise<{ item: Item; pageIndex: number }[]> {
  const { firstPage, endPage } = await readHeader(transaction, list);
  const isEmpty = firstPage === endPage;
  let pageIndex = isEmpty ? endPage : endPage - 1;
  let page = isEmpty ? [] : await readPage(transaction, getPageSlot(list, pageIndex));
  return items.map((item) => {
    if (page.length >= PAGE_SIZE) {
      pageIndex += 1;
      page = [];
    }
    page = [...page, item];
    transaction.write(getPageSlot(list, pageIndex), page);
    transaction.write(getHeaderSlot(list), { firstPage, endPage: pageIndex + 1 });
    return { item, pageIndex };
  });
}

/** Removes and returns the items with `changeIds`. It searches from the front, where they normally are. */
export async function removeChanges<Item extends { changeId: string }>(
  transaction: Transaction,
  list: PagedList<Item>,
  changeIds: string[],
): Promise<Item[]> {
  const removableIds = new Set(changeIds);
  const header = await readHeader(transaction, list);
  const removedItems: Item[] = [];
  let { firstPage } = header;
  for (let index = firstPage; index < header.endPage && removedItems.length < removableIds.size; index += 1) {
    const slot = getPageSlot(list, index);
    const page = await readPage(transaction, slot);
    const keptItems = page.filter(({ changeId }) => !removableIds.has(changeId));
    removedItems.push(...page.filter(({ changeId }) => removableIds.has(changeId)));
    if (keptItems.length === 0 && index === firstPage) {
      transaction.write(slot, null);
      firstPage += 1;
    } else if (keptItems.length < page.length) {
      transaction.write(slot, keptItems);
    }
  }
  transaction.write(getHeaderSlot(list), { ...header, firstPage });
  return removedItems;
}
