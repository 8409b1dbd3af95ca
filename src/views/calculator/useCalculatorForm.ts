import { useState } from 'react';
import { useCorrectedClock } from '../../hooks/useCorrectedClock';
import { useTimeContext } from '../../hooks/useTimeContext';
import { affectsPh } from '../../utils/chemistry/equilibrium';
import type { Direction } from '../../utils/chemistry/products';
import {
  type Adjustment,
  calculateAdjustment,
  CALCULATOR_PARAMETER_IDS,
  type CalculatorParameterId,
} from '../../utils/dosing/calculator';
import {
  applyTypedValues,
  type CalculatorField,
  dropSupersededValues,
  getTargetField,
  getValueField,
  type TypedValues,
} from '../../utils/dosing/calculatorFields';
import {
  EMPTY_FILL_WATER_INPUT,
  type FillWaterInput,
  parseFillWater,
} from '../../utils/dosing/drainAndRefill';
import { findPurpose, getChosenProduct, PURPOSES } from '../../utils/dosing/purposes';
import type { DosingContext } from '../../utils/dosing/types';
import { estimateWater, type WaterEstimate } from '../../utils/dosing/waterEstimate';
import type { ParameterId, ProductId } from '../../utils/records/types';
import type { CalculatorWater } from './useCalculatorWater';

const PH_MODEL_PARAMETER_IDS = ['ph', 'ta', 'cya'] as const;
const CHLORINE_POOL_PARAMETER_IDS: CalculatorParameterId[] = ['fc', 'cya'];

interface Selection {
  parameterIds: CalculatorParameterId[];
  parameterId: CalculatorParameterId;
  direction: Direction;
  /** Empty where only replacing water moves the value in `direction`. */
  productIds: ProductId[];
  productId: ProductId | null;
  selectParameter: (parameterId: CalculatorParameterId) => void;
  selectDirection: (direction: Direction) => void;
  selectProduct: (productId: ProductId) => void;
}

export interface CalculatorForm extends Selection {
  /** Includes the typed values. */
  context: DosingContext;
  estimate: WaterEstimate;
  /** The two other values that matter most to the pH model, for a product that moves pH. */
  balanceParameterIds: ParameterId[];
  getField: (parameterId: ParameterId) => CalculatorField;
  setValueText: (parameterId: ParameterId, text: string) => void;
  target: CalculatorField;
  setTargetText: (text: string) => void;
  fillWater: FillWaterInput;
  setFillWater: (fillWater: FillWaterInput) => void;
  hasInvalidField: boolean;
  /** Null while the volume or the target is missing, or a field is invalid. */
  adjustment: Adjustment | null;
}

function useSelection({ pool, productChoices }: DosingContext): Selection {
  const [chosenParameterId, setParameterId] = useState<CalculatorParameterId>('fc');
  const [directions, setDirections] = useState<Partial<Record<ParameterId, Direction>>>({ ph: 'lower' });
  const [choices, setChoices] = useState<DosingContext['productChoices']>({});
  const parameterIds = CALCULATOR_PARAMETER_IDS.filter(
    (id) => pool.sanitizer === 'chlorine' || !CHLORINE_POOL_PARAMETER_IDS.includes(id),
  );
  const parameterId = parameterIds.includes(chosenParameterId) ? chosenParameterId : 'ph';
  const direction = directions[parameterId] ?? 'raise';
  const purpose = findPurpose(parameterId, direction);
  return {
    parameterIds,
    parameterId,
    direction,
    productIds: purpose ? PURPOSES[purpose].productIds : [],
    productId: purpose ? getChosenProduct({ ...productChoices, ...choices }, purpose) : null,
    selectParameter: setParameterId,
    selectDirection: (newDirection) => setDirections({ ...directions, [parameterId]: newDirection }),
    selectProduct: (productId) => purpose && setChoices({ ...choices, [purpose]: productId }),
  };
}

interface TypedInputs {
  waterId: string;
  values: TypedValues;
  targets: Partial<Record<ParameterId, string>>;
}

/** Typed values describe one body of water, and do not carry over to another. */
function useTypedInputs(waterId: string): [TypedInputs, (inputs: TypedInputs) => void] {
  const emptyInputs = { waterId, values: {}, targets: {} };
  const [inputs, setInputs] = useState<TypedInputs>(emptyInputs);
  return [inputs.waterId === waterId ? inputs : emptyInputs, setInputs];
}

export function useCalculatorForm(water: CalculatorWater): CalculatorForm {
  const timeContext = useTimeContext();
  const getNow = useCorrectedClock();
  const selection = useSelection(water.context);
  const [inputs, setInputs] = useTypedInputs(water.waterId);
  const [fillWater, setFillWater] = useState(EMPTY_FILL_WATER_INPUT);
  const { parameterId, productId } = selection;

  const typedValues = dropSupersededValues(inputs.values, water.context);
  const context = applyTypedValues(water.context, typedValues);
  const estimate = estimateWater(context);
  const getField = (id: ParameterId): CalculatorField =>
    getValueField(id, { context, estimate, typedValues, timeContext });
  const target = getTargetField(
    parameterId,
    inputs.targets[parameterId],
    context,
    water.poolContext ? 'Your range' : 'Typical',
  );
  const balanceParameterIds =
    productId && affectsPh(productId)
      ? PH_MODEL_PARAMETER_IDS.filter((id) => id !== parameterId).slice(0, 2)
      : [];
  const hasInvalidField = [target, water.volume, ...[parameterId, ...balanceParameterIds].map(getField)].some(
    (field) => field?.error,
  );

  return {
    ...selection,
    context,
    estimate,
    balanceParameterIds,
    getField,
    setValueText: (id, text) =>
      setInputs({ ...inputs, values: { ...typedValues, [id]: { text, typedAt: getNow() } } }),
    target,
    setTargetText: (text) => setInputs({ ...inputs, targets: { ...inputs.targets, [parameterId]: text } }),
    fillWater,
    setFillWater,
    hasInvalidField,
    adjustment:
      water.isReady && target.value !== null && !hasInvalidField
        ? calculateAdjustment(context, estimate, {
            parameterId,
            productId,
            target: target.value,
            fillWater: parseFillWater(fillWater),
          })
        : null,
  };
}
