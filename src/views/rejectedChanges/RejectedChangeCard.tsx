import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { RejectedChange } from '../../store/storage/rejectedChanges';
import type { TimeContext } from '../../utils/time/formatTime';
import { describeRejection } from './describeRejection';

interface RejectedChangeCardProps {
  change: RejectedChange;
  timeContext: TimeContext;
  onDismiss: () => void;
}

export function RejectedChangeCard({
  change,
  timeContext,
  onDismiss,
}: RejectedChangeCardProps): ReactElement {
  const { title, reason, details } = describeRejection(change, timeContext);
  return (
    <Card>
      <Column gap="none">
        <Text variant="cardTitle">{title}</Text>
        <Text variant="secondary" color="textMuted">
          {[change.poolName, change.propertyName].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Notice tone="warning" message={reason} />
      <Column gap="xs">
        {details.map(([label, value]) => (
          <Row key={label} align="flex-start">
            <Text color="textMuted">{label}</Text>
            <Text variant="bodyStrong" align="right" selectable style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
      </Column>
      <Button label="Dismiss" variant="outline" size="small" onPress={onDismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
