import { PropertyFormScreen } from '../propertyForm/PropertyFormScreen';
import { RejectedChangesScreen } from '../rejectedChanges/RejectedChangesScreen';
import { SafetyNotesScreen } from '../safetyNotes/SafetyNotesScreen';
import { complianceScreens } from './complianceScreens';
import { dosingScreens } from './dosingScreens';
import { logbookScreens } from './logbookScreens';
import { readingsScreens } from './readingsScreens';
import type { ScreenGroup } from './screenGroup';
import { teamScreens } from './teamScreens';
import { transferScreens } from './transferScreens';

export const SCREEN_GROUPS: ScreenGroup[] = [
  {
    stack: {
      PropertyForm: PropertyFormScreen,
      RejectedChanges: RejectedChangesScreen,
      SafetyNotes: SafetyNotesScreen,
    },
  },
  complianceScreens,
  dosingScreens,
  logbookScreens,
  readingsScreens,
  teamScreens,
  transferScreens,
];
