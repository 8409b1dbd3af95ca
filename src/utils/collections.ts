/** Returns consecutive slices of `items`, each with at most `batchSize` elements. */
export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Keeps the order of `items` within each group. */
export function groupBy<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function mapValues<Key extends string, Value, Result>(
  object: Record<Key, Value>,
  transform: (value: Value) => Result,
): Record<Key, Result> {
  const entries = Object.entries<Value>(object).map(([key, value]) => [key, transform(value)]);
  return Object.fromEntries(entries) as Record<Key, Result>;
}

/** Compares by code unit, which orders ISO 8601 instants and is much faster than `localeCompare`. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Compares two JSON values whose object keys are in the same order. */
export function isSameJson(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}
