import { useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { type CsvFile, pickCsvFile } from '../../store/transfer/importThunks';

export interface CsvFilePicker {
  /** Null while the system's picker is open, so that each file starts with a new review. */
  file: CsvFile | null;
  isPicking: boolean;
  /** Why the last file was not opened, as text for the user. */
  refusal: string | null;
  pickFile: () => void;
}

const READ_FAILURE =
  'The file couldn’t be read. If it’s in cloud storage, download it to this phone and try again.';

export function useCsvFile(): CsvFilePicker {
  const dispatch = useAppDispatch();
  const [file, setFile] = useState<CsvFile | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const { run, isRunning, error } = useAsyncAction(async () => {
    setFile(null);
    setRefusal(null);
    const result = await dispatch(pickCsvFile());
    if (result.status === 'refused') {
      setRefusal(result.message);
    } else {
      setFile(result.status === 'opened' ? result.file : file);
    }
  });
  return { file, isPicking: isRunning, refusal: error ? READ_FAILURE : refusal, pickFile: run };
}
