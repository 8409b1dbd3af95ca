import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from '../../components/Stack';
import { STATUS_LABELS, StatusIcon } from '../../components/StatusIcon';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import { getRangePosition } from '../../utils/readings/rangePosition';
import { PARAMETERS } from '../../utils/records/parameters';
import type { UnitSystem } from '../../utils/records/types';
import {
  type EvaluatedValue,
  formatTargetRange,
  isOutOfTarget,
  type TargetRange,
} from '../../utils/targets/targetStatus';
import { formatValue, formatValueWithUnit, getUnitLabel } from '../../utils/units/parameterUnits';
import { RangeBar } from './RangeBar';

/** The window width, divided by the text scale, below which the row has no room for its bar. */
const MIN_RANGE_BAR_WIDTH = 350;

interface ValueRowProps extends EvaluatedValue {
  range: TargetRange | undefined;
  units: UnitSystem;
}

export function ValueRow({ parameterId, value, bound, status, range, units }: ValueRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { label, shortLabel } = PARAMETERS[parameterId];
  const isFlagged = isOutOfTarget(status);
  const hasBar = range && !bound && width / fontScale >= MIN_RANGE_BAR_WIDTH;
  const targetText = range && `Target ${formatTargetRange(parameterId, range, units)}`;
  const spokenParts = [
    `${label} ${formatValueWithUnit(parameterId, value, units, bound)}`,
    STATUS_LABELS[status],
    targetText,
  ];
  return (
    <Row
      gap="sm"
      accessible
      role="group"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      style={styles.row}
    >
      <Column gap="none" fill>
        <Text variant="bodyMedium">{parameterId === 'cc' ? shortLabel : label}</Text>
        {targetText !== undefined && (isFlagged || !hasBar) && (
          <Text variant="caption" color="textMuted">
            {targetText}
          </Text>
        )}
      </Column>
      {hasBar && <RangeBar position={getRangePosition(value, range)} isOutOfTarget={isFlagged} />}
      <Row gap="xs" justify="flex-end" style={styles.value}>
        {isFlagged && <StatusIcon status={status} />}
        <Text variant="caption" color="textMuted">
          <Text variant="cardTitle" color={isFlagged ? 'danger' : 'text'}>
            {formatValue(parameterId, value, units, bound)}
          </Text>
          {` ${getUnitLabel(parameterId, units)}`.trimEnd()}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 49, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  value: { minWidth: 100 },
});
