import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme/useTheme';

export function ChartLegend({ hasAdditions }: { hasAdditions: boolean }): ReactElement {
  const styles = useStyles();
  const entries = [
    { label: 'Target', style: styles.band },
    { label: 'Out of target', style: styles.excursion },
    ...(hasAdditions ? [{ label: 'Chemical added', style: styles.addition }] : []),
  ];
  return (
    <Column gap="xs">
      <Row wrap justify="center" style={styles.entries}>
        {entries.map(({ label, style }) => (
          <Row key={label} style={styles.entry}>
            <View style={style} />
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
      <Text variant="caption" color="textMuted" align="center">
        Tap a point to open that reading
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  entries: { rowGap: 0 },
  entry: { gap: 6 },
  band: {
    width: 16,
    height: 10,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.gaugeBalanced,
    backgroundColor: colors.successContainer,
  },
  excursion: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.gaugeCorrosive },
  addition: { width: 6, height: 6, transform: [{ rotate: '45deg' }], backgroundColor: colors.warning },
}));
