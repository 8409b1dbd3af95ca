import { calculateLsi } from '../chemistry/lsi';
import { compareStrings } from '../collections';
import { EMPTY_PARAMETER_VALUES, PARAMETER_IDS } from './parameters';
import type { Reading, ReadingContent, ReadingVersion } from './types';

/** Copies the user's fields only, because `source` may be a whole reading or a version. */
function pickContent(source: ReadingContent): ReadingContent {
  const { isDrainVisible, isBackwashed, takenAt, utcOffsetMinutes, initials, bounds, note } = source;
  const values = { ...EMPTY_PARAMETER_VALUES };
  for (const parameterId of PARAMETER_IDS) {
    values[parameterId] = source[parameterId];
  }
  return { ...values, isDrainVisible, isBackwashed, takenAt, utcOffsetMinutes, initials, bounds, note };
}

/** Returns the user's fields of `source` with the LSI that they give. */
export function deriveReadingValues(source: ReadingContent): ReadingContent & Pick<Reading, 'lsi'> {
  return { ...pickContent(source), lsi: calculateLsi(source).value ?? null };
}

/** Returns the current version of `reading` as an entry of a history. */
export function getCurrentVersion(reading: Reading): ReadingVersion {
  const { editorInitials, updatedBy, updatedByName, updatedAt, deletedAt } = reading;
  return {
    ...pickContent(reading),
    editorInitials,
    updatedBy,
    updatedByName,
    updatedAt,
    deletedAt,
    hasLostConflict: false,
  };
}

/** Returns every version of `reading`, oldest first. */
export function listVersions(reading: Reading): ReadingVersion[] {
  return [...reading.history, getCurrentVersion(reading)].sort((first, second) =>
    compareStrings(first.updatedAt, second.updatedAt),
  );
}

/** Returns a key that is equal for two copies of one version. Two devices can use the same `updatedAt`. */
export function getVersionKey(version: ReadingVersion): string {
  return JSON.stringify([version.updatedAt, version.deletedAt, { ...pickContent(version), bounds: null }]);
}

/** Returns `reading` as it was in `version`, without a history. */
export function revertToVersion(reading: Reading, version: ReadingVersion): Reading {
  const { editorInitials, updatedAt, deletedAt } = version;
  return { ...reading, ...deriveReadingValues(version), editorInitials, updatedAt, deletedAt, history: [] };
}
