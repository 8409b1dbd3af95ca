import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { RADII, SPACING } from './theme/tokens';
import { createThemedStyles, useColors } from './theme/useTheme';

interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /** iOS presents one modal at a time: open a dialog, picker or share sheet from here. */
  onHidden?: () => void;
  children: ReactNode;
}

export function Sheet({ title, isVisible, onClose, onHidden, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={() => onHidden?.()}
      backdropColor={colors.scrim}
      backdropOpacity={0.55}
      animationInTiming={220}
      animationOutTiming={180}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      style={[styles.modal, { marginTop: insets.top + SPACING.xl }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top + SPACING.xl}
        style={styles.sheet}
      >
        <Row style={styles.header}>
          <Text role="heading" variant="cardTitle" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>{children}</View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  modal: { justifyContent: 'flex-end', margin: 0 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    backgroundColor: colors.background,
  },
  header: { paddingLeft: SPACING.lg + SPACING.xs, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
