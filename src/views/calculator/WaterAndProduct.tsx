import { type ReactElement, useMemo } from 'react';
import { ProductSelect } from '../../components/dosing/ProductSelect';
import { type ProductStrength, StrengthSheet } from '../../components/dosing/StrengthSheet';
import { ListGroup } from '../../components/ListGroup';
import { SelectField } from '../../components/SelectField';
import { SelectTrigger } from '../../components/SelectTrigger';
import { Touchable } from '../../components/Touchable';
import { usePoolOptions } from '../../hooks/usePoolOptions';
import { useSheetState } from '../../hooks/useSheetState';
import { formatStrengthInput } from '../../utils/dosing/amountInput';
import { getStrength } from '../../utils/dosing/purposes';
import { formatVolume } from '../../utils/units/volume';
import type { CalculatorForm } from './useCalculatorForm';
import { type CalculatorWater, TYPED_VOLUME_ID } from './useCalculatorWater';

export function WaterAndProduct({
  form,
  water,
}: {
  form: CalculatorForm;
  water: CalculatorWater;
}): ReactElement | null {
  const { productId, productIds, context } = form;
  const poolOptions = usePoolOptions();
  const strengthSheet = useSheetState<ProductStrength>();
  const volume = formatVolume(context.pool.volumeGallons, context.units);
  const waterOptions = useMemo(
    () => [
      // Only the selected option shows its short label.
      ...poolOptions.map((option) => ({ ...option, shortLabel: `${option.shortLabel} · ${volume}` })),
      { value: TYPED_VOLUME_ID, label: 'Type a volume' },
    ],
    [poolOptions, volume],
  );
  const strengthPercent = productId && getStrength(context.strengths, productId);
  const strength = `${formatStrengthInput(strengthPercent)}%`;
  if (poolOptions.length === 0 && productId === null) {
    return null;
  }
  return (
    <>
      <ListGroup>
        {poolOptions.length > 0 && (
          <SelectField
            label="Water"
            options={waterOptions}
            value={water.waterId}
            onChange={water.selectWater}
          />
        )}
        {productId && (
          <ProductSelect
            productIds={productIds}
            value={productId}
            strengths={context.strengths}
            onChange={form.selectProduct}
          />
        )}
        {productId && strengthPercent !== null && (
          <Touchable
            aria-label={`Strength: ${strength}`}
            onPress={() => strengthSheet.open({ productId, strengthPercent })}
          >
            <SelectTrigger variant="row" label="Strength" valueLabel={strength} />
          </Touchable>
        )}
      </ListGroup>
      <StrengthSheet sheet={strengthSheet} poolId={water.waterId} />
    </>
  );
}
