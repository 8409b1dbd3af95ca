import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import type { ParameterId } from '../../utils/records/types';

export type InputId = ParameterId | 'testerInitials' | 'note' | 'initials';

/** The functions keep their identity, so that passing them to a memoized field does not render it. */
export interface InputControls {
  registerInput: (inputId: InputId, input: TextInput | null) => void;
  focusInput: (inputId: InputId) => void;
  onInputFocus: (inputId: InputId) => void;
}

/**
 * `activeInputId` outlasts a blur and ends when the keyboard closes, so that the toolbar stays in place
 * while focus moves between inputs or to one of its buttons.
 */
export function useInputFocus(): InputControls & { activeInputId: InputId | null } {
  const inputs = useRef<Partial<Record<InputId, TextInput | null>>>({});
  const [activeInputId, setActiveInputId] = useState<InputId | null>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      // Android's back button closes the keyboard without a blur, and the next tap would report no focus.
      Keyboard.dismiss();
      setActiveInputId(null);
    });
    return () => subscription.remove();
  }, []);

  const registerInput = useCallback((inputId: InputId, input: TextInput | null) => {
    inputs.current[inputId] = input;
  }, []);

  const focusInput = useCallback((inputId: InputId) => {
    inputs.current[inputId]?.focus();
    setActiveInputId(inputId);
  }, []);

  return { activeInputId, registerInput, focusInput, onInputFocus: setActiveInputId };
}
