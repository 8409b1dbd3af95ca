import type { ReactElement } from 'react';
import { formatProductName } from '../../utils/chemistry/products';
import type { DosingContext } from '../../utils/dosing/types';
import type { ProductId } from '../../utils/records/types';
import { SelectField } from '../SelectField';
import type { SelectVariant } from '../SelectTrigger';

interface ProductSelectProps {
  label?: string;
  productIds: readonly ProductId[];
  value: ProductId;
  strengths: DosingContext['strengths'];
  variant?: SelectVariant;
  onChange: (productId: ProductId) => void;
}

export function ProductSelect({
  label = 'Product',
  productIds,
  strengths,
  ...props
}: ProductSelectProps): ReactElement {
  const options = productIds.map((productId) => ({
    value: productId,
    label: formatProductName(productId, strengths[productId]),
  }));
  return <SelectField label={label} options={options} {...props} />;
}
