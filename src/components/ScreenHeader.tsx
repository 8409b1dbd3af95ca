import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { SPACING } from './theme/tokens';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `tab` has a large title and no way back; `detail` has a back arrow; `form` has a close button. */
  kind?: 'tab' | 'detail' | 'form';
  headerAction?: ReactNode;
}

export const ScreenHeader = memo(function ScreenHeader({
  title,
  subtitle,
  kind = 'detail',
  headerAction,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isTab = kind === 'tab';
  return (
    <Row gap="sm" style={styles.header}>
      {!isTab && (
        <View style={styles.back}>
          <IconButton
            icon={kind === 'form' ? X : ChevronLeft}
            label={kind === 'form' ? 'Close' : 'Back'}
            onPress={() => navigation.goBack()}
          />
        </View>
      )}
      <Column gap="none" style={isTab ? styles.tabTitle : styles.title}>
        <Text
          role="heading"
          variant={isTab ? 'screenTitle' : 'cardTitle'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        )}
      </Column>
      {headerAction}
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  back: { marginLeft: -10, marginRight: -6 },
  title: { flex: 1, minWidth: 0 },
  tabTitle: { flexGrow: 1, flexShrink: 0 },
});
