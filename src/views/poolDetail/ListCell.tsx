import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList throws if a layout event arrives for an index that has since left its data, as happens when a
 * reading is deleted while the list comes back into view. This cell reports only to its current handler.
 */
export function ListCell({ onLayout, ...props }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentHandler.current?.(event)} />;
}
