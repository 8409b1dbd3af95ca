import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import { summarizePlan } from '../../utils/dosing/plan/planSummary';
import type { EditablePlan } from './usePlan';

const MAX_COLUMNS_IN_ROW = 4;
const LARGE_FONT_SCALE = 1.3;

function describeOutcome(plannedCount: number, loggedCount: number): string {
  if (plannedCount === 0) {
    return 'Expected once it has mixed';
  }
  const stepCount = plannedCount + loggedCount;
  return stepCount === 1 ? 'Expected after this step' : `Expected after these ${stepCount} steps`;
}

export function PlanHero({
  editablePlan: { plan, context },
  loggedCount,
}: {
  editablePlan: EditablePlan;
  loggedCount: number;
}): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const columns = summarizePlan(plan, context);
  if (columns.length === 0 || plan.steps.length + loggedCount === 0) {
    return null;
  }
  return (
    <HeroCard aria-live="polite" style={styles.card}>
      <Text role="heading" variant="bodyStrong" color="onHero">
        {describeOutcome(plan.steps.length, loggedCount)}
      </Text>
      <Row gap="sm" align="flex-start" wrap>
        {columns.map(({ label, before, after }) => (
          <Column
            key={label}
            accessible
            role="group"
            aria-label={`${label} ${after ?? 'unknown'}, from ${before}`}
            gap="none"
            style={[
              columns.length > MAX_COLUMNS_IN_ROW ? styles.gridColumn : styles.column,
              fontScale > LARGE_FONT_SCALE && styles.halfColumn,
            ]}
          >
            <Text variant="caption" color="onHeroMuted">
              {label}
            </Text>
            <Text variant="value" color="onHero">
              {after ?? '–'}
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {after === before ? 'no change' : `from ${before}`}
            </Text>
          </Column>
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  column: { flexGrow: 1, minWidth: '19%' },
  gridColumn: { minWidth: '30%' },
  halfColumn: { flexGrow: 0, minWidth: '46%' },
});
