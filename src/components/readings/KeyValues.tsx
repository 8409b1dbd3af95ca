import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PoolContext } from '../../hooks/usePoolContext';
import { useTimeContext } from '../../hooks/useTimeContext';
import { getKeyValues } from '../../utils/pools/latestValues';
import { PARAMETERS } from '../../utils/records/parameters';
import { getTargetStatus, isOutOfTarget } from '../../utils/targets/targetStatus';
import { formatDay } from '../../utils/time/formatTime';
import { formatValue } from '../../utils/units/parameterUnits';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { STATUS_LABELS } from '../StatusIcon';
import { Text } from '../Text';
import { SPACING } from '../theme/tokens';

const SURFACE_COLORS = { label: 'textMuted', value: 'text', outOfTarget: 'danger' } as const;
const HERO_COLORS = { label: 'onHeroMuted', value: 'onHero', outOfTarget: 'onHeroDanger' } as const;

/** The pool's latest main values, in columns. A value from an earlier day shows that day. */
export function KeyValues({ context, isOnHero }: { context: PoolContext; isOnHero?: boolean }): ReactElement {
  const { pool, summary, ranges, units } = context;
  const timeContext = useTimeContext();
  const colors = isOnHero ? HERO_COLORS : SURFACE_COLORS;
  return (
    <Row gap="xs" align="flex-start" wrap style={styles.row}>
      {getKeyValues(pool, summary).map(({ parameterId, latest, earlierDay }) => {
        const status = latest
          ? getTargetStatus({ ...latest, parameterId, range: ranges[parameterId], units })
          : 'unknown';
        const color = isOutOfTarget(status) ? colors.outOfTarget : colors.value;
        const degreeSign = parameterId === 'tempF' ? '°' : '';
        return (
          <Column key={parameterId} gap="none" style={styles.column}>
            <Text variant="caption" color={colors.label}>
              {PARAMETERS[parameterId].shortLabel}
            </Text>
            <Row gap="none">
              <Text variant="value" color={latest ? color : colors.label}>
                {latest ? formatValue(parameterId, latest.value, units, latest.bound) + degreeSign : '–'}
              </Text>
              {isOutOfTarget(status) && (
                <Column accessible role="img" aria-label={STATUS_LABELS[status]} style={styles.arrow}>
                  <Icon
                    source={status === 'low' ? ArrowDown : ArrowUp}
                    size={16}
                    color={color}
                    strokeWidth={2.75}
                  />
                </Column>
              )}
            </Row>
            {earlierDay !== null && (
              <Text variant="caption" color={colors.label}>
                {formatDay(earlierDay, timeContext)}
              </Text>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.sm },
  column: { flexGrow: 1, minWidth: '22%' },
  arrow: { marginLeft: 2 },
});
