import type { ReactElement } from 'react';
import { TextField } from '../TextField';

interface StrengthFieldProps {
  value: string;
  error: string | null;
  onChange: (text: string) => void;
}

export function StrengthField({ value, error, onChange }: StrengthFieldProps): ReactElement {
  return (
    <TextField
      label="Strength"
      value={value}
      suffix="%"
      hint="As printed on your container"
      error={error}
      keyboardType="decimal-pad"
      maxLength={6}
      selectTextOnFocus
      onChangeText={onChange}
    />
  );
}
