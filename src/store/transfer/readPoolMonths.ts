import { splitIntoBatches } from '../../utils/collections';
import type { PoolRecords } from '../../utils/records/types';
import { pauseTask } from '../../utils/task';
import { readPoolRecords } from '../records/readThunks';
import { selectPoolSummary } from '../records/selectors';
import { isMonthInRange, type MonthRange } from '../storage/queries';
import type { AppThunk } from '../types';

const MONTHS_PER_READ = 12;

/** Reads the months in `range`, or all months if it is null, and lets the screen draw between reads. */
export function readPoolMonths(
  poolId: string,
  range: MonthRange | null,
  signal?: AbortSignal,
): AppThunk<Promise<Pick<PoolRecords, 'readings' | 'additions'>>> {
  return async (dispatch, getState) => {
    const months = selectPoolSummary(getState(), poolId).months.filter(
      (month) => !range || isMonthInRange(month, range),
    );
    const parts: PoolRecords[] = [];
    for (const batch of splitIntoBatches(months, MONTHS_PER_READ)) {
      const [fromMonth = ''] = batch;
      const toMonth = batch[batch.length - 1] ?? fromMonth;
      parts.push(await dispatch(readPoolRecords({ poolId, fromMonth, toMonth })));
      await pauseTask(signal);
    }
    return {
      readings: parts.flatMap((part) => part.readings),
      additions: parts.flatMap((part) => part.additions),
    };
  };
}
