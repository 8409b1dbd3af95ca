import { useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToast } from '../../hooks/useToast';
import { importCsvReadings } from '../../store/transfer/importThunks';
import type { ImportPreview } from '../../utils/csv/previewImport';

export interface ImportRun {
  status: 'running' | 'done' | 'failed';
  /** The preview that the user confirmed. */
  preview: ImportPreview;
  initials: string;
  savedCount: number;
}

interface ImportRunState {
  /** Null until an import is started. */
  run: ImportRun | null;
  /** Also resumes a failed import. */
  startImport: (preview: ImportPreview, initials: string) => void;
  clearRun: () => void;
}

export function useImportRun(poolId: string): ImportRunState {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [run, setRun] = useState<ImportRun | null>(null);

  const action = useAsyncAction(async (preview: ImportPreview, initials: string) => {
    const { newReadings } = preview;
    const onProgress = (savedCount: number): void =>
      setRun({ status: 'running', preview, initials, savedCount });
    onProgress(0);
    try {
      await dispatch(importCsvReadings({ poolId, newReadings, initials, onProgress }));
      setRun({ status: 'done', preview, initials, savedCount: newReadings.length });
    } catch {
      setRun((current) => current && { ...current, status: 'failed' });
      // The import continues after the user leaves the screen, where only a toast can report its failure.
      showToast('The import stopped before the end', 'error');
    }
  });

  return { run, startImport: action.run, clearRun: () => setRun(null) };
}
