import type { ComponentProps, ReactElement } from 'react';
import { Text } from '../Text';
import { MAX_TABLE_FONT_SCALE } from './useTableLayout';

/** One line of a table cell. */
export function TableText(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      variant="secondary"
      align="right"
      isTabular
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
      {...props}
    />
  );
}
