import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useConfirm, type ConfirmRequest } from './useConfirm';

/** Tracks a destructive `action`, which runs only after the user has confirmed `request`. */
export function useConfirmedAction(
  request: Omit<ConfirmRequest, 'isDestructive'>,
  action: () => Promise<unknown>,
): AsyncAction<[]> {
  const confirm = useConfirm();
  return useAsyncAction(async () => {
    if (await confirm({ ...request, isDestructive: true })) {
      await action();
    }
  });
}
