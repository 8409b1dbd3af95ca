import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { OPACITY } from '../theme/tokens';
import { useColors } from '../theme/useTheme';

/** The dial is drawn in a square around the origin, and only its upper part is shown. */
const VIEW_BOX = '-70 -70 140 140';
const VISIBLE_HEIGHT_FRACTION = 78 / 140;
const ARC_RADIUS = 62;
const DEGREES_PER_LSI = 90;
const POINTER_TIMING = { duration: 350, reduceMotion: ReduceMotion.System };

/** Each arc stops short of ±0.3, which leaves room for its round cap. */
const ARCS = [
  { color: 'gaugeCorrosive', fromLsi: -1, toLsi: -0.375 },
  { color: 'gaugeBalanced', fromLsi: -0.225, toLsi: 0.225 },
  { color: 'gaugeScaling', fromLsi: 0.375, toLsi: 1 },
] as const;

function formatArcPoint(lsi: number): string {
  const radians = (lsi * DEGREES_PER_LSI * Math.PI) / 180;
  return `${ARC_RADIUS * Math.sin(radians)} ${-ARC_RADIUS * Math.cos(radians)}`;
}

const Dial = memo(function Dial({ width }: { width: number }): ReactElement {
  const colors = useColors();
  const size = { width, height: width };
  return (
    <View style={[styles.layer, size]}>
      <Svg {...size} viewBox={VIEW_BOX}>
        {ARCS.map(({ color, fromLsi, toLsi }) => (
          <Path
            key={color}
            d={`M${formatArcPoint(fromLsi)}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${formatArcPoint(toLsi)}`}
            fill="none"
            stroke={colors[color]}
            strokeWidth={12}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
});

const Pointer = memo(function Pointer({
  width,
  hasNeedle,
}: {
  width: number;
  hasNeedle: boolean;
}): ReactElement {
  const colors = useColors();
  return (
    <Svg width={width} height={width} viewBox={VIEW_BOX}>
      {hasNeedle && <Line y1={-6} y2={-46} stroke={colors.onHero} strokeWidth={4} strokeLinecap="round" />}
      <Circle r={5} fill="none" stroke={colors.onHero} strokeWidth={4.5} />
    </Svg>
  );
});

interface LsiGaugeProps {
  /** From −1 to 1. Null dims the dial and hides the pointer. */
  pointerValue: number | null;
  width: number;
}

export const LsiGauge = memo(function LsiGauge({ pointerValue, width }: LsiGaugeProps): ReactElement {
  const angle = `${(pointerValue ?? 0) * DEGREES_PER_LSI}deg`;
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: withTiming(angle, POINTER_TIMING) }] }));
  const size = { width, height: width };
  const isEmpty = pointerValue === null;
  return (
    <View aria-hidden style={[{ width, height: width * VISIBLE_HEIGHT_FRACTION }, isEmpty && styles.empty]}>
      <Dial width={width} />
      <Animated.View style={[styles.layer, size, rotation]}>
        <Pointer width={width} hasNeedle={!isEmpty} />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  empty: { opacity: OPACITY.disabled },
});
