import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { DoseRow } from '../../components/dosing/DoseRow';
import { useTimeContext } from '../../hooks/useTimeContext';
import { calculateChanges } from '../../utils/chemistry/dose';
import { formatAmount } from '../../utils/chemistry/formatAmount';
import { formatProductName, PRODUCTS } from '../../utils/chemistry/products';
import { describeChanges, FAMILY_ACTIONS, formatAdditionTime } from '../../utils/dosing/describeDose';
import type { DosingContext } from '../../utils/dosing/types';
import { calculateAdditionPpm } from '../../utils/dosing/waterEstimate';
import type { Addition } from '../../utils/records/types';
import { formatVolume } from '../../utils/units/volume';
import { StepFrame } from './StepFrame';

interface LoggedStepCardProps {
  stepNumber: number;
  addition: Addition;
  context: DosingContext;
}

export function LoggedStepCard({
  stepNumber,
  addition,
  context: { pool, units },
}: LoggedStepCardProps): ReactElement {
  const timeContext = useTimeContext();
  const { productId, amountBase, unit, strengthPercent } = addition;
  const changes = calculateChanges(productId, calculateAdditionPpm(addition, pool.volumeGallons));
  const time = formatAdditionTime(addition, timeContext).replace('today, ', '');
  return (
    <StepFrame
      stepNumber={stepNumber}
      title={FAMILY_ACTIONS[PRODUCTS[productId].family]}
      badges={describeChanges(changes)}
    >
      <DoseRow
        amount={formatAmount(amountBase, unit, units)}
        volume={`For ${formatVolume(pool.volumeGallons, units)}`}
        product={formatProductName(productId, strengthPercent)}
        action={<Badge tone="success" icon={Check} label={`Added ${time}`} />}
      />
    </StepFrame>
  );
}
