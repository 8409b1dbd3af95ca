import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { LsiChip } from '../../components/readings/LsiChip';
import { ReadingOriginBadge } from '../../components/readings/ReadingOriginBadge';
import { Column, Row } from '../../components/Stack';
import { StatusIcon } from '../../components/StatusIcon';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../components/theme/tokens';
import { createThemedStyles } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';
import { useOpenReading } from '../../hooks/useOpenReading';
import { PARAMETERS } from '../../utils/records/parameters';
import type { Reading, UnitSystem } from '../../utils/records/types';
import {
  type EvaluatedValue,
  evaluateReading,
  isOutOfTarget,
  type TargetRanges,
} from '../../utils/targets/targetStatus';
import { formatClockTime } from '../../utils/time/formatTime';
import { getTakenInstant } from '../../utils/time/localTime';
import { formatValue } from '../../utils/units/parameterUnits';

/** A row shows this many values, and every further one that is out of target. */
const LEADING_VALUE_COUNT = 2;

interface ReadingRowProps {
  reading: Reading;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  ranges: TargetRanges;
  units: UnitSystem;
  uses24HourClock: boolean;
}

export const ReadingRow = memo(function ReadingRow(props: ReadingRowProps): ReactElement {
  const { reading, isFirstOfDay, isLastOfDay, ranges, units, uses24HourClock } = props;
  const openReading = useOpenReading();
  const styles = useStyles();
  const values = evaluateReading(reading, ranges, units);
  const shownValues = values.filter(
    ({ status }, index) => index < LEADING_VALUE_COUNT || isOutOfTarget(status),
  );
  const hiddenCount = values.length - shownValues.length;
  return (
    <Touchable
      onPress={() => openReading(reading)}
      style={[styles.row, isFirstOfDay && styles.first, isLastOfDay && styles.last]}
    >
      <Column gap="xs" fill>
        <Row gap="sm" wrap>
          <Text variant="secondary" color="textMuted" style={styles.stamp}>
            {formatClockTime(getTakenInstant(reading), uses24HourClock)} · {reading.initials}
          </Text>
          {reading.history.length > 0 && <Badge label="Edited" />}
          <ReadingOriginBadge reading={reading} />
          <LsiChip water={reading} />
        </Row>
        <View style={styles.values}>
          {shownValues.map((value) => (
            <InlineValue key={value.parameterId} {...value} units={units} />
          ))}
          {hiddenCount > 0 && (
            <Text variant="secondary" color="textMuted">
              +{hiddenCount} more
            </Text>
          )}
        </View>
      </Column>
      <Icon source={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
});

function InlineValue({
  parameterId,
  value,
  bound,
  status,
  units,
}: EvaluatedValue & { units: UnitSystem }): ReactElement {
  const isFlagged = isOutOfTarget(status);
  return (
    <Row gap="xs">
      <Text variant="secondary">
        {PARAMETERS[parameterId].shortLabel}{' '}
        <Text variant="cardTitle" color={isFlagged ? 'danger' : 'text'}>
          {formatValue(parameterId, value, units, bound)}
        </Text>
      </Text>
      {isFlagged && <StatusIcon status={status} />}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  stamp: { flexGrow: 1 },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.lg },
}));
