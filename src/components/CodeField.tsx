import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from './TextField';
import { INPUT_TEXT_STYLES } from './theme/tokens';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  value: string;
  error: string | null;
  onChange: (code: string) => void;
}

/** The input for an emailed code. It accepts the system's autofill, and a pasted code with spaces. */
export function CodeField({ value, error, onChange }: CodeFieldProps): ReactElement {
  return (
    <TextField
      label="6-digit code"
      value={value}
      error={error}
      onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      autoFocus
      autoComplete="one-time-code"
      textContentType="oneTimeCode"
      keyboardType="number-pad"
      maxFontSizeMultiplier={1.3}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...INPUT_TEXT_STYLES.number, letterSpacing: 10, textAlign: 'center' },
});
