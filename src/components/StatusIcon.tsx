import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { isOutOfTarget, type TargetStatus } from '../utils/targets/targetStatus';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export const STATUS_LABELS: Record<TargetStatus, string> = {
  low: 'Low',
  high: 'High',
  onTarget: 'On target',
  unknown: '',
};

const STATUS_ICONS = { low: ArrowDown, high: ArrowUp, onTarget: Check };

interface StatusIconProps {
  status: TargetStatus;
  /** Adds the word "Low" or "High". */
  hasLabel?: boolean;
}

export function StatusIcon({ status, hasLabel }: StatusIconProps): ReactElement | null {
  if (status === 'unknown') {
    return null;
  }
  const color = isOutOfTarget(status) ? 'danger' : 'success';
  return (
    <Row gap="xs" accessible role="img" aria-label={STATUS_LABELS[status]}>
      <Icon source={STATUS_ICONS[status]} size={15} color={color} strokeWidth={2.5} />
      {hasLabel && isOutOfTarget(status) && (
        <Text variant="label" color={color}>
          {STATUS_LABELS[status]}
        </Text>
      )}
    </Row>
  );
}
