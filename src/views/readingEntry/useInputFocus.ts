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
  const [lastInputId, setLastInputId] = useState<InputId | null>(null);
  const [isDismissed, setIsDismissed] = useState(false);

  useEffect(() => {
    // Android closes and reopens the keyboard without a blur or a focus event.
    const subscriptions = [
      Keyboard.addListener('keyboardDidHide', () => setIsDismissed(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsDismissed(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  const registerInput = useCallback((inputId: InputId, input: TextInput | null) => {
    inputs.current[inputId] = input;
  }, []);

  const onInputFocus = useCallback((inputId: InputId) => {
    setLastInputId(inputId);
    setIsDismissed(false);
  }, []);

  const focusInput = useCallback(
    (inputId: InputId) => {
      inputs.current[inputId]?.focus();
      onInputFocus(inputId);
    },
    [onInputFocus],
  );

  return { activeInputId: isDismissed ? null : lastInputId, registerInput, focusInput, onInputFocus };
}
