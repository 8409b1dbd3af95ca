import Check from 'lucide-react-native/icons/circle-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { formatSafePhRange, REFUSAL_MESSAGES } from '../../utils/dosing/describeDose';
import type { DoseRefusal } from '../../utils/dosing/types';
import { getInlineLabel } from '../../utils/records/parameters';
import type { HeroMessageProps } from './HeroMessage';
import type { CalculatorForm } from './useCalculatorForm';
import type { CalculatorWater } from './useCalculatorWater';

function createPrompt(title: string, message = 'The dose appears here as you type.'): HeroMessageProps {
  return { icon: FlaskConical, title, message };
}

function createWarning(title: string, message?: string): HeroMessageProps {
  return { icon: TriangleAlert, title, message, isWarning: true };
}

function getInputMessage(
  { hasInvalidField }: CalculatorForm,
  { isReady, hasFailed, volume }: CalculatorWater,
): HeroMessageProps {
  if (hasInvalidField) {
    return createWarning('Check the marked value', 'There is no dose until it is corrected.');
  }
  if (isReady) {
    return createPrompt('Enter a target');
  }
  if (volume) {
    return createPrompt('Enter the volume');
  }
  return hasFailed
    ? createWarning('No dose yet')
    : createPrompt('Loading', 'Checking what was already added.');
}

function getRefusalMessage(reason: DoseRefusal): HeroMessageProps {
  if (reason === 'missingPh' || reason === 'missingAlkalinity') {
    return createPrompt(
      `Enter the ${reason === 'missingPh' ? 'pH' : 'alkalinity'}`,
      REFUSAL_MESSAGES[reason],
    );
  }
  return createWarning(
    reason === 'contradictoryReadings' ? 'Retest the water' : 'Don’t add this now',
    REFUSAL_MESSAGES[reason],
  );
}

/** Returns what the hero card says in place of a result, or null if there is a result. */
export function getGuardMessage(form: CalculatorForm, water: CalculatorWater): HeroMessageProps | null {
  const { adjustment, parameterId, context } = form;
  switch (adjustment?.kind) {
    case undefined:
      return getInputMessage(form, water);
    case 'dose':
    case 'dilution':
      return null;
    case 'missingCurrent':
      return createPrompt(`Enter the current ${getInlineLabel(parameterId)}`);
    case 'atTarget':
      return { icon: Check, title: 'Nothing to add', message: 'This value is already at your target.' };
    case 'wrongDirection': {
      const direction = adjustment.requiredDirection;
      const action = {
        label: direction === 'raise' ? 'Switch to Raise' : 'Switch to Lower',
        onPress: () => form.selectDirection(direction),
      };
      return { ...createWarning(`Choose a product that ${direction}s this value`), action };
    }
    case 'refused':
      return getRefusalMessage(adjustment.reason);
    case 'inexactValue':
      return createWarning(
        'Retest the water',
        'The test was beyond the kit’s range, so this change could overshoot.',
      );
    case 'unsafeTarget':
      return createWarning('That pH isn’t safe', `Choose a target from ${formatSafePhRange(context)}.`);
    case 'fillWaterTooHigh':
      return createWarning(
        'Replacing water can’t reach this',
        'Choose a target above the level in your fill water.',
      );
  }
}
