import ChevronRight from 'lucide-react-native/icons/chevron-right';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SIZES, SPACING } from '../../components/theme/tokens';
import { useTimeContext } from '../../hooks/useTimeContext';
import { describeLatestEvent } from '../../utils/readings/readingHistory';
import type { Reading, UnitSystem } from '../../utils/records/types';

interface HistoryLinkProps {
  reading: Reading;
  units: UnitSystem;
  onPress: () => void;
}

export function HistoryLink({ reading, units, onPress }: HistoryLinkProps): ReactElement {
  const text = describeLatestEvent(reading, units, useTimeContext());
  return (
    <Card hasPadding={false} aria-label={`History: ${text}`} onPress={onPress}>
      <Row style={styles.row}>
        <Icon source={History} size={18} />
        <Text variant="secondary" style={styles.text}>
          {text}
        </Text>
        <Icon source={ChevronRight} size={18} color="textMuted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
