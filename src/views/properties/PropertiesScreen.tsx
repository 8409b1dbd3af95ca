import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { SyncBanner } from '../../components/SyncBanner';
import { SPACING } from '../../components/theme/tokens';
import { useAppSelector } from '../../hooks/useAppStore';
import { type PropertyPoolState, usePoolStates } from '../../hooks/usePoolStates';
import { selectProperties } from '../../store/records/selectors';
import type { Property } from '../../utils/records/types';
import type { PropertiesScreenProps } from '../navigation/routes';
import { FirstSyncCard } from './FirstSyncCard';
import { InviteCards } from './InviteCards';
import { NoProperties } from './NoProperties';
import { PropertyCard } from './PropertyCard';
import { RevocationNotices } from './RevocationNotices';
import { TestNextCard } from './TestNextCard';
import { UnsafePoolNotices } from './UnsafePoolNotices';

interface PropertyItem {
  property: Property;
  poolStates: PropertyPoolState[];
}

function groupByProperty(properties: Property[], poolStates: PropertyPoolState[]): PropertyItem[] {
  const items = new Map(
    properties.map((property): [string, PropertyItem] => [property.id, { property, poolStates: [] }]),
  );
  for (const state of poolStates) {
    items.get(state.property.id)?.poolStates.push(state);
  }
  return [...items.values()];
}

export function PropertiesScreen({ navigation }: PropertiesScreenProps<'Properties'>): ReactElement {
  const properties = useAppSelector(selectProperties);
  const poolStates = usePoolStates();
  const items = useMemo(() => groupByProperty(properties, poolStates), [properties, poolStates]);
  const notices = (
    <>
      <SyncBanner />
      <FirstSyncCard />
      <RevocationNotices />
      <InviteCards />
    </>
  );

  if (items.length === 0) {
    return (
      <Screen title="Properties" kind="tab">
        {notices}
        <NoProperties />
      </Screen>
    );
  }
  return (
    <Screen
      title="Properties"
      kind="tab"
      isScrollable={false}
      headerAction={
        <IconButton
          icon={Plus}
          label="Add property"
          variant="tonal"
          onPress={() => navigation.navigate('PropertyForm', {})}
        />
      }
    >
      <FlashList
        data={items}
        keyExtractor={(item) => item.property.id}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Column>
            {notices}
            <UnsafePoolNotices poolStates={poolStates} />
            <TestNextCard poolStates={poolStates} />
          </Column>
        }
        renderItem={({ item }) => (
          <View style={styles.item}>
            <PropertyCard
              {...item}
              onPress={() => navigation.navigate('PropertyDetail', { propertyId: item.property.id })}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  item: { paddingTop: SPACING.md },
});
