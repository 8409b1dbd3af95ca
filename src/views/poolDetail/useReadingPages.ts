import { useMemo, useState } from 'react';
import { usePoolRecords } from '../../hooks/usePoolRecords';
import { buildReadingListItems, type ReadingListItem } from '../../utils/readings/readingList';

interface ReadingPages {
  items: ReadingListItem[];
  status: 'loading' | 'ready' | 'error';
  /** The next older month that has records, if there is one. */
  earlierMonth: string | undefined;
  loadEarlierMonth: () => void;
  retry: () => void;
}

/** Loads the newest of `months` (ascending), and one more on each request. */
export function useReadingPages(poolId: string, months: string[]): ReadingPages {
  const [requestedMonth, setRequestedMonth] = useState<string | null>(null);
  const toMonth = months[months.length - 1] ?? '';
  const fromMonth = requestedMonth !== null && requestedMonth < toMonth ? requestedMonth : toMonth;
  const { status, records, retry } = usePoolRecords(
    months.length > 0 ? poolId : undefined,
    fromMonth,
    toMonth,
  );
  const items = useMemo(() => buildReadingListItems(records.readings), [records.readings]);
  const earlierMonth = months.filter((month) => month < fromMonth).pop();

  function loadEarlierMonth(): void {
    if (status === 'ready' && earlierMonth) {
      setRequestedMonth(earlierMonth);
    }
  }

  return { items, status: months.length > 0 ? status : 'ready', earlierMonth, loadEarlierMonth, retry };
}
