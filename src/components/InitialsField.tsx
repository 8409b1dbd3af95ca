import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';
import { areInitialsValid, INITIALS_ERROR } from '../utils/readings/initials';
import { TextField } from './TextField';

interface InitialsFieldProps {
  value: string;
  /** The error appears only after the first attempt to save. */
  isValidated: boolean;
  hint?: string;
  ref?: Ref<TextInput>;
  onChange: (text: string) => void;
}

export function InitialsField({ value, isValidated, hint, ref, onChange }: InitialsFieldProps): ReactElement {
  return (
    <TextField
      ref={ref}
      label="Initials"
      value={value}
      hint={hint}
      error={isValidated && !areInitialsValid(value) ? INITIALS_ERROR : null}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={8}
      onChangeText={onChange}
    />
  );
}
