import { useCallback, useMemo, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useIsFirstSync } from '../../hooks/useIsFirstSync';
import { useTaskResult } from '../../hooks/useTaskResult';
import { previewCsvImport } from '../../store/transfer/importThunks';
import { assignColumns, reassignColumn } from '../../utils/csv/assignColumns';
import type { ImportPreview, PreviewOptions } from '../../utils/csv/previewImport';
import type { ColumnAssignment, CsvTable } from '../../utils/csv/types';
import type { Pool, UnitSystem } from '../../utils/records/types';
import type { TaskControls } from '../../utils/task';

export type Answers = Pick<
  PreviewOptions,
  'dateOrder' | 'temperatureUnit' | 'shouldFillDates' | 'sourcePoolName'
>;

interface ImportPreviewState {
  status: 'running' | 'ready' | 'error';
  preview: ImportPreview | null;
  progress: number;
  retry: () => void;
  answers: Answers;
  changeAnswers: (changes: Answers) => void;
  changeColumn: (columnIndex: number, assignment: ColumnAssignment) => void;
}

/** Recomputes the preview after each answer, column change or change of pool. */
export function useImportPreview(
  table: CsvTable,
  { id, name, kind }: Pool,
  units: UnitSystem,
): ImportPreviewState {
  const dispatch = useAppDispatch();
  const defaultAssignments = useMemo(() => assignColumns(table, kind), [table, kind]);
  const [chosenAssignments, setChosenAssignments] = useState<ColumnAssignment[] | null>(null);
  const assignments = chosenAssignments ?? defaultAssignments;
  const [answers, setAnswers] = useState<Answers>({});
  const [answeredPoolId, setAnsweredPoolId] = useState(id);
  if (answeredPoolId !== id) {
    setAnsweredPoolId(id);
    setAnswers({ ...answers, sourcePoolName: undefined });
  }

  // Duplicates cannot be found among readings that have not arrived, so the preview waits for the first sync.
  const isFirstSync = useIsFirstSync();
  const startPreview = useCallback(
    async (controls: TaskControls) => {
      const request = { table, pool: { id, name }, options: { units, assignments, ...answers } };
      return isFirstSync ? null : dispatch(previewCsvImport(request, controls));
    },
    [dispatch, table, id, name, units, assignments, answers, isFirstSync],
  );
  const { result, ...task } = useTaskResult(startPreview);

  const changeAnswers = useCallback(
    (changes: Answers) => setAnswers((current) => ({ ...current, ...changes })),
    [],
  );
  const changeColumn = useCallback(
    (columnIndex: number, assignment: ColumnAssignment) => {
      setChosenAssignments(reassignColumn(assignments, columnIndex, assignment));
      // An answer describes the column that it was given for.
      if (assignment.field === 'date') {
        changeAnswers({ dateOrder: undefined });
      } else if (assignment.field === 'tempF') {
        changeAnswers({ temperatureUnit: undefined });
      }
    },
    [assignments, changeAnswers],
  );

  return { ...task, preview: result, answers, changeAnswers, changeColumn };
}
