import type { ReactElement } from 'react';
import {
  type FlexStyle,
  type StyleProp,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { mapValues } from '../utils/collections';
import { SPACING } from './theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof gapStyles;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

function renderStack(
  directionStyle: StyleProp<ViewStyle>,
  { gap = 'md', align, justify, fill, style, ...props }: StackProps,
): ReactElement {
  const layout = [gapStyles[gap], align && { alignItems: align }, justify && { justifyContent: justify }];
  return <View style={[directionStyle, layout, fill && styles.fill, style]} {...props} />;
}

export function Column(props: StackProps): ReactElement {
  return renderStack(null, props);
}

export function Row({ wrap, ...props }: StackProps & { wrap?: boolean }): ReactElement {
  return renderStack([styles.row, wrap && styles.wrap], props);
}

const gapStyles = StyleSheet.create(mapValues({ ...SPACING, none: 0 }, (gap) => ({ gap })));
const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
