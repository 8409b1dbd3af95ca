import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Muted text on the right. */
  value?: string;
  badge?: ReactNode;
  icon?: IconSource;
  leading?: ReactNode;
  /** Replaces the chevron of a row that has `onPress`. Pass null for neither. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, value, badge, icon, leading, trailing, isDestructive, isDisabled, onPress } =
    props;
  const hasChevron = onPress !== undefined && trailing === undefined && !isDestructive;
  const content = (
    <>
      {icon && <Icon source={icon} color={isDestructive ? 'danger' : 'primary'} />}
      {leading}
      {/* The value and badge move below the title when the row is too narrow for both. */}
      <Row gap="xs" justify="space-between" wrap fill>
        <Column gap="none" style={styles.text}>
          <Text
            variant={isDestructive || leading ? 'bodyStrong' : 'bodyMedium'}
            color={isDestructive ? 'danger' : 'text'}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          )}
        </Column>
        {value !== undefined && (
          <Text variant="secondary" color="textMuted">
            {value}
          </Text>
        )}
        {badge}
      </Row>
      {hasChevron ? <Icon source={ChevronRight} size={18} color="textMuted" /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flexShrink: 1 },
});
