import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { FillWaterFields } from '../../components/dosing/FillWaterFields';
import { NumberTile } from '../../components/NumberTile';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Row } from '../../components/Stack';
import type { CalculatorField } from '../../utils/dosing/calculatorFields';
import { requiresPhModel } from '../../utils/dosing/safeDose';
import { getInlineLabel, PARAMETERS } from '../../utils/records/parameters';
import type { ParameterId } from '../../utils/records/types';
import { getUnitLabel } from '../../utils/units/parameterUnits';
import { getVolumeUnitLabel } from '../../utils/units/volume';
import type { CalculatorForm } from './useCalculatorForm';
import type { CalculatorWater } from './useCalculatorWater';
import { WaterAndProduct } from './WaterAndProduct';

const DIRECTIONS = [
  { value: 'raise', label: 'Raise', icon: ArrowUp },
  { value: 'lower', label: 'Lower', icon: ArrowDown },
] as const;

interface FieldTileProps {
  label: string;
  field: CalculatorField;
  unit: string;
  onChange: (text: string) => void;
}

function FieldTile({
  label,
  field: { text, prefix, hint, error },
  unit,
  onChange,
}: FieldTileProps): ReactElement {
  return (
    <NumberTile
      label={label}
      value={text}
      prefix={prefix}
      unit={unit}
      hint={hint}
      error={error}
      onChangeText={onChange}
    />
  );
}

function ValueTile({
  form,
  parameterId,
  label,
}: {
  form: CalculatorForm;
  parameterId: ParameterId;
  label: string;
}): ReactElement {
  return (
    <FieldTile
      label={label}
      field={form.getField(parameterId)}
      unit={getUnitLabel(parameterId, form.context.units)}
      onChange={(text) => form.setValueText(parameterId, text)}
    />
  );
}

function BalanceTiles({ form }: { form: CalculatorForm }): ReactElement {
  return (
    <Row gap="sm">
      {form.balanceParameterIds.map((parameterId) => (
        <ValueTile
          key={parameterId}
          form={form}
          parameterId={parameterId}
          label={`Current ${getInlineLabel(parameterId)}`}
        />
      ))}
    </Row>
  );
}

export function CalculatorInputs({
  form,
  water,
}: {
  form: CalculatorForm;
  water: CalculatorWater;
}): ReactElement {
  const { parameterId, productId, context } = form;
  const isBalanceRequired = productId !== null && requiresPhModel(productId);
  return (
    <>
      <ChipRow>
        {form.parameterIds.map((id) => (
          <Chip
            key={id}
            label={PARAMETERS[id].shortLabel}
            isSelected={id === parameterId}
            onPress={() => form.selectParameter(id)}
          />
        ))}
      </ChipRow>
      <SegmentedControl
        label="Direction"
        options={DIRECTIONS}
        value={form.direction}
        onChange={form.selectDirection}
      />
      <Row gap="sm">
        <ValueTile form={form} parameterId={parameterId} label="Current" />
        <FieldTile
          label="Target"
          field={form.target}
          unit={getUnitLabel(parameterId, context.units)}
          onChange={form.setTargetText}
        />
      </Row>
      {isBalanceRequired && <BalanceTiles form={form} />}
      {water.volume && (
        <Row>
          <FieldTile
            label="Volume"
            field={water.volume}
            unit={getVolumeUnitLabel(context.units)}
            onChange={water.volume.setText}
          />
        </Row>
      )}
      {productId === null && parameterId === 'ch' && (
        <FillWaterFields parameterIds={['ch']} value={form.fillWater} onChange={form.setFillWater} />
      )}
      <WaterAndProduct form={form} water={water} />
      {!isBalanceRequired && form.balanceParameterIds.length > 0 && (
        <Section title="Optional, to keep pH safe">
          <BalanceTiles form={form} />
        </Section>
      )}
    </>
  );
}
