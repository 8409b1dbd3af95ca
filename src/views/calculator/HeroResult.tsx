import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { convertToDisplayAmount } from '../../utils/chemistry/formatAmount';
import { formatProductName, PRODUCTS } from '../../utils/chemistry/products';
import type { Adjustment } from '../../utils/dosing/calculator';
import {
  BOUNDED_START_NOTE,
  describeChanges,
  describeResultingBalance,
  formatDrainPercent,
} from '../../utils/dosing/describeDose';
import { formatVolume } from '../../utils/units/volume';
import type { CalculatorForm } from './useCalculatorForm';

interface HeroResultProps {
  adjustment: Extract<Adjustment, { kind: 'dose' | 'dilution' }>;
  form: CalculatorForm;
  /** The pool's name with its volume, or the volume alone. */
  waterLabel: string;
  /** What must happen before the dose, such as a wait. */
  cautionTexts: string[];
}

interface ResultText {
  caption: string;
  value: string;
  unit: string;
  name: string;
  badges: string[];
  isPartial: boolean;
}

function describeResult({ adjustment, form, waterLabel }: HeroResultProps): ResultText {
  const { units, pool } = form.context;
  if (adjustment.kind === 'dilution') {
    const { dilution } = adjustment;
    return {
      caption: `Replace in ${waterLabel}`,
      value: formatDrainPercent(dilution),
      unit: 'of the water',
      name: `Drain and refill ${formatVolume(pool.volumeGallons * dilution.fraction, units)}`,
      badges: [],
      isPartial: dilution.cycleCount > 1,
    };
  }
  const { dose } = adjustment;
  const { text, displayUnit } = convertToDisplayAmount(dose.amount, PRODUCTS[dose.productId].unit, units);
  return {
    caption: `Add to ${waterLabel}`,
    value: text,
    unit: displayUnit.label,
    name: formatProductName(dose.productId, dose.strengthPercent),
    badges: [...describeChanges(dose.changes, form.parameterId), ...describeResultingBalance(dose)],
    isPartial: dose.limit !== null,
  };
}

export function HeroResult(props: HeroResultProps): ReactElement {
  const { caption, value, unit, name, badges, isPartial } = describeResult(props);
  const partialNote = isPartial && 'This is the first part. Retest before more.';
  const warnings = [
    ...props.cautionTexts,
    props.adjustment.startsFromBound ? BOUNDED_START_NOTE : partialNote,
  ].filter(Boolean);
  return (
    <Column gap="sm">
      <Column gap="none">
        <Text variant="secondary" color="onHeroMuted">
          {caption}
        </Text>
        <Text variant="heroLarge" color="onHero">
          {value}
          <Text variant="value" color="onHero">{` ${unit}`}</Text>
        </Text>
        <Text variant="bodyStrong" color="onHero">
          {name}
        </Text>
        {warnings.length > 0 && (
          <Text variant="label" color="onHeroWarning">
            {warnings.join(' ')}
          </Text>
        )}
      </Column>
      <Row gap="xs" wrap>
        {badges.map((badge) => (
          <Badge key={badge} label={badge} tone="onHero" />
        ))}
      </Row>
    </Column>
  );
}
