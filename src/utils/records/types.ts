/** Synced records. Instants are UTC ISO 8601 strings with milliseconds; quantities are in US base units. */

export type UnitSystem = 'us' | 'metric';
export type Role = 'owner' | 'editor' | 'viewer';
export type PoolKind = 'pool' | 'spa';
export type Surface = 'plaster' | 'vinyl' | 'fiberglass';
export type Sanitizer = 'chlorine' | 'bromine';

export type ParameterId =
  | 'fc'
  | 'bromine'
  | 'ph'
  | 'cc'
  | 'tempF'
  | 'orp'
  | 'ta'
  | 'ch'
  | 'cya'
  | 'tds'
  | 'salt'
  | 'borate'
  | 'flowGpm'
  | 'filterPsi'
  | 'batherCount';
export type CheckId = 'isDrainVisible' | 'isBackwashed';
export type FieldId = ParameterId | CheckId;

/** The true value is below or above the recorded one, which is the limit of the test kit. */
export type Bound = 'below' | 'above';

export type ProductId =
  | 'liquidChlorine'
  | 'calHypo'
  | 'dichlor'
  | 'trichlor'
  | 'sodiumThiosulfate'
  | 'sodiumSulfite'
  | 'sodiumBicarbonate'
  | 'sodaAsh'
  | 'sodiumSesquicarbonate'
  | 'muriaticAcid'
  | 'sodiumBisulfate'
  | 'calciumChloride100'
  | 'calciumChloride77'
  | 'cyanuricAcid'
  | 'salt';
export type BaseUnit = 'oz' | 'flOz';

interface SyncedRecord {
  id: string;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
}

export interface Property extends SyncedRecord {
  name: string;
  units: UnitSystem;
  isArchiveEnabled: boolean;
  /** Set by the server. */
  ownerId: string;
  /** Set by the server. */
  seatLimit: number;
}

/** A null limit is not enforced. */
export interface ClosureLimits {
  fcMin: number | null;
  /** Replaces `fcMin` when the water contains cyanuric acid. */
  fcMinWithCya: number | null;
  fcMax: number | null;
  bromineMin: number | null;
  bromineMax: number | null;
  phMin: number | null;
  phMax: number | null;
  cyaToFcRatioMax: number | null;
  tempFMax: number | null;
}

export interface Pool extends SyncedRecord {
  propertyId: string;
  name: string;
  kind: PoolKind;
  volumeGallons: number;
  surface: Surface;
  isIndoor: boolean;
  sanitizer: Sanitizer;
  /** The fields that the reading form shows. */
  fields: FieldId[];
  closureLimits: ClosureLimits;
  /** Local times of day as `HH:mm`, ascending. Empty when the pool has no schedule. */
  testTimes: string[];
}

/** `id` is derived from `poolId` and `parameter`. All three values are null when the owner cleared the target. */
export interface Target extends SyncedRecord {
  poolId: string;
  parameter: ParameterId;
  min: number | null;
  ideal: number | null;
  max: number | null;
}

export type ParameterValues = Record<ParameterId, number | null>;
export type Bounds = Partial<Record<ParameterId, Bound>>;

/** What a user enters for a reading. */
export interface ReadingContent extends ParameterValues, Record<CheckId, boolean | null> {
  takenAt: string;
  utcOffsetMinutes: number;
  initials: string;
  bounds: Bounds;
  note: string;
}

interface ReadingAuthorship {
  /** Initials of the user who made this version. Null for the original entry. */
  editorInitials: string | null;
  /** Set by the server. */
  updatedBy: string | null;
  /** Display name or email of `updatedBy`. Set by the server. */
  updatedByName: string | null;
}

export interface ReadingVersion extends ReadingContent, ReadingAuthorship {
  updatedAt: string;
  deletedAt: string | null;
  /** True if a concurrent edit won against this version. */
  hasLostConflict: boolean;
}

export interface Reading extends SyncedRecord, ReadingContent, ReadingAuthorship {
  poolId: string;
  lsi: number | null;
  source: 'manual' | 'import';
  /** Set by the server. */
  createdBy: string | null;
  /** Set by the server. Null until the first push. */
  receivedAt: string | null;
  /** Every other version, oldest first. Maintained by the server. */
  history: ReadingVersion[];
}

export interface Addition extends SyncedRecord {
  poolId: string;
  readingId: string;
  productId: ProductId;
  amountBase: number;
  unit: BaseUnit;
  /** Strength on the user's container. Null for a product with a fixed strength. */
  strengthPercent: number | null;
  addedAt: string;
  utcOffsetMinutes: number;
  initials: string;
}

export interface Closure extends SyncedRecord {
  poolId: string;
  reason: string;
  closedAt: string;
  utcOffsetMinutes: number;
  initials: string;
  reopenedAt: string | null;
  reopenedUtcOffsetMinutes: number | null;
  reopenedInitials: string | null;
  reopenedNote: string;
}

export type IncidentKind = 'formedStool' | 'vomit' | 'diarrhea';

export interface Incident extends SyncedRecord {
  poolId: string;
  kind: IncidentKind;
  occurredAt: string;
  utcOffsetMinutes: number;
  initials: string;
  note: string;
  hasStabilizer: boolean;
  holdPpm: number;
  holdMinutes: number;
  holdStartedAt: string | null;
  resolvedAt: string | null;
}

/** The records of one pool in a range of months: none is deleted, and each list is oldest first. */
export interface PoolRecords {
  readings: Reading[];
  additions: Addition[];
  /** Includes closures that began before the range and reach into it. */
  closures: Closure[];
  incidents: Incident[];
}

export interface LatestValue<Value = number> {
  value: Value;
  bound: Bound | null;
  readingId: string;
  takenAt: string;
  utcOffsetMinutes: number;
}

/** The current state of a pool, available without loading a month. */
export interface PoolSummary {
  latestReading: Reading | null;
  latestValues: Partial<Record<ParameterId, LatestValue>>;
  latestDrainCheck: LatestValue<boolean> | null;
  activeClosure: Closure | null;
  activeIncident: Incident | null;
  /** Months (`YYYY-MM`) that contain a record, ascending. */
  months: string[];
}
