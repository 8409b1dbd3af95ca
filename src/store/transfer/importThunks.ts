import { FILE_REFUSALS, MAX_FILE_BYTES } from '../../utils/csv/limits';
import { createReadingContent, type PlannedReading } from '../../utils/csv/planImport';
import { previewImport, type ImportPreview, type PreviewOptions } from '../../utils/csv/previewImport';
import { readTable } from '../../utils/csv/readTable';
import type { CsvTable } from '../../utils/csv/types';
import type { Pool } from '../../utils/records/types';
import { pauseTask, runTaskAsync, type TaskControls } from '../../utils/task';
import { readDeletedReadings } from '../records/readThunks';
import { importReadings } from '../records/readingThunks';
import { selectServerOffsetMs } from '../sync/selectors';
import type { AppThunk } from '../types';
import { readPoolMonths } from './readPoolMonths';

export interface CsvFile {
  fileName: string;
  table: CsvTable;
}

type PickResult =
  | { status: 'opened'; file: CsvFile }
  | { status: 'cancelled' }
  /** `message` is text for the user. */
  | { status: 'refused'; message: string };

export function pickCsvFile(): AppThunk<Promise<PickResult>> {
  return async (_dispatch, _getState, { platform }) => {
    const picked = await platform.filePicker.pickTextFile({ maxBytes: MAX_FILE_BYTES });
    if (picked.status === 'cancelled') {
      return picked;
    }
    if (picked.status !== 'picked') {
      return { status: 'refused', message: FILE_REFUSALS[picked.status] };
    }
    // Splitting the text is one blocking call, so the activity indicator must be drawn first.
    await pauseTask();
    const table = readTable(picked.text);
    const refusal = table.errors.find(({ scope }) => scope === 'file');
    return refusal
      ? { status: 'refused', message: refusal.message }
      : { status: 'opened', file: { fileName: picked.fileName, table } };
  };
}

export function previewCsvImport(
  { table, pool, options }: { table: CsvTable; pool: Pick<Pool, 'id' | 'name'>; options: PreviewOptions },
  controls: TaskControls,
): AppThunk<Promise<ImportPreview>> {
  return async (dispatch, getState, { platform: { clock } }) => {
    // Every month is read, because an imported reading may have been edited into any of them.
    const { readings } = await dispatch(readPoolMonths(pool.id, null, controls.signal));
    const target = {
      poolId: pool.id,
      poolName: pool.name,
      readings: readings.concat(await dispatch(readDeletedReadings(pool.id))),
      nowMs: clock.now() + selectServerOffsetMs(getState()),
      getUtcOffsetMinutes: clock.getUtcOffsetMinutes,
    };
    return runTaskAsync(previewImport(table, options, target), controls);
  };
}

interface ImportRequest {
  poolId: string;
  newReadings: PlannedReading[];
  /** For rows without initials. */
  initials: string;
  onProgress: (savedCount: number) => void;
}

/** Resolves to the number of saved readings. After a failure, a second call saves only the rest. */
export function importCsvReadings({
  poolId,
  newReadings,
  initials,
  onProgress,
}: ImportRequest): AppThunk<Promise<number>> {
  return async (dispatch) => {
    await pauseTask();
    const readings = newReadings.map((planned) => ({
      id: planned.id,
      content: createReadingContent(planned, initials),
    }));
    return dispatch(importReadings({ poolId, readings, onProgress }));
  };
}
