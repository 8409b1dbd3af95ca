import { useNavigation } from '@react-navigation/native';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ReadErrorState } from '../../components/ReadErrorState';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import { VirtualList } from '../../components/VirtualList';
import { useIsFirstSync } from '../../hooks/useIsFirstSync';
import type { PoolContext } from '../../hooks/usePoolContext';
import { useTimeContext } from '../../hooks/useTimeContext';
import type { ReadingListItem } from '../../utils/readings/readingList';
import { formatDay, formatMonth } from '../../utils/time/formatTime';
import { PoolOverview } from './PoolOverview';
import { ReadingRow } from './ReadingRow';
import { useReadingPages } from './useReadingPages';

export function ReadingList({ context }: { context: PoolContext }): ReactElement {
  const { pool, summary, ranges, units, role } = context;
  const timeContext = useTimeContext();
  const navigation = useNavigation();
  const isFirstSync = useIsFirstSync();
  const { items, status, earlierMonth, loadEarlierMonth, retry } = useReadingPages(pool.id, summary.months);

  function renderItem({ item }: ListRenderItemInfo<ReadingListItem>): ReactElement {
    if (item.type === 'day') {
      return (
        <Text role="heading" variant="label" color="textMuted" style={styles.day}>
          {formatDay(item.day, timeContext)}
        </Text>
      );
    }
    const { key, type, ...rowProps } = item;
    return (
      <ReadingRow {...rowProps} ranges={ranges} units={units} uses24HourClock={timeContext.uses24HourClock} />
    );
  }

  function renderFooter(): ReactNode {
    if (status === 'error') {
      return <ReadErrorState onRetry={retry} />;
    }
    if (status === 'loading' || (isFirstSync && items.length === 0)) {
      return <Skeleton cardCount={2} cardHeight={76} />;
    }
    if (earlierMonth) {
      return (
        <Button
          label={`Show ${formatMonth(earlierMonth)}`}
          variant="outline"
          size="small"
          onPress={loadEarlierMonth}
        />
      );
    }
    const message =
      role === 'viewer'
        ? 'Readings appear here as soon as the team logs them.'
        : 'Test the water, and log the results to start its logbook.';
    return items.length === 0 && <EmptyState title="No readings yet" message={message} />;
  }

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // A covered list has no height, and would count as scrolled to its end.
      onEndReached={() => navigation.isFocused() && loadEarlierMonth()}
      ListHeaderComponent={<PoolOverview context={context} />}
      ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  day: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { paddingVertical: SPACING.md },
});
