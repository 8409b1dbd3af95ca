import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';

/** `isRunning`: the wait follows a logged addition, and has not ended. */
export function WaitRow({ text, isRunning }: { text: string; isRunning?: boolean }): ReactElement {
  const color = isRunning ? 'warning' : 'textMuted';
  return (
    <Row style={styles.row}>
      <Icon source={Hourglass} size={18} color={color} />
      <Column fill>
        <Text variant={isRunning ? 'label' : 'secondary'} color={color}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.lg + SPACING.xs + 2 } });
