import type { ReactElement } from 'react';
import { SafetyNotes } from '../../components/SafetyNotes';
import { Screen } from '../../components/Screen';

export function SafetyNotesScreen(): ReactElement {
  return (
    <Screen title="Safety notes">
      <SafetyNotes />
    </Screen>
  );
}
