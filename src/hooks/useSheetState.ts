import { useState } from 'react';

export interface SheetState<Value> {
  /** Stays set after `close`, so that the sheet keeps its content while it slides out. */
  value: Value | null;
  isVisible: boolean;
  /** Differs for each opening. Use it as the key of the sheet's form. */
  openCount: number;
  open: (value: Value) => void;
  close: () => void;
}

export function useSheetState<Value>(): SheetState<Value> {
  const [state, setState] = useState({ value: null as Value | null, isVisible: false, openCount: 0 });
  return {
    ...state,
    open: (value) => setState(({ openCount }) => ({ value, isVisible: true, openCount: openCount + 1 })),
    close: () => setState((previous) => ({ ...previous, isVisible: false })),
  };
}
