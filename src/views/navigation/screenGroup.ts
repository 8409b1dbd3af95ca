import type { ComponentType } from 'react';
import type { RootScreenProps, RootStackParamList, TabParamList, TabScreenProps } from './routes';

export interface ScreenGroup {
  stack: { [Name in keyof RootStackParamList]?: ComponentType<RootScreenProps<Name>> };
  tabs?: { [Name in keyof TabParamList]?: ComponentType<TabScreenProps<Name>> };
}
