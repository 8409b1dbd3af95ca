import { AdditionFormScreen } from '../additionForm/AdditionFormScreen';
import { CalculatorScreen } from '../calculator/CalculatorScreen';
import { CorrectionsScreen } from '../corrections/CorrectionsScreen';
import type { ScreenGroup } from './screenGroup';

export const dosingScreens: ScreenGroup = {
  stack: { AdditionForm: AdditionFormScreen, Corrections: CorrectionsScreen },
  tabs: { Calculator: CalculatorScreen },
};
