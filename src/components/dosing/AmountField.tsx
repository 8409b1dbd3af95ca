import type { ReactElement } from 'react';
import { type AmountInput, getAmountUnit } from '../../utils/dosing/amountInput';
import type { ProductId, UnitSystem } from '../../utils/records/types';
import { NumberTile } from '../NumberTile';
import { SegmentedControl } from '../SegmentedControl';
import { Row } from '../Stack';

const UNIT_SIZES = ['small', 'large'] as const;

interface AmountFieldProps {
  productId: ProductId;
  units: UnitSystem;
  value: AmountInput;
  hint?: string;
  error: string | null;
  onChange: (value: AmountInput) => void;
}

export function AmountField({
  productId,
  units,
  value,
  hint,
  error,
  onChange,
}: AmountFieldProps): ReactElement {
  return (
    <>
      <Row>
        <NumberTile
          label="Amount"
          value={value.text}
          unit={getAmountUnit(productId, units, value.unitSize).label}
          hint={hint}
          error={error}
          onChangeText={(text) => onChange({ ...value, text })}
        />
      </Row>
      <SegmentedControl
        label="Unit"
        options={UNIT_SIZES.map((unitSize) => ({
          value: unitSize,
          label: getAmountUnit(productId, units, unitSize).label,
        }))}
        value={value.unitSize}
        onChange={(unitSize) => onChange({ ...value, unitSize })}
      />
    </>
  );
}
