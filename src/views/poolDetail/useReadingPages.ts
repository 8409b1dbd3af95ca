import { useMemo, useState } from 'react';
import { usePoolRecords } from '../../hooks/usePoolRecords';
import type { QueryStatus } from '../../hooks/useStoredQuery';
import { buildReadingListItems, type ReadingListItem } from '../../utils/readings/readingList';

interface ReadingPages {
  items: ReadingListItem[];
  status: QueryStatus;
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
  // A longer range starts empty. The list keeps its rows meanwhile, and so its scroll position.
  const [readings, setReadings] = useState(records.readings);
  if (status === 'ready' && readings !== records.readings) {
    setReadings(records.readings);
  }
  const items = useMemo(() => buildReadingListItems(readings), [readings]);
  const earlierMonth = months.filter((month) => month < fromMonth).pop();

  function loadEarlierMonth(): void {
    if (status === 'ready' && earlierMonth) {
      setRequestedMonth(earlierMonth);
    }
  }

  return { items, status, earlierMonth, loadEarlierMonth, retry };
}
