import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import Modal, { type ModalProps } from 'react-native-modal';
import { useColors } from './theme/useTheme';

type AppearanceProps = Pick<
  ModalProps,
  'animationIn' | 'animationOut' | 'animationInTiming' | 'animationOutTiming' | 'onModalShow' | 'style'
>;

interface BaseModalProps extends Partial<AppearanceProps> {
  /** Read by screen readers. */
  label: string;
  isVisible: boolean;
  onClose: () => void;
  /** Runs once another modal can be presented. */
  onHidden?: () => void;
  children: ReactNode;
}

/** What sheets and dialogs share: the backdrop, and every way to close them. */
export function BaseModal({ label, onClose, onHidden, ...props }: BaseModalProps): ReactElement {
  const colors = useColors();
  // `onModalHide` precedes the native dismissal, during which iOS refuses to present another modal.
  const hiddenEventName = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';
  return (
    <Modal
      aria-label={label}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      onModalWillShow={Keyboard.dismiss}
      backdropColor={colors.scrim}
      backdropOpacity={0.55}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      {...(onHidden && { [hiddenEventName]: onHidden })}
      {...props}
    />
  );
}
