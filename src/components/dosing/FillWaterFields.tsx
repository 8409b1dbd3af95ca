import type { ReactElement } from 'react';
import { ASSUMED_FILL_WATER, type FillWaterInput } from '../../utils/dosing/drainAndRefill';
import { parseParameterInput } from '../../utils/units/parseInput';
import { NumberTile } from '../NumberTile';
import { Row } from '../Stack';

const LABELS = { ch: 'Fill water calcium', tds: 'Fill water TDS' };

interface FillWaterFieldsProps {
  parameterIds: (keyof FillWaterInput)[];
  value: FillWaterInput;
  onChange: (value: FillWaterInput) => void;
}

export function FillWaterFields({
  parameterIds,
  value,
  onChange,
}: FillWaterFieldsProps): ReactElement | null {
  return parameterIds.length === 0 ? null : (
    <Row gap="sm">
      {parameterIds.map((parameterId) => (
        <NumberTile
          key={parameterId}
          label={LABELS[parameterId]}
          value={value[parameterId]}
          unit="ppm"
          hint={
            value[parameterId] === ''
              ? `Assumed ${ASSUMED_FILL_WATER[parameterId]}. Test your tap.`
              : undefined
          }
          error={parseParameterInput(parameterId, value[parameterId], 'us').error}
          onChangeText={(text) => onChange({ ...value, [parameterId]: text })}
        />
      ))}
    </Row>
  );
}
