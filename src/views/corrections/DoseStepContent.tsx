import type { ReactElement, ReactNode } from 'react';
import { DoseRow } from '../../components/dosing/DoseRow';
import { LargeDoseConfirmation } from '../../components/dosing/LargeDoseConfirmation';
import { ProductSelect } from '../../components/dosing/ProductSelect';
import { formatProductName } from '../../utils/chemistry/products';
import { formatProductAmount } from '../../utils/dosing/describeDose';
import { requiresConfirmation } from '../../utils/dosing/plan/describeStep';
import type { DoseStep, PlanStep } from '../../utils/dosing/plan/types';
import { isSuitableProduct, PURPOSES } from '../../utils/dosing/purposes';
import { formatVolume } from '../../utils/units/volume';
import type { EditablePlan } from './usePlan';

interface DoseStepContentProps {
  step: PlanStep & DoseStep;
  stepNumber: number;
  editablePlan: EditablePlan;
  logButton: ReactNode;
}

export function DoseStepContent({
  step,
  stepNumber,
  editablePlan,
  logButton,
}: DoseStepContentProps): ReactElement {
  const { context, chooseProduct } = editablePlan;
  const { dose, purpose } = step;
  const productIds = purpose
    ? PURPOSES[purpose].productIds.filter((id) => isSuitableProduct(context.pool, id))
    : [];
  return (
    <LargeDoseConfirmation
      ceilingMultiple={requiresConfirmation(step) ? dose.ceilingMultiple : null}
      context={context}
    >
      <DoseRow
        amount={formatProductAmount(dose, context.units)}
        volume={`For ${formatVolume(context.pool.volumeGallons, context.units)}`}
        action={logButton}
        product={
          purpose && productIds.length > 1 ? (
            <ProductSelect
              label={`Product for step ${stepNumber}`}
              variant="link"
              productIds={productIds}
              value={dose.productId}
              strengths={context.strengths}
              onChange={(productId) => chooseProduct(purpose, productId)}
            />
          ) : (
            formatProductName(dose.productId, dose.strengthPercent)
          )
        }
      />
    </LargeDoseConfirmation>
  );
}
