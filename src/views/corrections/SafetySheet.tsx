import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { SafetyNotes } from '../../components/SafetyNotes';
import { Sheet } from '../../components/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectHasSeenSafetyNotes } from '../../store/preferences/selectors';
import { safetyNotesAcknowledged } from '../../store/preferences/slice';

/** Opens on the first visit after each launch. */
export function SafetySheet(): ReactElement {
  const dispatch = useAppDispatch();
  const hasSeenSafetyNotes = useAppSelector(selectHasSeenSafetyNotes);
  const acknowledgeNotes = (): void => void dispatch(safetyNotesAcknowledged());
  return (
    <Sheet title="Before you add anything" isVisible={!hasSeenSafetyNotes} onClose={acknowledgeNotes}>
      <SafetyNotes />
      <Button label="Got it" onPress={acknowledgeNotes} />
    </Sheet>
  );
}
