import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SPACING } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?: () => void;
  hasPadding?: boolean;
}

export function Card({ onPress, hasPadding = true, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, hasPadding && styles.padded, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
