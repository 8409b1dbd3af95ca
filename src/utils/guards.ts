/**
 * Type guards for stored JSON. They replace yup here because they run on every record that is read or
 * written, and yup allocates a result for each field.
 */
export type Guard<Value> = (value: unknown) => value is Value;

/** One check for each field of `Value`, so a new field does not compile until it has a check. */
export type Shape<Value> = { [Field in keyof Value]-?: (value: unknown) => boolean };

export function isString(value: unknown): value is string {
  return typeof value === 'string';
}

/** Excludes NaN and infinity, which JSON would store as null. */
export function isNumber(value: unknown): value is number {
  return Number.isFinite(value);
}

export function isBoolean(value: unknown): value is boolean {
  return typeof value === 'boolean';
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isNullOr<Value>(isValue: Guard<Value>): Guard<Value | null> {
  return (value) => value === null || isValue(value);
}

export function isArrayOf<Item>(isItem: Guard<Item>): Guard<Item[]> {
  return (value): value is Item[] => Array.isArray(value) && value.every(isItem);
}

export function isDictionaryOf<Item>(isItem: Guard<Item>): Guard<Record<string, Item>> {
  return (value): value is Record<string, Item> => isObject(value) && Object.values(value).every(isItem);
}

export function hasShape<Value>(shape: Shape<Value>): Guard<Value> {
  const checks = Object.entries<(value: unknown) => boolean>(shape).map(([field, isValid]) => ({
    field,
    isValid,
  }));
  return (value): value is Value =>
    isObject(value) && checks.every((check) => check.isValid(value[check.field]));
}
