import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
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

const SURFACE_COLORS = { label: 'textMuted', value: 'text', outOfTarget: 'danger' } as const;
const HERO_COLORS = { label: 'onHeroMuted', value: 'onHero', outOfTarget: 'onHeroDanger' } as const;

/** The window width, divided by the text scale, below which the values take two rows. */
const MIN_SINGLE_ROW_WIDTH = 300;

/** The pool's latest main values, in columns. A value from an earlier day shows that day. */
export function KeyValues({ context, isOnHero }: { context: PoolContext; isOnHero?: boolean }): ReactElement {
  const { pool, summary, ranges, units } = context;
  const timeContext = useTimeContext();
  const { width, fontScale } = useWindowDimensions();
  const columnStyle = width / fontScale < MIN_SINGLE_ROW_WIDTH ? styles.halfColumn : styles.column;
  const colors = isOnHero ? HERO_COLORS : SURFACE_COLORS;
  return (
    <Row gap="xs" align="flex-start" wrap>
      {getKeyValues(pool, summary).map(({ parameterId, latest, earlierDay }) => {
        const status = latest
          ? getTargetStatus({ ...latest, parameterId, range: ranges[parameterId], units })
          : 'unknown';
        const color = isOutOfTarget(status) ? colors.outOfTarget : colors.value;
        const degreeSign = parameterId === 'tempF' ? '°' : '';
        return (
          <Column key={parameterId} gap="none" style={columnStyle}>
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
  halfColumn: { width: '48%' },
  column: { flexGrow: 1, minWidth: '22%' },
  arrow: { marginLeft: 2 },
});
