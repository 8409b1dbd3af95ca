import Eye from 'lucide-react-native/icons/eye';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PoolCard } from '../../components/readings/PoolCard';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { SyncBanner } from '../../components/SyncBanner';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { memberViewToggled } from '../../store/preferences/slice';
import { selectEffectiveRole, selectPools, selectProperty, selectRole } from '../../store/records/selectors';
import { ROLE_LABELS } from '../../utils/roleLabels';
import type { PropertiesScreenProps } from '../navigation/routes';
import { LeavePropertyRow } from './LeavePropertyRow';

const VISIBLE_CARD_COUNT = 3;

export function PropertyDetailScreen({
  navigation,
  route,
}: PropertiesScreenProps<'PropertyDetail'>): ReactElement {
  const { propertyId } = route.params;
  const dispatch = useAppDispatch();
  const property = useAppSelector((state) => selectProperty(state, propertyId));
  const pools = useAppSelector((state) => selectPools(state, propertyId));
  const role = useAppSelector((state) => selectRole(state, propertyId));
  const hasOwnerControls = useAppSelector((state) => selectEffectiveRole(state, propertyId)) === 'owner';
  if (!property) {
    return <UnavailableScreen recordName="property" />;
  }
  const isMemberView = role === 'owner' && !hasOwnerControls;
  const addPool = (): void => navigation.navigate('PoolForm', { propertyId });

  return (
    <Screen
      title={property.name}
      subtitle={isMemberView ? 'Viewing as a member' : ROLE_LABELS[role]}
      headerAction={
        hasOwnerControls && (
          <Button
            label="Members"
            icon={Users}
            variant="outline"
            size="pill"
            onPress={() => navigation.navigate('Members', { propertyId })}
          />
        )
      }
    >
      <SyncBanner />
      {pools.map(({ id: poolId }, index) => (
        <Deferred key={poolId} isImmediate={index < VISIBLE_CARD_COUNT}>
          <PoolCard
            poolId={poolId}
            onOpen={() => navigation.navigate('PoolDetail', { poolId })}
            onLogReading={() => navigation.navigate('ReadingEntry', { poolId })}
          />
        </Deferred>
      ))}
      {pools.length === 0 && (
        <EmptyState
          title="No pools or spas yet"
          message={
            hasOwnerControls
              ? 'Add one with its volume, and you can start logging.'
              : 'They appear here once the owner adds them.'
          }
        >
          {hasOwnerControls && <Button label="Add a pool or spa" icon={Plus} onPress={addPool} />}
        </EmptyState>
      )}
      {hasOwnerControls && pools.length > 0 && (
        <Button label="Add a pool or spa" icon={Plus} variant="outline" size="small" onPress={addPool} />
      )}
      {role === 'owner' && (
        <ListGroup>
          {hasOwnerControls && (
            <ListRow
              title="Property settings"
              icon={Settings}
              onPress={() => navigation.navigate('PropertyForm', { propertyId })}
            />
          )}
          <SwitchRow
            title="View as member"
            icon={Eye}
            value={isMemberView}
            onChange={() => dispatch(memberViewToggled(propertyId))}
          />
        </ListGroup>
      )}
      {role !== 'owner' && <LeavePropertyRow property={property} />}
    </Screen>
  );
}
