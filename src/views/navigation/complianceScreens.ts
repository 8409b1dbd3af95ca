import { ClosePoolScreen } from '../closePool/ClosePoolScreen';
import { ClosureLimitsScreen } from '../closureLimits/ClosureLimitsScreen';
import { IncidentScreen } from '../incident/IncidentScreen';
import { RemindersScreen } from '../reminders/RemindersScreen';
import { ReopenPoolScreen } from '../reopenPool/ReopenPoolScreen';
import { TestScheduleScreen } from '../testSchedule/TestScheduleScreen';
import type { ScreenGroup } from './screenGroup';

export const complianceScreens: ScreenGroup = {
  stack: {
    ClosePool: ClosePoolScreen,
    ClosureLimits: ClosureLimitsScreen,
    Incident: IncidentScreen,
    Reminders: RemindersScreen,
    ReopenPool: ReopenPoolScreen,
    TestSchedule: TestScheduleScreen,
  },
};
