import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSyncStatus } from '../../store/sync/selectors';

export function FirstSyncCard(): ReactElement | null {
  const progress = useAppSelector((state) => selectSyncStatus(state).firstSyncProgress);
  if (progress === null) {
    return null;
  }
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="bodyStrong">Downloading your logbooks</Text>
        <Text variant="secondary" color="textMuted" isTabular>
          {Math.round(progress * 100)}%
        </Text>
      </Row>
      <ProgressBar label="Downloading your logbooks" progress={progress} />
    </Card>
  );
}
