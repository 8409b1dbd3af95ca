import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { SyncBanner } from '../../components/SyncBanner';
import { SPACING } from '../../components/theme/tokens';
import { VirtualList } from '../../components/VirtualList';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePoolStates } from '../../hooks/usePoolStates';
import { selectProperties } from '../../store/records/selectors';
import type { PropertiesScreenProps } from '../navigation/routes';
import { FirstSyncCard } from './FirstSyncCard';
import { InviteCards } from './InviteCards';
import { NoProperties } from './NoProperties';
import { PropertyCard } from './PropertyCard';
import { RevocationNotices } from './RevocationNotices';
import { SearchField } from './SearchField';
import { type PropertyItem, searchProperties } from './searchProperties';
import { TestNextCard } from './TestNextCard';
import { UnsafePoolNotices } from './UnsafePoolNotices';

/** Fewer properties are quicker to scroll through. */
const MIN_SEARCHABLE_COUNT = 5;

export function PropertiesScreen({ navigation }: PropertiesScreenProps<'Properties'>): ReactElement {
  const properties = useAppSelector(selectProperties);
  // A download changes some pool many times a second. Deferring the list lets taps go first.
  const poolStates = useDeferredValue(usePoolStates());
  const [query, setQuery] = useState('');
  const isSearchable = properties.length >= MIN_SEARCHABLE_COUNT || query !== '';
  const { items, matchingPoolStates } = useMemo(
    () => searchProperties(properties, poolStates, query),
    [properties, poolStates, query],
  );
  const renderItem = useCallback(
    ({ item }: { item: PropertyItem }) => (
      <View style={styles.item}>
        <PropertyCard
          {...item}
          onPress={() => navigation.navigate('PropertyDetail', { propertyId: item.property.id })}
        />
      </View>
    ),
    [navigation],
  );
  const notices = (
    <>
      <SyncBanner />
      <FirstSyncCard />
      <RevocationNotices />
      <InviteCards />
    </>
  );

  if (properties.length === 0) {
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
      pinnedContent={isSearchable && <SearchField query={query} onChange={setQuery} />}
      headerAction={
        <IconButton
          icon={Plus}
          label="Add property"
          variant="tonal"
          onPress={() => navigation.navigate('PropertyForm', {})}
        />
      }
    >
      <VirtualList
        data={items}
        keyExtractor={(item) => item.property.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column>
            {notices}
            <UnsafePoolNotices poolStates={matchingPoolStates} />
            <TestNextCard poolStates={matchingPoolStates} />
          </Column>
        }
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="Nothing matches"
            message="Try part of a property’s or a pool’s name."
          />
        }
        renderItem={renderItem}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  item: { paddingTop: SPACING.md },
});
