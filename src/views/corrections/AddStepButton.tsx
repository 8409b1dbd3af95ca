import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { ProductSelect } from '../../components/dosing/ProductSelect';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { Sheet } from '../../components/Sheet';
import { type SheetState, useSheetState } from '../../hooks/useSheetState';
import { PRODUCT_IDS } from '../../utils/chemistry/products';
import { previewCustomStep } from '../../utils/dosing/plan/createPlan';
import { getInitialProduct, isSuitableProduct } from '../../utils/dosing/purposes';
import type { ProductId } from '../../utils/records/types';
import { StepAmountForm } from './StepAmountForm';
import type { EditablePlan } from './usePlan';

export function AddStepButton({ editablePlan }: { editablePlan: EditablePlan }): ReactElement {
  const sheet = useSheetState<ProductId>();
  const initialProductId = getInitialProduct(editablePlan.context.pool);
  return (
    <>
      <Button
        label="Add a step"
        icon={Plus}
        variant="outline"
        size="small"
        onPress={() => sheet.open(initialProductId)}
      />
      <Sheet title="Add a step" isVisible={sheet.isVisible} onClose={sheet.close}>
        {sheet.value && (
          <AddStepForm
            key={sheet.openCount}
            editablePlan={editablePlan}
            sheet={sheet}
            initialProductId={sheet.value}
          />
        )}
      </Sheet>
    </>
  );
}

interface AddStepFormProps {
  editablePlan: EditablePlan;
  sheet: SheetState<ProductId>;
  initialProductId: ProductId;
}

function AddStepForm({ editablePlan, sheet, initialProductId }: AddStepFormProps): ReactElement {
  const { context, edit } = editablePlan;
  const [productId, setProductId] = useState(initialProductId);
  const productIds = PRODUCT_IDS.filter((id) => isSuitableProduct(context.pool, id));
  return (
    <>
      <Footnote>Your step goes first, and the rest of the plan counts it.</Footnote>
      <ListGroup>
        <ProductSelect
          productIds={productIds}
          value={productId}
          strengths={context.strengths}
          onChange={setProductId}
        />
      </ListGroup>
      <StepAmountForm
        productId={productId}
        context={context}
        previewDose={(chosenAmount) => previewCustomStep(context, chosenAmount)}
        submitLabel="Add to the plan"
        onSubmit={(chosenAmount) => {
          // The button stays pressable while the sheet slides out.
          if (sheet.isVisible) {
            edit({ type: 'stepAdded', chosenAmount });
            sheet.close();
          }
        }}
      />
    </>
  );
}
