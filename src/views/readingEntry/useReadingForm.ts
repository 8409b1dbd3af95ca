import type { FormikErrors } from 'formik';
import { useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCorrectedClock } from '../../hooks/useCorrectedClock';
import { type RecordForm, useRecordForm } from '../../hooks/useRecordForm';
import { useToast } from '../../hooks/useToast';
import { selectInitials } from '../../store/preferences/selectors';
import { editReading, saveReading } from '../../store/records/readingThunks';
import { normalizeInitials } from '../../utils/readings/initials';
import {
  buildReadingContent,
  getInitialReadingValues,
  isReadingUnchanged,
  type ReadingFormContext,
  type ReadingFormValues,
} from '../../utils/readings/readingForm';
import { createReadingSchema } from '../../utils/readings/readingSchema';
import type { Reading } from '../../utils/records/types';

interface ReadingFormOptions {
  poolId: string;
  formContext: ReadingFormContext;
  onSaved: (reading: Reading) => void;
  onInvalid: (errors: FormikErrors<ReadingFormValues>) => void;
}

export function useReadingForm({
  poolId,
  formContext,
  onSaved,
  onInvalid,
}: ReadingFormOptions): RecordForm<ReadingFormValues> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getNow = useCorrectedClock();
  const rememberedInitials = useAppSelector(selectInitials);
  const [initialValues] = useState(() => getInitialReadingValues(formContext, rememberedInitials));
  const validationSchema = useMemo(
    () => createReadingSchema(formContext, () => getNow().at),
    [formContext, getNow],
  );

  async function save(values: ReadingFormValues): Promise<Reading> {
    const { original } = formContext;
    const content = buildReadingContent(values, formContext, getNow());
    if (original && isReadingUnchanged(original, content)) {
      return original;
    }
    const reading = await dispatch(
      original
        ? editReading({ reading: original, content, editorInitials: normalizeInitials(values.initials) })
        : saveReading({ poolId, content }),
    );
    showToast(original ? 'Changes saved' : 'Reading saved');
    return reading;
  }

  return useRecordForm({ initialValues, validationSchema, save, onSaved, onInvalid });
}
