import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { MonthStrip } from '../../components/logbook/MonthStrip';
import { SelectField } from '../../components/SelectField';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import { describeTestedDays } from '../../utils/logbook/summary';
import type { PoolMonth } from '../../utils/logbook/types';
import { formatMonth } from '../../utils/time/formatTime';
import { addMonths, listMonthsDescending } from '../../utils/time/localTime';

interface MonthCardProps {
  month: string;
  currentMonth: string;
  /** The earliest month with a record. */
  firstMonth: string | undefined;
  /** Null while the month loads. */
  poolMonth: PoolMonth | null;
  onMonthChange: (month: string) => void;
}

export function MonthCard({
  month,
  currentMonth,
  firstMonth,
  poolMonth,
  onMonthChange,
}: MonthCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const earliestMonth = firstMonth !== undefined && firstMonth < month ? firstMonth : month;
  const latestMonth = month > currentMonth ? month : currentMonth;
  const options = useMemo(
    () =>
      listMonthsDescending(earliestMonth, latestMonth).map((value) => ({ value, label: formatMonth(value) })),
    [earliestMonth, latestMonth],
  );
  return (
    <Card hasPadding={false} style={styles.card}>
      <Row gap="none">
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <Column gap="none" align="center" fill>
          <SelectField
            variant="link"
            label="Month"
            options={options}
            value={month}
            onChange={onMonthChange}
          />
        </Column>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isDisabled={month >= currentMonth}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </Row>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={fontScale <= 1 && styles.raisedSummary}
      >
        {poolMonth ? describeTestedDays(poolMonth, month === currentMonth) : ' '}
      </Text>
      <MonthStrip poolMonth={poolMonth} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingTop: 2, paddingBottom: SPACING.md },
  // Overlaps the blank part of the month picker's touch target, which larger text fills.
  raisedSummary: { marginTop: -18, pointerEvents: 'none' },
});
