import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** Tracks whether an input has focus. The returned handlers also call `onFocus` and `onBlur`. */
export function useFocusState({ onFocus, onBlur }: FocusHandlers): [boolean, FocusHandlers] {
  const [isFocused, setIsFocused] = useState(false);
  return [
    isFocused,
    {
      onFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
      },
      onBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
      },
    },
  ];
}
