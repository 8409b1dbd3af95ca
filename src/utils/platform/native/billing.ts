import NativeClearwellBilling from 'clearwell-billing';
import { Platform } from 'react-native';
import type { Billing } from '../ports';
import { createStoreBilling } from './storeBilling';

export function createNativeBilling(): Billing {
  return createStoreBilling(NativeClearwellBilling, Platform.OS === 'ios' ? 'apple' : 'google');
}
