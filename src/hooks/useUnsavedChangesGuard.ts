import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { closeExpiredAccount } from '../store/session/accountThunks';
import { unsavedFormClosed, unsavedFormOpened } from '../store/session/slice';
import { useAppDispatch } from './useAppStore';
import { useConfirm } from './useConfirm';

/**
 * While `hasUnsavedChanges` is true, asks before the screen is left, and keeps an expired session from
 * closing it. Returns `allowLeaving`: call it after a save, before navigating away.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const isLeavingAllowed = useRef(false);

  useEffect(() => {
    if (!hasUnsavedChanges) {
      return undefined;
    }
    dispatch(unsavedFormOpened());
    return () => {
      dispatch(unsavedFormClosed());
      void dispatch(closeExpiredAccount());
    };
  }, [dispatch, hasUnsavedChanges]);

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
