import {
  type Guard,
  hasShape,
  isArrayOf,
  isBoolean,
  isDictionaryOf,
  isNullOr,
  isNumber,
  isObject,
  isString,
  type Shape,
} from '../guards';
import { PARAMETER_IDS } from './parameters';
import { RECORD_TYPES, type RecordByType, type RecordType, type TypedRecord } from './recordTypes';
import type {
  Addition,
  Closure,
  Incident,
  ParameterValues,
  Pool,
  Property,
  Reading,
  ReadingVersion,
  Target,
} from './types';

// Enumerations are checked as strings only, so a value that a newer server adds cannot block a sync.

const isNullableString = isNullOr(isString);
const isNullableNumber = isNullOr(isNumber);

const STAMPS = { id: isString, createdAt: isString, updatedAt: isString, deletedAt: isNullableString };
const LOG_ENTRY = { ...STAMPS, poolId: isString, utcOffsetMinutes: isNumber, initials: isString };

const PARAMETER_VALUES = Object.fromEntries<(value: unknown) => boolean>(
  PARAMETER_IDS.map((parameterId) => [parameterId, isNullableNumber]),
) as Shape<ParameterValues>;

const READING_VERSION = {
  ...PARAMETER_VALUES,
  isDrainVisible: isNullOr(isBoolean),
  isBackwashed: isNullOr(isBoolean),
  takenAt: isString,
  utcOffsetMinutes: isNumber,
  initials: isString,
  bounds: isDictionaryOf(isString),
  note: isString,
  editorInitials: isNullableString,
  updatedBy: isNullableString,
  updatedByName: isNullableString,
  updatedAt: isString,
  deletedAt: isNullableString,
};

export const RECORD_GUARDS: { [Type in RecordType]: Guard<RecordByType[Type]> } = {
  property: hasShape<Property>({
    ...STAMPS,
    name: isString,
    units: isString,
    isArchiveEnabled: isBoolean,
    ownerId: isString,
    seatLimit: isNumber,
  }),
  pool: hasShape<Pool>({
    ...STAMPS,
    propertyId: isString,
    name: isString,
    kind: isString,
    volumeGallons: isNumber,
    surface: isString,
    isIndoor: isBoolean,
    sanitizer: isString,
    fields: isArrayOf(isString),
    closureLimits: isDictionaryOf(isNullableNumber),
    testTimes: isArrayOf(isString),
  }),
  target: hasShape<Target>({
    ...STAMPS,
    poolId: isString,
    parameter: isString,
    min: isNullableNumber,
    ideal: isNullableNumber,
    max: isNullableNumber,
  }),
  reading: hasShape<Reading>({
    ...LOG_ENTRY,
    ...READING_VERSION,
    lsi: isNullableNumber,
    source: isString,
    createdBy: isNullableString,
    receivedAt: isNullableString,
    history: isArrayOf(hasShape<ReadingVersion>({ ...READING_VERSION, hasLostConflict: isBoolean })),
  }),
  addition: hasShape<Addition>({
    ...LOG_ENTRY,
    readingId: isString,
    productId: isString,
    amountBase: isNumber,
    unit: isString,
    strengthPercent: isNullableNumber,
    addedAt: isString,
  }),
  closure: hasShape<Closure>({
    ...LOG_ENTRY,
    reason: isString,
    closedAt: isString,
    reopenedAt: isNullableString,
    reopenedUtcOffsetMinutes: isNullableNumber,
    reopenedInitials: isNullableString,
    reopenedNote: isString,
  }),
  incident: hasShape<Incident>({
    ...LOG_ENTRY,
    kind: isString,
    occurredAt: isString,
    note: isString,
    hasStabilizer: isBoolean,
    holdPpm: isNumber,
    holdMinutes: isNumber,
    holdStartedAt: isNullableString,
    resolvedAt: isNullableString,
  }),
};

export function isRecordType(value: unknown): value is RecordType {
  return RECORD_TYPES.some((type) => type === value);
}

export function isTypedRecord(value: unknown): value is TypedRecord {
  return isObject(value) && isRecordType(value.type) && RECORD_GUARDS[value.type](value.record);
}
