import { type ReactElement, useMemo } from 'react';
import { Notice } from '../../components/Notice';
import { listSkippedColumns } from '../../utils/csv/describeColumns';
import type { ColumnAssignment, CsvTable } from '../../utils/csv/types';
import { formatCount } from '../../utils/text';

const MAX_NAME_COUNT = 6;

interface SkippedColumnsNoticeProps {
  table: CsvTable;
  assignments: ColumnAssignment[];
}

/** The column list is below the fold, where a test result under an unknown name would be skipped unnoticed. */
export function SkippedColumnsNotice({ table, assignments }: SkippedColumnsNoticeProps): ReactElement | null {
  const names = useMemo(() => listSkippedColumns(table, assignments), [table, assignments]);
  if (names.length === 0) {
    return null;
  }
  const nameList =
    names.slice(0, MAX_NAME_COUNT).join(', ') + (names.length > MAX_NAME_COUNT ? ' and more' : '');
  return (
    <Notice
      title={`${formatCount(names.length, 'column')} skipped`}
      message={`${nameList}. You can change that under Columns, below.`}
    />
  );
}
