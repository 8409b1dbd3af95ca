import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { RADII, SIZES, SPACING } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Touchable } from '../Touchable';
import { TableText } from './TableText';
import type { ScreenTableLayout } from './useTableLayout';

interface TableHeadProps {
  layout: ScreenTableLayout;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

const HEADING_PROPS = { variant: 'captionStrong', color: 'textMuted' } as const;

/** The column headings, below a button that shows the next columns when they do not all fit. */
export function TableHead({ layout, pageIndex, onPageChange }: TableHeadProps): ReactElement {
  const styles = useStyles();
  const { columnPages } = layout;
  const nextPageIndex = (pageIndex + 1) % columnPages.length;
  const nextColumns = columnPages[nextPageIndex] ?? [];
  return (
    <View style={styles.backdrop}>
      <View style={styles.head}>
        {columnPages.length > 1 && (
          <Touchable
            aria-label={`Show ${nextColumns.map(({ label }) => label).join(', ')}`}
            onPress={() => onPageChange(nextPageIndex)}
            style={styles.pager}
          >
            <Row gap="xs">
              {columnPages.map((_, index) => (
                <View key={index} style={[styles.pageDot, index === pageIndex && styles.currentPageDot]} />
              ))}
            </Row>
            <TableText variant="label" color="primary" isTabular={false} style={styles.nextLabel}>
              {`Show ${nextColumns.map(({ screenHeading }) => screenHeading).join(', ')}`}
            </TableText>
            <Icon source={ChevronRight} size={16} color="primary" />
          </Touchable>
        )}
        <Row aria-hidden gap="none" style={styles.headings}>
          <TableText {...HEADING_PROPS} align="left" style={{ width: layout.dayWidth }}>
            Day
          </TableText>
          <TableText {...HEADING_PROPS} style={{ width: layout.timeWidth }}>
            Time
          </TableText>
          <Row gap="none" justify="flex-end" fill>
            {columnPages[pageIndex]?.map(({ id, screenHeading, width }) => (
              <TableText key={id} {...HEADING_PROPS} style={[styles.valueHeading, { width }]}>
                {screenHeading}
              </TableText>
            ))}
          </Row>
          <TableText {...HEADING_PROPS} style={{ width: layout.initialsWidth }}>
            By
          </TableText>
        </Row>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Hides the rows that scroll behind the rounded corners.
  backdrop: { paddingHorizontal: SPACING.lg, backgroundColor: colors.background },
  head: {
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    marginBottom: -SPACING.md,
    paddingHorizontal: SPACING.md,
    zIndex: 1,
  },
  pageDot: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.border },
  currentPageDot: { width: 14, backgroundColor: colors.primary },
  nextLabel: { flex: 1 },
  headings: { paddingHorizontal: SPACING.md, paddingVertical: 9 },
  valueHeading: { flexGrow: 1, paddingRight: 3 },
}));
