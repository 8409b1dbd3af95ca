import { compareStrings, splitIntoBatches } from '../../utils/collections';
import { deriveReadingValues, getCurrentVersion } from '../../utils/records/readingVersions';
import { isLive } from '../../utils/records/recordTypes';
import type { Reading, ReadingContent } from '../../utils/records/types';
import { selectInitials } from '../preferences/selectors';
import { initialsRemembered } from '../preferences/slice';
import { selectUser } from '../session/selectors';
import { MAX_RECORDS_PER_TRANSACTION, readRecords } from '../storage/entries';
import { queryAdditions } from '../storage/queries';
import type { AppThunk, RootState } from '../types';
import { type ChangeSet, RecordUnavailableError, type Stamps } from './ChangeSet';
import { savePoolChanges } from './saveChanges';

type Authorship = Pick<Reading, 'editorInitials' | 'updatedBy' | 'updatedByName'>;

/** The server sets the user's fields again. Until it answers, the history shows these. */
function getAuthorship(state: RootState, editorInitials: string | null): Authorship {
  const user = selectUser(state);
  return {
    editorInitials,
    updatedBy: user?.id ?? null,
    updatedByName: user && (user.displayName || user.email),
  };
}

function buildNewReading(
  content: ReadingContent,
  fields: Stamps & Authorship & Pick<Reading, 'poolId' | 'source'>,
): Reading {
  return {
    ...fields,
    ...deriveReadingValues(content),
    createdBy: fields.updatedBy,
    receivedAt: null,
    history: [],
  };
}

/** Returns the next live version of `stored`, with `stored` in its history. */
function buildSuccessor(changeSet: ChangeSet, stored: Reading, authorship: Authorship): Reading {
  const history = [...stored.history, getCurrentVersion(stored)];
  return { ...stored, ...changeSet.createStamps(stored), ...authorship, history };
}

export function saveReading({
  poolId,
  content,
}: {
  poolId: string;
  content: ReadingContent;
}): AppThunk<Promise<Reading>> {
  return async (dispatch, getState) => {
    const fields = { poolId, source: 'manual' as const, ...getAuthorship(getState(), null) };
    const reading = await dispatch(
      savePoolChanges(poolId, (changeSet) =>
        Promise.resolve(
          changeSet.add('reading', buildNewReading(content, { ...changeSet.createStamps(), ...fields })),
        ),
      ),
    );
    dispatch(initialsRemembered(content.initials));
    return reading;
  };
}

interface ReadingEdit {
  /** The version that the form was opened with. If a newer one arrived since, the server records a conflict. */
  reading: Reading;
  content: ReadingContent;
  editorInitials: string;
}

export function editReading({ reading, content, editorInitials }: ReadingEdit): AppThunk<Promise<Reading>> {
  return async (dispatch, getState) => {
    const editedReading = await dispatch(
      savePoolChanges(reading.poolId, async (changeSet) => {
        const stored = await changeSet.getLive('reading', reading.id);
        const successor = buildSuccessor(changeSet, stored, getAuthorship(getState(), editorInitials));
        return changeSet.add('reading', { ...successor, ...deriveReadingValues(content) }, reading);
      }),
    );
    dispatch(initialsRemembered(editorInitials));
    return editedReading;
  };
}

/** Also deletes the reading's additions. They share its `deletedAt`, by which a restore finds them. */
export function deleteReading({ poolId, id }: Reading): AppThunk<Promise<Reading>> {
  return (dispatch, getState) =>
    dispatch(
      savePoolChanges(poolId, async (changeSet) => {
        const stored = await changeSet.getLive('reading', id);
        const successor = buildSuccessor(
          changeSet,
          stored,
          getAuthorship(getState(), selectInitials(getState()) || null),
        );
        const deletedAt = successor.updatedAt;
        const deletedReading = changeSet.add('reading', { ...successor, deletedAt }, stored);
        const additions = await queryAdditions(changeSet.transaction, changeSet.propertyId, id);
        additions
          .filter(isLive)
          .forEach((addition) => changeSet.addDeletion('addition', addition, deletedAt));
        return deletedReading;
      }),
    );
}

/** Also restores the additions that were deleted with the reading. */
export function restoreReading({ poolId, id }: Reading): AppThunk<Promise<Reading>> {
  return (dispatch, getState) =>
    dispatch(
      savePoolChanges(poolId, async (changeSet) => {
        const stored = await changeSet.find('reading', id);
        if (!stored) {
          throw new RecordUnavailableError('reading', id);
        }
        if (isLive(stored)) {
          return stored;
        }
        const authorship = getAuthorship(getState(), selectInitials(getState()) || null);
        const restoredReading = changeSet.add(
          'reading',
          buildSuccessor(changeSet, stored, authorship),
          stored,
        );
        for (const addition of await queryAdditions(changeSet.transaction, changeSet.propertyId, id)) {
          if (addition.deletedAt === stored.deletedAt) {
            changeSet.add('addition', { ...addition, ...changeSet.createStamps(addition) }, addition);
          }
        }
        return restoredReading;
      }),
    );
}

interface ImportedReading {
  id: string;
  content: ReadingContent;
}

interface ReadingImport {
  poolId: string;
  readings: ImportedReading[];
  /** Receives the number of `readings` that are processed so far. */
  onProgress?: (processedCount: number) => void;
}

/** Resolves to the number of readings that it wrote. */
function importBatch(poolId: string, batch: ImportedReading[]): AppThunk<Promise<number>> {
  return (dispatch, getState) => {
    const fields = { poolId, source: 'import' as const, ...getAuthorship(getState(), null) };
    const addNewReadings = async (changeSet: ChangeSet): Promise<number> => {
      const contentsById = new Map(batch.map(({ id, content }) => [id, content]));
      const ids = [...contentsById.keys()];
      const storedReadings = await readRecords(changeSet.transaction, changeSet.propertyId, 'reading', ids);
      storedReadings.forEach(({ id }) => contentsById.delete(id));
      contentsById.forEach((content, id) =>
        changeSet.add(
          'reading',
          buildNewReading(content, { ...changeSet.createStamps(undefined, id), ...fields }),
        ),
      );
      return contentsById.size;
    };
    return dispatch(savePoolChanges(poolId, addNewReadings, { isEachChangeAnAction: true }));
  };
}

/**
 * Skips each id that the device already has, even deleted, so an interrupted import can simply be repeated.
 * Resolves to the number of readings that it wrote.
 */
export function importReadings({ poolId, readings, onProgress }: ReadingImport): AppThunk<Promise<number>> {
  return async (dispatch) => {
    // In order of time, a batch touches few shards.
    const sortedReadings = [...readings].sort((first, second) =>
      compareStrings(first.content.takenAt, second.content.takenAt),
    );
    let processedCount = 0;
    let savedCount = 0;
    for (const batch of splitIntoBatches(sortedReadings, MAX_RECORDS_PER_TRANSACTION)) {
      savedCount += await dispatch(importBatch(poolId, batch));
      processedCount += batch.length;
      onProgress?.(processedCount);
    }
    return savedCount;
  };
}
