import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACING } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';

interface ScreenFooterProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  /** The part of the safe area that no tab bar covers. */
  bottomInset: number;
}

export function ScreenFooter({ bottomInset, ...props }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
