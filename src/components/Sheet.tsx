import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { BaseModal } from './BaseModal';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { RADII, SPACING } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';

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
  const { scrollRef, contentRef, onScrollViewLayout } = useScrollToFocusedInput(isVisible);
  const insets = useSafeAreaInsets();
  return (
    <BaseModal
      label={title}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={onHidden}
      animationInTiming={220}
      animationOutTiming={180}

      style={[styles.modal, { marginTop: insets.top + SPACING.xl }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top + SPACING.xl}
        style={styles.sheet}
      >
        <Row style={styles.header}>
          <Text role="heading" variant="cardTitle" maxFontSizeMultiplier={1.3} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </Row>
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" onLayout={onScrollViewLayout}>
          <View ref={contentRef} style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </BaseModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  modal: { justifyContent: 'flex-end', margin: 0 },
  sheet: {
    flexShrink: 1,
    // In the dark theme, only the border separates the sheet from the backdrop.
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    marginHorizontal: -1,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    backgroundColor: colors.background,
  },
  header: { paddingLeft: SPACING.lg + SPACING.xs, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
