import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { paginateColumns, type ScreenColumn } from '../../utils/logbook/screenTable';
import { estimateTextWidth } from '../../utils/logbook/textWidth';
import type { PoolMonth } from '../../utils/logbook/types';
import { SPACING, TEXT_STYLES } from '../theme/tokens';

/** Above this scale, the day, the time and the initials would leave no room for a value. */
export const MAX_TABLE_FONT_SCALE = 1.3;

export interface ScreenTableLayout {
  dayWidth: number;
  timeWidth: number;
  initialsWidth: number;
  columnPages: ScreenColumn[][];
}

/** The screen's margin, and the card's border and padding, on both sides. */
const HORIZONTAL_INSET = 2 * (SPACING.lg + 1 + SPACING.md);
/** Widths of "Mon 28" and "12:00 PM", in em. */
const DAY_WIDTH = 3.8;
const TIME_WIDTH = 4.6;

export function useTableLayout(poolMonth: PoolMonth | null): ScreenTableLayout {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const rowWidth = width - insets.left - insets.right - HORIZONTAL_INSET;
  const fontSize = TEXT_STYLES.secondary.fontSize * Math.min(fontScale, MAX_TABLE_FONT_SCALE);
  return useMemo(() => {
    const allInitials = new Set(poolMonth?.days.flatMap(({ rows }) => rows.map(({ initials }) => initials)));
    const dayWidth = DAY_WIDTH * fontSize;
    const timeWidth = TIME_WIDTH * fontSize;
    const initialsWidth =
      Math.max(...['By', ...allInitials].map((text) => estimateTextWidth(text, fontSize))) + SPACING.sm;
    const valuesWidth = rowWidth - dayWidth - timeWidth - initialsWidth;
    const columnPages = poolMonth ? paginateColumns(poolMonth, valuesWidth, fontSize) : [];
    return { dayWidth, timeWidth, initialsWidth, columnPages };
  }, [poolMonth, rowWidth, fontSize]);
}
