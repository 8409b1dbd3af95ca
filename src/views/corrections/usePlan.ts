import { useMemo, useReducer, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { PoolContext } from '../../hooks/usePoolContext';
import { productChosen } from '../../store/preferences/slice';
import {
  EMPTY_FILL_WATER_INPUT,
  type FillWaterInput,
  parseFillWater,
} from '../../utils/dosing/drainAndRefill';
import { createPlan } from '../../utils/dosing/plan/createPlan';
import { NO_EDITS, type PlanEditAction, reducePlanEdits } from '../../utils/dosing/plan/edits';
import type { Plan, PlanContext } from '../../utils/dosing/plan/types';
import type { DosingContext, Purpose } from '../../utils/dosing/types';
import type { ProductId, Reading } from '../../utils/records/types';

export interface EditablePlan {
  plan: Plan;
  context: PlanContext;
  isEdited: boolean;
  edit: (action: PlanEditAction) => void;
  /** The choice is remembered for the pool. */
  chooseProduct: (purpose: Purpose, productId: ProductId) => void;
  fillWater: FillWaterInput;
  setFillWater: (fillWater: FillWaterInput) => void;
}

export function usePlan(dosingContext: DosingContext, { pool }: PoolContext, reading: Reading): EditablePlan {
  const dispatch = useAppDispatch();
  const [edits, edit] = useReducer(reducePlanEdits, NO_EDITS);
  const [fillWater, setFillWater] = useState(EMPTY_FILL_WATER_INPUT);
  const context = useMemo(
    () => ({
      ...dosingContext,
      takenAt: reading.takenAt,
      edits,
      fillWater: parseFillWater(fillWater),
    }),
    [dosingContext, reading.takenAt, edits, fillWater],
  );
  const plan = useMemo(() => createPlan(context), [context]);
  return {
    plan,
    context,
    isEdited: Object.values(edits).some((changes: object) => Object.keys(changes).length > 0),
    edit,
    chooseProduct: (purpose, productId) => dispatch(productChosen({ poolId: pool.id, purpose, productId })),
    fillWater,
    setFillWater,
  };
}
