import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useToast } from '../../hooks/useToast';
import { leaveProperty } from '../../store/members/thunks';
import type { Property } from '../../utils/records/types';

export function LeavePropertyRow({ property }: { property: Property }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const leaveScreen = useLeaveScreen();
  const isOnline = useIsOnline();
  const leave = useConfirmedAction(
    {
      title: `Leave ${property.name}?`,
      message: 'Its logbook is removed from this phone. The readings you logged stay with the property.',
      confirmLabel: 'Leave property',
    },
    async () => {
      await dispatch(leaveProperty(property.id));
      showToast(`You left ${property.name}`);
      leaveScreen();
    },
  );
  return (
    <>
      <ListGroup>
        <ListRow
          title="Leave property"
          subtitle={isOnline ? undefined : 'Needs a connection'}
          icon={LogOut}
          isDestructive
          isDisabled={!isOnline}
          onPress={leave.run}
        />
      </ListGroup>
      <RequestErrorNotice error={leave.error} />
    </>
  );
}
