import { randomUUID } from 'node:crypto';
import { EMPTY_PARAMETER_VALUES } from '../../src/utils/records/parameters';
import type {
  Addition,
  Closure,
  Incident,
  Pool,
  PoolRecords,
  PoolSummary,
  Property,
  Reading,
  ReadingContent,
  ReadingVersion,
} from '../../src/utils/records/types';
import { getDefaultClosureLimits, getDefaultFields } from '../../src/utils/targets/poolDefaults';

/** The time of every built record, and the time at which the fake clock starts. */
export const NOW = '2027-03-14T09:40:00.000Z';
export const NOW_MS = Date.parse(NOW);
export const MONTH = '2027-03';
export const PROPERTY_ID = '00000000-0000-4000-8000-000000000001';
export const POOL_ID = '00000000-0000-4000-8000-000000000002';
const READING_ID = '00000000-0000-4000-8000-000000000003';
const USER_ID = '00000000-0000-4000-8000-000000000004';

const STAMPS = { createdAt: NOW, updatedAt: NOW, deletedAt: null };
const ORIGINAL_AUTHORSHIP = { editorInitials: null, updatedBy: null, updatedByName: null };

export function buildProperty(overrides: Partial<Property> = {}): Property {
  return {
    id: PROPERTY_ID,
    ...STAMPS,
    name: 'Harbor Hotel',
    units: 'us',
    isArchiveEnabled: false,
    ownerId: USER_ID,
    seatLimit: 0,
    ...overrides,
  };
}

export function buildPool(overrides: Partial<Pool> = {}): Pool {
  const { kind = 'pool', sanitizer = 'chlorine' } = overrides;
  return {
    id: POOL_ID,
    ...STAMPS,
    propertyId: PROPERTY_ID,
    name: 'Main pool',
    kind,
    volumeGallons: 20_000,
    surface: 'plaster',
    isIndoor: false,
    sanitizer,
    fields: getDefaultFields(sanitizer),
    closureLimits: getDefaultClosureLimits(kind),
    testTimes: [],
    ...overrides,
  };
}

/** Every parameter is null unless `overrides` sets it. */
export function buildReadingContent(overrides: Partial<ReadingContent> = {}): ReadingContent {
  return {
    ...EMPTY_PARAMETER_VALUES,
    isDrainVisible: null,
    isBackwashed: null,
    takenAt: NOW,
    utcOffsetMinutes: 0,
    initials: 'JM',
    bounds: {},
    note: '',
    ...overrides,
  };
}

/** Every parameter is null unless `overrides` sets it. The reading was entered at `takenAt`. */
export function buildReading(overrides: Partial<Reading> = {}): Reading {
  const { takenAt = NOW } = overrides;
  return {
    id: randomUUID(),
    createdAt: takenAt,
    updatedAt: takenAt,
    deletedAt: null,
    ...buildReadingContent(),
    ...ORIGINAL_AUTHORSHIP,
    poolId: POOL_ID,
    lsi: null,
    source: 'manual',
    createdBy: null,
    receivedAt: null,
    history: [],
    ...overrides,
  };
}

export function buildReadingVersion(overrides: Partial<ReadingVersion> = {}): ReadingVersion {
  return {
    ...buildReadingContent(),
    ...ORIGINAL_AUTHORSHIP,
    updatedAt: NOW,
    deletedAt: null,
    hasLostConflict: false,
    ...overrides,
  };
}

export function buildAddition(overrides: Partial<Addition> = {}): Addition {
  return {
    id: randomUUID(),
    ...STAMPS,
    poolId: POOL_ID,
    readingId: READING_ID,
    productId: 'muriaticAcid',
    amountBase: 26,
    unit: 'flOz',
    strengthPercent: null,
    addedAt: NOW,
    utcOffsetMinutes: 0,
    initials: 'JM',
    ...overrides,
  };
}

export function buildClosure(overrides: Partial<Closure> = {}): Closure {
  return {
    id: randomUUID(),
    ...STAMPS,
    poolId: POOL_ID,
    reason: 'No chlorine',
    closedAt: NOW,
    utcOffsetMinutes: 0,
    initials: 'JM',
    reopenedAt: null,
    reopenedUtcOffsetMinutes: null,
    reopenedInitials: null,
    reopenedNote: '',
    ...overrides,
  };
}

export function buildIncident(overrides: Partial<Incident> = {}): Incident {
  return {
    id: randomUUID(),
    ...STAMPS,
    poolId: POOL_ID,
    kind: 'formedStool',
    occurredAt: NOW,
    utcOffsetMinutes: 0,
    initials: 'JM',
    note: '',
    hasStabilizer: false,
    holdPpm: 2,
    holdMinutes: 25,
    holdStartedAt: null,
    resolvedAt: null,
    ...overrides,
  };
}

export function buildPoolRecords(overrides: Partial<PoolRecords> = {}): PoolRecords {
  return { readings: [], additions: [], closures: [], incidents: [], ...overrides };
}

export function buildPoolSummary(overrides: Partial<PoolSummary> = {}): PoolSummary {
  return {
    latestReading: null,
    latestValues: {},
    latestDrainCheck: null,
    activeClosure: null,
    activeIncident: null,
    months: [],
    ...overrides,
  };
}
