import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useAppSelector } from '../hooks/useAppStore';
import { useIsOnline } from '../hooks/useIsOnline';
import { selectPendingCount, selectRejectedCount, selectSyncStatus } from '../store/sync/selectors';
import { formatCount } from '../utils/text';
import { Notice } from './Notice';
import { Touchable } from './Touchable';

/** Shows what has not reached the server. Renders nothing while sync is healthy. */
export function SyncBanner(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasFailed = useAppSelector((state) => selectSyncStatus(state).failure !== null);
  const pendingCount = useAppSelector(selectPendingCount);
  const rejectedCount = useAppSelector(selectRejectedCount);
  const pendingText = `${formatCount(pendingCount, 'pending change')}, saved on this phone`;
  const rejectedText = `${formatCount(rejectedCount, 'change')} couldn’t be synced · Review`;
  return (
    <>
      {!isOnline && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title={`Offline · ${pendingCount > 0 ? pendingText : 'you can keep logging'}`}
        />
      )}
      {isOnline && hasFailed && pendingCount > 0 && (
        <Notice tone="warning" icon={CloudAlert} title={`Can’t sync right now · ${pendingText}`} />
      )}
      {rejectedCount > 0 && (
        <Touchable aria-label={rejectedText} onPress={() => navigation.navigate('RejectedChanges')}>
          <Notice tone="danger" title={rejectedText} />
        </Touchable>
      )}
    </>
  );
}
