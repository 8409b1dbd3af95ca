import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { Text } from './Text';
import { SPACING } from './theme/tokens';

interface FieldErrorProps {
  message: string;
  style?: StyleProp<TextStyle>;
}

export function FieldError({ message, style }: FieldErrorProps): ReactElement {
  // `Text` ignores `aria-live`, and iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text role="alert" variant="captionStrong" color="danger" style={[styles.error, style]}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: SPACING.xs } });
