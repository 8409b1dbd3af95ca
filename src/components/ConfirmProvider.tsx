import { type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { ConfirmContext, type ConfirmRequest } from '../hooks/useConfirm';
import { BaseModal } from './BaseModal';
import { Button } from './Button';
import { Column } from './Stack';
import { Text } from './Text';
import { RADII, SPACING } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const resolveRequest = useRef<((isConfirmed: boolean) => void) | null>(null);

  const confirm = useCallback((newRequest: ConfirmRequest) => {
    resolveRequest.current?.(false);
    setRequest(newRequest);
    setIsVisible(true);
    return new Promise<boolean>((resolve) => {
      resolveRequest.current = resolve;
    });
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    setIsVisible(false);
    resolveRequest.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <BaseModal
          label={request.title}
          isVisible={isVisible}
          onClose={() => closeDialog(false)}
          // The stack focuses a form's input again after a prevented back swipe, and the keyboard would cover the buttons.
          onModalShow={Keyboard.dismiss}
          animationIn="fadeIn"
          animationOut="fadeOut"
          animationInTiming={150}
          animationOutTiming={100}

          style={styles.modal}
        >
          <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
            <Column gap="sm">
              <Text role="heading" variant="value">
                {request.title}
              </Text>
              <Text color="textMuted">{request.message}</Text>
            </Column>
            <Column gap="sm">
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'primary'}
                onPress={() => closeDialog(true)}
              />
              <Button
                label={request.cancelLabel ?? 'Cancel'}
                variant="outline"
                onPress={() => closeDialog(false)}
              />
            </Column>
          </ScrollView>
        </BaseModal>
      )}
    </ConfirmContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  modal: { alignItems: 'center', marginHorizontal: SPACING.xl, marginVertical: 2 * SPACING.xl },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.hero,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.xl, padding: SPACING.xl },
}));
