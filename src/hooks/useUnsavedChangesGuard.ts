import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirm } from './useConfirm';

/**
 * Asks before the screen is left while `hasUnsavedChanges` is true.
 * Returns `allowLeaving`: call it after a save, before navigating away.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
