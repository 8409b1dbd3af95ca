import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';

/** `isUrgent`: the wait applies to the first step. */
export function WaitRow({ text, isUrgent }: { text: string; isUrgent?: boolean }): ReactElement {
  const color = isUrgent ? 'warning' : 'textMuted';
  return (
    <Row style={styles.row}>
      <Icon source={Hourglass} size={18} color={color} />
      <Column fill>
        <Text variant={isUrgent ? 'label' : 'secondary'} color={color}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.lg + SPACING.xs + 2 } });
