/**
 * Synced records, as aliases of the types generated from the server's OpenAPI document. Instants are UTC
 * ISO 8601 strings with milliseconds; quantities are in US base units.
 */
import type { components } from '../api/schema';

type Schemas = components['schemas'];

export type Property = Schemas['Property'];
export type Pool = Schemas['Pool'];
export type ClosureLimits = Schemas['ClosureLimits'];
export type Target = Schemas['Target'];
export type Reading = Schemas['Reading'];
export type ReadingVersion = Schemas['ReadingVersion'];
export type Addition = Schemas['Addition'];
export type Closure = Schemas['Closure'];
export type Incident = Schemas['Incident'];

export type UnitSystem = Property['units'];
export type Role = Schemas['PropertyStatus']['role'];
export type PoolKind = Pool['kind'];
export type Surface = Pool['surface'];
export type Sanitizer = Pool['sanitizer'];
export type ParameterId = Target['parameter'];
export type FieldId = Pool['fields'][number];
export type CheckId = Exclude<FieldId, ParameterId>;
export type ProductId = Addition['productId'];
export type BaseUnit = Addition['unit'];
export type IncidentKind = Incident['kind'];

export type ParameterValues = Pick<Reading, ParameterId>;
export type Bounds = Reading['bounds'];
/** The true value is below or above the recorded one, which is the limit of the test kit. */
export type Bound = NonNullable<Bounds[ParameterId]>;

/** What a user enters for a reading. */
export type ReadingContent = Pick<
  Reading,
  FieldId | 'takenAt' | 'utcOffsetMinutes' | 'initials' | 'bounds' | 'note'
>;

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
