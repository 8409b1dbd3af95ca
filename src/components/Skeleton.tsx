import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Column, Row } from './Stack';
import { RADII, SIZES } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';

interface SkeletonProps {
  cardCount?: number;
  cardHeight?: number;
}

/** Stands where cards will appear while they load. */
export function Skeleton({ cardCount = 3, cardHeight = 108 }: SkeletonProps): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={{ minHeight: cardHeight }}>
          <Row>
            <View style={styles.tile} />
            <Column gap="sm" fill>
              <View style={[styles.line, styles.longLine]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.small,
    backgroundColor: colors.border,
  },
  line: { width: '40%', height: 12, borderRadius: RADII.pill, backgroundColor: colors.border },
  longLine: { width: '70%' },
}));
