import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

/** Identifies a reading: its shard is `poolId` and `month` (`YYYY-MM`). */
export interface ReadingLocator {
  poolId: string;
  month: string;
  readingId: string;
}

export type PropertiesStackParamList = {
  Properties: undefined;
  PropertyDetail: { propertyId: string };
};

export type TabParamList = {
  PropertiesTab: NavigatorScreenParams<PropertiesStackParamList> | undefined;
  Calculator: { poolId: string } | undefined;
  Trends: { poolId: string } | undefined;
  Logbook: { propertyId: string; poolId?: string } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PropertyForm: { propertyId?: string };
  PoolDetail: { poolId: string };
  PoolForm: { propertyId: string; poolId?: string };
  PoolSettings: { poolId: string };
  Targets: { poolId: string };
  PoolFields: { poolId: string };
  ReadingEntry: { poolId: string; edit?: ReadingLocator };
  ReadingDetail: ReadingLocator;
  ReadingHistory: ReadingLocator;
  DeletedReadings: { poolId: string };
  Corrections: ReadingLocator;
  AdditionForm: ReadingLocator & { additionId?: string };
  ClosureLimits: { poolId: string };
  TestSchedule: { poolId: string };
  ClosePool: { poolId: string };
  ReopenPool: { poolId: string };
  Incident: { poolId: string };
  Reminders: undefined;
  LogbookPreview: { propertyId: string; month: string };
  Transfer: undefined;
  CsvImport: { poolId?: string };
  CsvExport: { propertyId?: string };
  Members: { propertyId: string };
  Invite: { propertyId: string };
  Upgrade: { reason: 'pdf' | 'corrections' | 'calculator' | 'seats' | 'archive' | 'general' };
  Subscription: undefined;
  Account: undefined;
  DeleteAccount: undefined;
  RejectedChanges: undefined;
  SafetyNotes: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;
