import type { ReactElement } from 'react';
import { Button } from './Button';
import { SaveFailedNotice } from './SaveFailedNotice';

interface SaveFooterProps {
  label: string;
  form: { submit: () => void; isSaving: boolean; hasSaveFailed: boolean };
}

export function SaveFooter({ label, form }: SaveFooterProps): ReactElement {
  return (
    <>
      {form.hasSaveFailed && <SaveFailedNotice />}
      <Button label={label} isLoading={form.isSaving} onPress={form.submit} />
    </>
  );
}
