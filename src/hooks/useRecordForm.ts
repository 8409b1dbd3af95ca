import { type FormikErrors, type FormikValues, useFormik } from 'formik';
import { useRef } from 'react';
import type { AnyObjectSchema } from 'yup';
import { useAsyncAction } from './useAsyncAction';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

interface RecordFormOptions<Values, Result> {
  initialValues: Values;
  validationSchema?: AnyObjectSchema;
  save: (values: Values) => Promise<Result>;
  /** Leaves the screen. */
  onSaved: (result: Result) => void;
  onInvalid?: (errors: FormikErrors<Values>) => void;
}

export interface RecordForm<Values extends FormikValues> {
  formik: ReturnType<typeof useFormik<Values>>;
  submit: () => void;
  isSaving: boolean;
  hasSaveFailed: boolean;
  /** What `save` threw, or null. */
  saveError: unknown;
}

/** A form that saves once, keeps its values when the save fails, and asks before it discards them. */
export function useRecordForm<Values extends FormikValues, Result>(
  options: RecordFormOptions<Values, Result>,
): RecordForm<Values> {
  const { initialValues, validationSchema, save, onSaved, onInvalid } = options;
  // The screen stays pressable during its closing transition.
  const isSaved = useRef(false);
  const formik = useFormik({ initialValues, validationSchema, onSubmit: saveValues });
  const allowLeaving = useUnsavedChangesGuard(formik.dirty);

  async function saveValues(values: Values): Promise<void> {
    if (isSaved.current) {
      return;
    }
    const result = await save(values);
    isSaved.current = true;
    allowLeaving();
    onSaved(result);
  }

  const submission = useAsyncAction(async () => {
    await formik.submitForm();
    if (!isSaved.current) {
      onInvalid?.(await formik.validateForm());
    }
  });

  return {
    formik,
    submit: submission.run,
    isSaving: submission.isRunning,
    hasSaveFailed: submission.error !== null,
    saveError: submission.error,
  };
}
