import Bath from 'lucide-react-native/icons/bath';
import Plus from 'lucide-react-native/icons/plus';
import Waves from 'lucide-react-native/icons/waves';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { usePoolContext } from '../../hooks/usePoolContext';
import { useTimeContext } from '../../hooks/useTimeContext';
import { describePool } from '../../utils/pools/poolLabels';
import { describeReadingStamp } from '../../utils/readings/readingLabels';
import { Button } from '../Button';
import { Card } from '../Card';
import { PoolStatusNotice } from '../compliance/PoolStatusNotice';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { SPACING } from '../theme/tokens';
import { Touchable } from '../Touchable';
import { KeyValues } from './KeyValues';
import { LsiChip } from './LsiChip';

/** At the normal text size. With less room, the control beside the text moves below it. */
const MIN_NAME_WIDTH = 130;
const MIN_STAMP_WIDTH = 140;

interface PoolCardProps {
  poolId: string;
  onOpen: () => void;
  onLogReading: () => void;
}

export function PoolCard({ poolId, onOpen, onLogReading }: PoolCardProps): ReactElement | null {
  const context = usePoolContext(poolId);
  const timeContext = useTimeContext();
  const { fontScale } = useWindowDimensions();
  if (!context) {
    return null;
  }
  const { pool, units, summary } = context;
  const { latestReading } = summary;
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onOpen()} style={styles.summary}>
        <Row>
          <IconTile icon={pool.kind === 'spa' ? Bath : Waves} />
          <Row gap="xs" fill wrap>
            <Column gap="none" style={[styles.text, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
              <Text variant="cardTitle" numberOfLines={2}>
                {pool.name}
              </Text>
              <Text variant="secondary" color="textMuted">
                {describePool(pool, units)}
              </Text>
            </Column>
            {latestReading && <LsiChip water={latestReading} />}
          </Row>
        </Row>
        {latestReading && <KeyValues context={context} />}
      </Touchable>
      <PoolStatusNotice poolId={poolId} />
      <Row gap="sm" wrap>
        <Text
          variant="secondary"
          color="textMuted"
          style={[styles.text, { flexBasis: MIN_STAMP_WIDTH * fontScale }]}
        >
          {latestReading ? describeReadingStamp(latestReading, timeContext) : 'No readings yet'}
        </Text>
        <Button
          label="Log reading"
          accessibilityLabel={`Log reading for ${pool.name}`}
          icon={Plus}
          variant="tonal"
          size="small"
          onPress={onLogReading}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm + 2 },
  summary: { gap: SPACING.sm + 2 },
  text: { flexGrow: 1, flexShrink: 1 },
});
