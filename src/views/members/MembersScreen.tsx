import { useIsFocused, useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactElement, useCallback } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { OfflineNotice } from '../../components/OfflineNotice';
import { PendingRequestState } from '../../components/PendingRequestState';
import { RoleRequiredScreen } from '../../components/RoleRequiredScreen';
import { Screen } from '../../components/Screen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRequest } from '../../hooks/useRequest';
import { useSheetState } from '../../hooks/useSheetState';
import { fetchMembers } from '../../store/members/thunks';
import { selectEffectiveRole, selectProperty } from '../../store/records/selectors';
import { selectSyncStatus } from '../../store/sync/selectors';
import type { Member } from '../../utils/api/types';
import { hasLargerPlan } from '../../utils/billing/plans';
import type { Property } from '../../utils/records/types';
import type { RootScreenProps } from '../navigation/routes';
import { MemberSections } from './MemberSections';
import { SeatMeter } from './SeatMeter';
import { useMemberActions } from './useMemberActions';

export function MembersScreen({ route }: RootScreenProps<'Members'>): ReactElement {
  const { propertyId } = route.params;
  const property = useAppSelector((state) => selectProperty(state, propertyId));
  const role = useAppSelector((state) => selectEffectiveRole(state, propertyId));
  if (!property) {
    return <UnavailableScreen recordName="property" />;
  }
  return role === 'owner' ? (
    <MemberListScreen property={property} />
  ) : (
    <RoleRequiredScreen requiredRole="owner" title="Members" />
  );
}

function MemberListScreen({ property: { id: propertyId, name } }: { property: Property }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const lastSyncedAt = useAppSelector((state) => selectSyncStatus(state).lastSyncedAt);
  const load = useCallback(() => dispatch(fetchMembers(propertyId)), [dispatch, propertyId]);
  // A sync follows every change of the team, and a return to this screen follows an invite.
  const { data: list, error, reload } = useRequest(load, `${lastSyncedAt} ${isFocused}`);
  const getActions = useMemberActions(reload);
  const actionSheet = useSheetState<Member>();
  const hasFreeSeat = list !== null && list.usedSeatCount < list.seatLimit;
  const canGetSeat = hasFreeSeat || (list !== null && hasLargerPlan(list.seatLimit));

  return (
    <Screen
      title="Members"
      subtitle={name}
      footer={
        <Button
          label="Invite"
          icon={UserPlus}
          isDisabled={!isOnline || !canGetSeat}
          onPress={() =>
            hasFreeSeat
              ? navigation.navigate('Invite', { propertyId })
              : navigation.navigate('Upgrade', { reason: 'seats' })
          }
        />
      }
    >
      <OfflineNotice action="see and manage members" />
      {list === null && (
        <PendingRequestState
          error={error}
          errorTitle="Members couldn’t be loaded"
          onRetry={reload}
          cardHeight={76}
        />
      )}
      {list && <SeatMeter seatLimit={list.seatLimit} usedSeatCount={list.usedSeatCount} />}
      {list && <MemberSections members={list.members} onOpen={isOnline ? actionSheet.open : undefined} />}
      {list && (
        <Footnote>
          Editors log readings and add chemicals. Read-only members see readings, trends and logbooks.
        </Footnote>
      )}
      {actionSheet.value && (
        <ActionSheet
          title={actionSheet.value.displayName ?? actionSheet.value.email}
          actions={getActions(actionSheet.value)}
          isVisible={actionSheet.isVisible}
          onClose={actionSheet.close}
        />
      )}
    </Screen>
  );
}
