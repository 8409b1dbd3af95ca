import type { Addition, Closure, Incident, Pool, Property, Reading, Role, Target } from './types';

export interface RecordByType {
  property: Property;
  pool: Pool;
  target: Target;
  reading: Reading;
  addition: Addition;
  closure: Closure;
  incident: Incident;
}

export type RecordType = keyof RecordByType;
export type AnyRecord = RecordByType[RecordType];

export type TypedRecord = { [Type in RecordType]: { type: Type; record: RecordByType[Type] } }[RecordType];

/** The records that describe a property, as opposed to what is logged there. Only an owner changes them. */
export type StructureRecord = Extract<TypedRecord, { type: 'property' | 'pool' | 'target' }>;

export type TypedLogRecord = Exclude<TypedRecord, StructureRecord>;

/** Parents come before their children. */
export const RECORD_TYPES: RecordType[] = [
  'property',
  'pool',
  'target',
  'reading',
  'addition',
  'closure',
  'incident',
];

/** The caller guarantees that `record` is of `type`, a relation that TypeScript cannot express for a union. */
export function pairWithType(type: RecordType, record: AnyRecord): TypedRecord {
  return { type, record } as TypedRecord;
}

export function isStructureRecord(typedRecord: TypedRecord): typedRecord is StructureRecord {
  return typedRecord.type === 'property' || typedRecord.type === 'pool' || typedRecord.type === 'target';
}

export function canWriteRecord(role: Role, typedRecord: TypedRecord): boolean {
  return role === 'owner' || (role === 'editor' && !isStructureRecord(typedRecord));
}

export function isLive(record: { deletedAt: string | null }): boolean {
  return record.deletedAt === null;
}
