import { compareStrings, groupBy } from '../../utils/collections';
import { formatReadingsCsv, type ExportedReading } from '../../utils/csv/formatReadingsCsv';
import { sanitizeFileName } from '../../utils/fileName';
import type { Pool, Property } from '../../utils/records/types';
import { runTaskAsync, type TaskControls } from '../../utils/task';
import type { DaySpan } from '../../utils/time/daySpan';
import { addMonths, getLocalDay, getTakenInstant } from '../../utils/time/localTime';
import { selectPools } from '../records/selectors';
import type { AppThunk } from '../types';
import { readPoolMonths } from './readPoolMonths';

export interface ExportSelection {
  propertyId: string;
  /** Null selects every pool of the property. */
  poolId: string | null;
  /** Null selects every reading. */
  span: DaySpan | null;
}

export interface ExportContent {
  /** Oldest first. */
  entries: ExportedReading[];
  /** The days of the first and the last entry, or null if there is none. */
  span: DaySpan | null;
}

export function readExportContent(
  { propertyId, poolId, span }: ExportSelection,
  signal?: AbortSignal,
): AppThunk<Promise<ExportContent>> {
  return async (dispatch, getState) => {
    const pools = selectPools(getState(), propertyId).filter(({ id }) => poolId === null || id === poolId);
    // An addition is stored under its own month, which can differ from that of its reading.
    const range = span && {
      fromMonth: addMonths(span.fromDay.slice(0, 7), -1),
      toMonth: addMonths(span.toDay.slice(0, 7), 1),
    };
    const entries: ExportedReading[] = [];
    for (const pool of pools) {
      const { readings, additions } = await dispatch(readPoolMonths(pool.id, range, signal));
      const additionsByReadingId = groupBy(additions, ({ readingId }) => readingId);
      const poolName = getDistinctName(pool, pools);
      readings.forEach((reading) =>
        entries.push({ poolName, reading, additions: additionsByReadingId.get(reading.id) ?? [] }),
      );
    }
    const selected = span ? entries.filter((entry) => isInSpan(getEntryDay(entry), span)) : entries;
    selected.sort((first, second) => compareStrings(first.reading.takenAt, second.reading.takenAt));
    const [first, last] = [selected[0], selected[selected.length - 1]];
    return {
      entries: selected,
      span: first && last ? { fromDay: getEntryDay(first), toDay: getEntryDay(last) } : null,
    };
  };
}

interface ExportRequest {
  property: Property;
  /** Names the file, if the content is of one pool. */
  poolName: string | undefined;
  content: ExportContent;
}

/** Writes the file and opens the share sheet. Resolves when the user cancels the share, too. */
export function shareCsvExport(
  { property, poolName, content }: ExportRequest,
  controls: TaskControls,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { platform: { sharing } }) => {
    const text = await runTaskAsync(formatReadingsCsv(content.entries, property.units), controls);
    const name = sanitizeFileName(poolName ? `${property.name} ${poolName}` : property.name);
    const fileName = content.span
      ? `${name} ${content.span.fromDay} to ${content.span.toDay}.csv`
      : `${name}.csv`;
    await sharing.shareFile(await sharing.writeTextFile({ fileName, mimeType: 'text/csv', text }));
  };
}

/** Numbers pools that share a name, so that an import can tell their rows apart. */
function getDistinctName(pool: Pool, pools: Pool[]): string {
  const sameNamePools = pools.filter(({ name }) => name === pool.name);
  return sameNamePools.length > 1 ? `${pool.name} (${sameNamePools.indexOf(pool) + 1})` : pool.name;
}

function getEntryDay({ reading }: ExportedReading): string {
  return getLocalDay(getTakenInstant(reading));
}

function isInSpan(day: string, { fromDay, toDay }: DaySpan): boolean {
  return day >= fromDay && day <= toDay;
}
