import type { ReactElement } from 'react';
import { areInitialsValid } from '../../utils/readings/initials';
import { TextField } from '../TextField';

interface AdditionInitialsFieldProps {
  value: string;
  /** The error appears only after the first attempt to save. */
  isValidated: boolean;
  hint?: string;
  onChange: (text: string) => void;
}

export function AdditionInitialsField({
  value,
  isValidated,
  hint,
  onChange,
}: AdditionInitialsFieldProps): ReactElement {
  return (
    <TextField
      label="Initials"
      value={value}
      hint={hint}
      error={isValidated && !areInitialsValid(value) ? 'Enter initials, 1 to 4 letters' : null}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={8}
      onChangeText={onChange}
    />
  );
}
