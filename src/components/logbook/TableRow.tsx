import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  describeRow,
  listHiddenExcursions,
  type ScreenColumn,
  type ScreenRow,
} from '../../utils/logbook/screenTable';
import type { LogbookCell, LogbookColumn, Remark } from '../../utils/logbook/types';
import type { Reading } from '../../utils/records/types';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { type ColorName, RADII, SIZES, SPACING } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Touchable } from '../Touchable';
import { TableText } from './TableText';
import type { ScreenTableLayout } from './useTableLayout';

const CELL_PADDING = 3;

const REMARK_COLORS: Record<Remark['kind'], ColorName> = {
  alert: 'danger',
  addition: 'primary',
  note: 'text',
  audit: 'textMuted',
};

interface TableRowProps {
  screenRow: ScreenRow;
  columns: LogbookColumn[];
  visibleColumns: ScreenColumn[];
  layout: ScreenTableLayout;
  isLast: boolean;
  onOpenReading: (reading: Reading) => void;
}

export const TableRow = memo(function TableRow(props: TableRowProps): ReactElement {
  const { screenRow, columns, isLast, onOpenReading } = props;
  const styles = useStyles();
  const { reading } = screenRow.row;
  const label = describeRow(screenRow, columns);
  const style = [styles.row, isLast && styles.lastRow];
  return reading ? (
    <Touchable aria-label={label} onPress={() => onOpenReading(reading)} style={style}>
      <RowContent {...props} />
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={style}>
      <RowContent {...props} />
    </View>
  );
});

function RowContent({ screenRow, columns, visibleColumns, layout }: TableRowProps): ReactElement {
  const styles = useStyles();
  const { row, dayLabel, isDayStart } = screenRow;
  const isReading = row.cells.length > 0;
  const hiddenExcursions = listHiddenExcursions(row, columns, visibleColumns);
  return (
    <Row gap="none" align="flex-start">
      <TableText variant="label" align="left" isTabular={false} style={{ width: layout.dayWidth }}>
        {isDayStart ? dayLabel : ''}
      </TableText>
      <Column gap="xs" fill>
        {row.time !== '' && (
          <Row gap="none">
            <TableText style={{ width: layout.timeWidth }}>{row.time}</TableText>
            <Row gap="none" justify="flex-end" fill>
              {isReading &&
                visibleColumns.map(({ id, cellIndex, width }) => (
                  <ValueCell key={id} cell={row.cells[cellIndex]} width={width} />
                ))}
            </Row>
            <TableText isTabular={false} style={{ width: layout.initialsWidth }}>
              {row.initials}
            </TableText>
          </Row>
        )}
        {hiddenExcursions.length > 0 && (
          <Text variant="caption" color="danger" style={styles.remark}>
            {hiddenExcursions.join(' · ')}
          </Text>
        )}
        {row.remarks.map(({ kind, text }, index) => (
          <Text
            key={index}
            variant={kind === 'alert' ? 'captionStrong' : 'caption'}
            color={REMARK_COLORS[kind]}
            style={styles.remark}
          >
            {text}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

function ValueCell({ cell, width }: { cell: LogbookCell | undefined; width: number }): ReactElement {
  const styles = useStyles();
  if (!cell?.flag) {
    return (
      <TableText color={cell?.text ? 'text' : 'textMuted'} style={[styles.plainCell, { width }]}>
        {cell?.text || '–'}
      </TableText>
    );
  }
  return (
    <View style={[styles.flaggedCell, { width }]}>
      <View style={styles.flag}>
        <TableText variant="label" color="danger">
          {cell.text}
        </TableText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  plainCell: { flexGrow: 1, paddingRight: CELL_PADDING },
  flaggedCell: { flexGrow: 1, alignItems: 'flex-end' },
  flag: {
    marginVertical: -2,
    paddingVertical: 2,
    paddingHorizontal: CELL_PADDING,
    borderRadius: 7,
    backgroundColor: colors.dangerContainer,
  },
  remark: { paddingLeft: SPACING.sm },
}));
