import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useTimeContext } from '../../hooks/useTimeContext';
import { selectPendingCount, selectRejectedCount, selectSyncStatus } from '../../store/sync/selectors';
import { runSync } from '../../store/sync/thunks';
import { formatCount } from '../../utils/text';
import { formatDateTime } from '../../utils/time/formatTime';

type SyncStatus = ReturnType<typeof selectSyncStatus>;

function summarizeStatus(
  status: SyncStatus,
  pendingCount: number,
): { title: string } & ComponentProps<typeof IconTile> {
  if (!status.isOnline) {
    return { title: 'Offline', icon: CloudOff, tone: 'warning' };
  }
  if (status.failure !== null) {
    return { title: 'Can’t sync right now', icon: CloudAlert, tone: 'warning' };
  }
  if (pendingCount > 0 || status.lastSyncedAt === null || status.firstSyncProgress !== null) {
    return { title: status.isSyncing ? 'Syncing' : 'Waiting to sync', icon: CloudUpload, tone: 'primary' };
  }
  return { title: 'Everything is synced', icon: CloudCheck, tone: 'success' };
}

export function SyncStatusCard(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const timeContext = useTimeContext();
  const status = useAppSelector(selectSyncStatus);
  const pendingCount = useAppSelector(selectPendingCount);
  const rejectedCount = useAppSelector(selectRejectedCount);
  const { title, ...tileProps } = summarizeStatus(status, pendingCount);
  const lastSyncText =
    status.lastSyncedAt === null
      ? 'Not synced yet'
      : formatDateTime({ ...timeContext.now, at: status.lastSyncedAt }, timeContext).replace('Today, ', '');
  return (
    <ListGroup>
      <Row wrap style={styles.status}>
        <IconTile {...tileProps} />
        <Column gap="none" style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" color="textMuted">
            {lastSyncText} · {formatCount(pendingCount, 'pending', 'pending')}
          </Text>
        </Column>
        <Button
          label="Sync now"
          variant="tonal"
          size="small"
          isDisabled={!status.isOnline}
          onPress={() => void dispatch(runSync())}
          style={styles.button}
        />
      </Row>
      {rejectedCount > 0 && (
        <ListRow
          title={`${formatCount(rejectedCount, 'change')} couldn’t be synced`}
          icon={TriangleAlert}
          onPress={() => navigation.navigate('RejectedChanges')}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  status: { padding: SPACING.lg },
  text: { flexGrow: 100, flexShrink: 1, flexBasis: 140 },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
