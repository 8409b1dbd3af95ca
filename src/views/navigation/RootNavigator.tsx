import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { AccountScreen } from '../account/AccountScreen';
import { AdditionFormScreen } from '../additionForm/AdditionFormScreen';
import { ClosePoolScreen } from '../closePool/ClosePoolScreen';
import { ClosureLimitsScreen } from '../closureLimits/ClosureLimitsScreen';
import { CorrectionsScreen } from '../corrections/CorrectionsScreen';
import { CsvExportScreen } from '../csvExport/CsvExportScreen';
import { CsvImportScreen } from '../csvImport/CsvImportScreen';
import { DeleteAccountScreen } from '../deleteAccount/DeleteAccountScreen';
import { DeletedReadingsScreen } from '../deletedReadings/DeletedReadingsScreen';
import { IncidentScreen } from '../incident/IncidentScreen';
import { InviteScreen } from '../invite/InviteScreen';
import { LogbookPreviewScreen } from '../logbookPreview/LogbookPreviewScreen';
import { MembersScreen } from '../members/MembersScreen';
import { PoolDetailScreen } from '../poolDetail/PoolDetailScreen';
import { PoolFieldsScreen } from '../poolFields/PoolFieldsScreen';
import { PoolFormScreen } from '../poolForm/PoolFormScreen';
import { PoolSettingsScreen } from '../poolSettings/PoolSettingsScreen';
import { PropertyFormScreen } from '../propertyForm/PropertyFormScreen';
import { ReadingDetailScreen } from '../readingDetail/ReadingDetailScreen';
import { ReadingEntryScreen } from '../readingEntry/ReadingEntryScreen';
import { ReadingHistoryScreen } from '../readingHistory/ReadingHistoryScreen';
import { RejectedChangesScreen } from '../rejectedChanges/RejectedChangesScreen';
import { RemindersScreen } from '../reminders/RemindersScreen';
import { ReopenPoolScreen } from '../reopenPool/ReopenPoolScreen';
import { SafetyNotesScreen } from '../safetyNotes/SafetyNotesScreen';
import { SubscriptionScreen } from '../subscription/SubscriptionScreen';
import { TargetsScreen } from '../targets/TargetsScreen';
import { TestScheduleScreen } from '../testSchedule/TestScheduleScreen';
import { TransferScreen } from '../transfer/TransferScreen';
import { UpgradeScreen } from '../upgrade/UpgradeScreen';
import type { RootStackParamList } from './routes';
import { STACK_OPTIONS } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

/** With `getComponent`, Metro's inline requires load a screen's modules on its first visit, not at start-up. */
export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="PropertyForm" getComponent={() => PropertyFormScreen} />
      <Stack.Screen name="PoolDetail" getComponent={() => PoolDetailScreen} />
      <Stack.Screen name="PoolForm" getComponent={() => PoolFormScreen} />
      <Stack.Screen name="PoolSettings" getComponent={() => PoolSettingsScreen} />
      <Stack.Screen name="Targets" getComponent={() => TargetsScreen} />
      <Stack.Screen name="PoolFields" getComponent={() => PoolFieldsScreen} />
      <Stack.Screen name="ReadingEntry" getComponent={() => ReadingEntryScreen} />
      <Stack.Screen name="ReadingDetail" getComponent={() => ReadingDetailScreen} />
      <Stack.Screen name="ReadingHistory" getComponent={() => ReadingHistoryScreen} />
      <Stack.Screen name="DeletedReadings" getComponent={() => DeletedReadingsScreen} />
      <Stack.Screen name="Corrections" getComponent={() => CorrectionsScreen} />
      <Stack.Screen name="AdditionForm" getComponent={() => AdditionFormScreen} />
      <Stack.Screen name="ClosureLimits" getComponent={() => ClosureLimitsScreen} />
      <Stack.Screen name="TestSchedule" getComponent={() => TestScheduleScreen} />
      <Stack.Screen name="ClosePool" getComponent={() => ClosePoolScreen} />
      <Stack.Screen name="ReopenPool" getComponent={() => ReopenPoolScreen} />
      <Stack.Screen name="Incident" getComponent={() => IncidentScreen} />
      <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
      <Stack.Screen name="LogbookPreview" getComponent={() => LogbookPreviewScreen} />
      <Stack.Screen name="Transfer" getComponent={() => TransferScreen} />
      <Stack.Screen name="CsvImport" getComponent={() => CsvImportScreen} />
      <Stack.Screen name="CsvExport" getComponent={() => CsvExportScreen} />
      <Stack.Screen name="Members" getComponent={() => MembersScreen} />
      <Stack.Screen name="Invite" getComponent={() => InviteScreen} />
      <Stack.Screen name="Upgrade" getComponent={() => UpgradeScreen} />
      <Stack.Screen name="Subscription" getComponent={() => SubscriptionScreen} />
      <Stack.Screen name="Account" getComponent={() => AccountScreen} />
      <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
      <Stack.Screen name="RejectedChanges" getComponent={() => RejectedChangesScreen} />
      <Stack.Screen name="SafetyNotes" getComponent={() => SafetyNotesScreen} />
    </Stack.Navigator>
  );
}
