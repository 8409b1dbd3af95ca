import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useHasPro } from '../../hooks/useHasPro';
import { PRODUCTS } from '../../utils/chemistry/products';
import { FREE_PRODUCT_ID } from '../../utils/dosing/calculator';
import { CONFIRMATION_CEILING_MULTIPLE, describeLargeDose } from '../../utils/dosing/describeDose';
import { getGuardMessage } from './getGuardMessage';
import type { HeroMessageProps } from './HeroMessage';
import type { CalculatorForm } from './useCalculatorForm';
import type { CalculatorWater } from './useCalculatorWater';

/** Returns the lock, guard or confirmation that stands before the result, or null if the result can be shown. */
export function useCalculatorGate(form: CalculatorForm, water: CalculatorWater): HeroMessageProps | null {
  const navigation = useNavigation();
  const hasPro = useHasPro(water.poolContext?.property.id ?? null);
  const [confirmedTotal, setConfirmedTotal] = useState<number | null>(null);
  const { adjustment, productId, context } = form;

  if (!hasPro && productId !== FREE_PRODUCT_ID) {
    return {
      icon: Lock,
      title: `${productId ? PRODUCTS[productId].name : 'Drain and refill'} is part of Pro`,
      message: 'Raising chlorine with liquid chlorine is free.',
      action: { label: 'See Pro', onPress: () => navigation.navigate('Upgrade', { reason: 'calculator' }) },
    };
  }
  const dose = adjustment?.kind === 'dose' ? adjustment.dose : null;
  if (dose && dose.ceilingMultiple > CONFIRMATION_CEILING_MULTIPLE && dose.totalAmount !== confirmedTotal) {
    return {
      icon: TriangleAlert,
      isWarning: true,
      title: 'This is a large dose',
      message: describeLargeDose(dose.ceilingMultiple, context),
      action: { label: 'I checked, show the dose', onPress: () => setConfirmedTotal(dose.totalAmount) },
    };
  }
  return getGuardMessage(form, water);
}
