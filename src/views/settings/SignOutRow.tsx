import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { signOut } from '../../store/session/thunks';
import { selectPendingCount } from '../../store/sync/selectors';
import { formatCount } from '../../utils/text';

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const pendingCount = useAppSelector(selectPendingCount);
  const action = useConfirmedAction(
    {
      title: pendingCount > 0 ? `Sign out with ${formatCount(pendingCount, 'pending change')}?` : 'Sign out?',
      message:
        pendingCount > 0
          ? 'What hasn’t synced stays on this phone, and nobody else sees it until you sign in here again.'
          : 'You’ll need a connection to sign in again.',
      confirmLabel: 'Sign out',
    },
    () => dispatch(signOut()),
  );
  return (
    <>
      <ListGroup>
        <ListRow title="Sign out" icon={LogOut} isDestructive onPress={action.run} />
      </ListGroup>
      {action.error !== null && <Notice tone="danger" message="You’re still signed in. Try again." />}
    </>
  );
}
