import { type ReactElement, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { SheetState } from '../../hooks/useSheetState';
import { productStrengthChanged } from '../../store/preferences/slice';
import { PRODUCTS } from '../../utils/chemistry/products';
import { formatStrengthInput, parseStrengthInput } from '../../utils/dosing/amountInput';
import type { ProductAmount } from '../../utils/dosing/types';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { StrengthField } from './StrengthField';

export type ProductStrength = Omit<ProductAmount, 'amount'>;

interface StrengthSheetProps {
  sheet: SheetState<ProductStrength>;
  /** The strength is remembered under this id. */
  poolId: string;
}

export function StrengthSheet(props: StrengthSheetProps): ReactElement {
  const { value, isVisible, openCount, close } = props.sheet;
  return (
    <Sheet title={value ? PRODUCTS[value.productId].name : ''} isVisible={isVisible} onClose={close}>
      {value && <StrengthForm key={openCount} product={value} {...props} />}
    </Sheet>
  );
}

function StrengthForm({
  product,
  sheet,
  poolId,
}: StrengthSheetProps & { product: ProductStrength }): ReactElement {
  const { productId } = product;
  const dispatch = useAppDispatch();
  const [text, setText] = useState(formatStrengthInput(product.strengthPercent));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { value: strengthPercent, error } = parseStrengthInput(text, productId);

  function saveStrength(): void {
    setIsSubmitted(true);
    if (strengthPercent !== null) {
      dispatch(productStrengthChanged({ poolId, productId, strengthPercent }));
      sheet.close();
    }
  }

  return (
    <>
      <StrengthField value={text} error={isSubmitted ? error : null} onChange={setText} />
      <Button label="Use this strength" onPress={saveStrength} />
    </>
  );
}
