import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Footnote } from '../../components/Footnote';
import { ListGroupItem } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { SPACING } from '../../components/theme/tokens';
import { VirtualList } from '../../components/VirtualList';
import { useAppSelector } from '../../hooks/useAppStore';
import { type PropertyPoolState, usePoolStates } from '../../hooks/usePoolStates';
import { selectUser } from '../../store/session/selectors';
import type { RootScreenProps } from '../navigation/routes';
import { ReminderSwitch } from './ReminderSwitch';

export function RemindersScreen({ navigation }: RootScreenProps<'Reminders'>): ReactElement {
  const userId = useAppSelector(selectUser)?.id;
  const poolStates = usePoolStates().filter((state) => state.canLog);
  const hasPools = poolStates.length > 0;

  function renderItem({
    item: { pool, property },
    index,
  }: ListRenderItemInfo<PropertyPoolState>): ReactElement {
    const openSchedule = (): void => navigation.navigate('TestSchedule', { poolId: pool.id });
    return (
      <ListGroupItem isFirst={index === 0} isLast={index === poolStates.length - 1}>
        <ListRow
          title={pool.name}
          subtitle={property.name}
          value={pool.testTimes.length === 0 ? 'No schedule' : `${pool.testTimes.length} a day`}
          onPress={property.ownerId === userId ? openSchedule : undefined}
        />
      </ListGroupItem>
    );
  }

  return (
    <Screen title="Test reminders" isScrollable={false}>
      <VirtualList
        data={poolStates}
        renderItem={renderItem}
        keyExtractor={({ pool }) => pool.id}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column style={styles.header}>
            <ReminderSwitch />
            {hasPools && <Section title="Schedules" />}
          </Column>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {hasPools && <Footnote>The owner of a property sets its test times.</Footnote>}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  header: { paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
