import { useCallback, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTaskResult } from '../../hooks/useTaskResult';
import { selectPoolRevision, selectPools } from '../../store/records/selectors';
import { type ExportContent, readExportContent, shareCsvExport } from '../../store/transfer/exportThunks';
import type { Pool, Property } from '../../utils/records/types';
import type { TaskControls } from '../../utils/task';
import type { DaySpan } from '../../utils/time/daySpan';

interface CsvExport {
  /** Null while it is being read, and after a failed read. */
  content: ExportContent | null;
  hasReadFailed: boolean;
  retryRead: () => void;
  share: () => void;
  /** Null unless the file is being written. */
  shareProgress: number | null;
  hasShareFailed: boolean;
}

/** Without `pool`, it exports every pool of `property`. A null `span` has no limits. */
export function useCsvExport(property: Property, pool: Pool | undefined, span: DaySpan | null): CsvExport {
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState(0);
  const propertyId = property.id;
  const poolId = pool?.id ?? null;
  // Readings that a sync brings while the screen is open belong in the file too.
  const revision = useAppSelector((state) =>
    selectPools(state, propertyId)
      .map(({ id }) => selectPoolRevision(state, id))
      .join(),
  );
  const readContent = useCallback(
    ({ signal }: TaskControls) => dispatch(readExportContent({ propertyId, poolId, span }, signal)),
    [dispatch, propertyId, poolId, span],
  );
  const { status, result, retry } = useTaskResult(readContent, revision);
  const content = status === 'ready' ? result : null;

  const sharing = useAsyncAction(async () => {
    if (content) {
      setProgress(0);
      await dispatch(
        shareCsvExport({ property, poolName: pool?.name, content }, { onProgress: setProgress }),
      );
    }
  });

  return {
    content,
    hasReadFailed: status === 'error',
    retryRead: retry,
    share: sharing.run,
    shareProgress: sharing.isRunning ? progress : null,
    hasShareFailed: sharing.error !== null,
  };
}
