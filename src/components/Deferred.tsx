import { type ReactNode, useDeferredValue } from 'react';

interface DeferredProps {
  /** True for the items of a list that fill the first screenful. */
  isImmediate?: boolean;
  children: ReactNode;
}

/** Mounts content that starts below the visible area after the rest, so that it does not delay the first frame. */
export function Deferred({ isImmediate = false, children }: DeferredProps): ReactNode {
  return useDeferredValue(true, isImmediate) ? children : null;
}
