import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectSyncStatus } from '../../store/sync/selectors';
import { runSync } from '../../store/sync/thunks';

/** Before the first sync, an empty list does not mean that the account is empty. */
export function NoProperties(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { lastSyncedAt, isOnline, isSyncing, failure } = useAppSelector(selectSyncStatus);
  if (lastSyncedAt === null && isOnline) {
    return failure === null || isSyncing ? (
      <Skeleton />
    ) : (
      <ErrorState
        title="Your logbooks couldn’t be downloaded"
        message="Clearwell keeps trying. Check your connection."
        onRetry={() => void dispatch(runSync())}
      />
    );
  }
  return (
    <EmptyState
      title="Add your first property"
      message="A hotel, a club or your home. It holds all the pools and spas in one logbook."
    >
      <Button label="Add property" icon={Plus} onPress={() => navigation.navigate('PropertyForm', {})} />
    </EmptyState>
  );
}
