import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ReadingLocator } from '../../utils/readings/readingLocator';
import type { DaySpan } from '../../utils/time/daySpan';

export type PropertiesStackParamList = {
  Properties: undefined;
  PropertyDetail: { propertyId: string };
};

export type TabParamList = {
  PropertiesTab: NavigatorScreenParams<PropertiesStackParamList> | undefined;
  Calculator: { poolId: string } | undefined;
  Trends: { poolId: string; span?: DaySpan } | undefined;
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

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

export type PropertiesScreenProps<Name extends keyof PropertiesStackParamList> = CompositeScreenProps<
  StackScreenProps<PropertiesStackParamList, Name>,
  TabScreenProps<'PropertiesTab'>
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation types `useNavigation` through this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
