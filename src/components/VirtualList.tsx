import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** An item that is inserted first must appear at the top, not above the visible area. */
const UNANCHORED_POSITION = { disabled: true };

/**
 * FlashList throws if a layout event arrives for an index that has since left its data, as happens when
 * the data shrinks while the list comes into view. This cell reports only to its current handler.
 */
function ListCell({ onLayout, ...props }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentHandler.current?.(event)} />;
}

export function VirtualList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={UNANCHORED_POSITION}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
