import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (request: ConfirmRequest) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks the user. Close any open `Sheet` first: iOS presents one modal at a time. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}
