import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { RADII, SPACING } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';
import { PoolIllustration } from './PoolIllustration';

interface EmptyStateProps {
  /** Without an icon, the pool illustration is shown. */
  icon?: IconSource;
  title: string;
  message: string;
  /** The next action, usually one button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xl" align="center" justify="center" style={styles.container}>
      {icon ? (
        <View style={styles.circle}>
          <Icon source={icon} size={36} color="primary" strokeWidth={1.75} />
        </View>
      ) : (
        <PoolIllustration />
      )}
      <Column gap="sm">
        <Text role="heading" variant="value" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children ? <Column style={styles.actions}>{children}</Column> : null}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingBottom: 2 * SPACING.xl,
  },
  actions: { minWidth: 180, maxWidth: '100%' },
  circle: {
    width: 88,
    height: 88,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
}));
