import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { RADII, SPACING } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';

/** A card of rows, with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card hasPadding={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Gives the rows of a virtualized list the look of a `ListGroup`. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
  item: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstItem: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastItem: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
