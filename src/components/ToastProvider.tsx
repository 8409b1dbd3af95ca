import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ShowToast, ToastContext, type ToastKind } from '../hooks/useToast';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { RADII, SPACING } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';

const DURATIONS_MS: Record<ToastKind, number> = { success: 2500, error: 6000 };

/** Clears the tab bar, and a footer with one button. */
const BOTTOM_MARGIN = 92;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);

  const showToast = useCallback<ShowToast>((message, kind = 'success') => {
    setToast({ message, kind });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.container, { bottom: insets.bottom + BOTTOM_MARGIN }]}
        >
          <Row gap="sm" role="status" style={[styles.toast, toast.kind === 'error' && styles.error]}>
            <Icon source={toast.kind === 'error' ? CircleAlert : CircleCheck} color="background" />
            <Text variant="label" color="background" style={styles.message}>
              {toast.message}
            </Text>
          </Row>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
