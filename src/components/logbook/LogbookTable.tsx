import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { listScreenRows, type ScreenRow } from '../../utils/logbook/screenTable';
import type { PoolMonth } from '../../utils/logbook/types';
import type { Reading } from '../../utils/records/types';
import { SPACING } from '../theme/tokens';
import { VirtualList } from '../VirtualList';
import { TableHead } from './TableHead';
import { TableRow } from './TableRow';
import { useTableLayout } from './useTableLayout';

const HEAD_ITEM = 'head';
const STICKY_INDICES = [0];

type TableItem = typeof HEAD_ITEM | ScreenRow;

interface LogbookTableProps {
  /** Null while the month loads. */
  poolMonth: PoolMonth | null;
  /** Scrolls with the rows, above them. */
  header: ReactElement;
  onOpenReading: (reading: Reading) => void;
}

export function LogbookTable({ poolMonth, header, onOpenReading }: LogbookTableProps): ReactElement {
  const layout = useTableLayout(poolMonth);
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const pageIndex = requestedPageIndex < layout.columnPages.length ? requestedPageIndex : 0;
  const items = useMemo((): TableItem[] => {
    const rows = poolMonth ? listScreenRows(poolMonth) : [];
    return rows.length > 0 ? [HEAD_ITEM, ...rows] : [];
  }, [poolMonth]);

  function renderItem({ item, index }: { item: TableItem; index: number }): ReactElement {
    return item === HEAD_ITEM ? (
      <TableHead layout={layout} pageIndex={pageIndex} onPageChange={setRequestedPageIndex} />
    ) : (
      <TableRow
        screenRow={item}
        columns={poolMonth?.columns ?? []}
        visibleColumns={layout.columnPages[pageIndex] ?? []}
        layout={layout}
        isLast={index === items.length - 1}
        onOpenReading={onOpenReading}
      />
    );
  }

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item === HEAD_ITEM ? item : item.row.key)}
      getItemType={(item) => (item === HEAD_ITEM ? item : 'row')}
      stickyHeaderIndices={items.length > 0 ? STICKY_INDICES : undefined}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.lg } });
