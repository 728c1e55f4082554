import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { G, Path, Rect } from 'react-native-svg';
import {
  hasPoints,
  plotChart,
  type Chart,
} from '../../analysis/geometry/chart';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme';

interface Props {
  chart: Chart;
  width: number;
  /** How much has been played, from 0 to 1. */
  share: SharedValue<number>;
}

export const TRACE_HEIGHT = 44;
export const KNOB = 18;
const RAIL = 4;

/** A chart's first line, lit up to the play head. It moves by transforms alone. */
const Trace = ({ chart, width, share }: Props) => {
  const { colors } = useTheme();
  const height = TRACE_HEIGHT - RAIL;
  const [series] = hasPoints(chart)
    ? plotChart(chart, { width, height }).series
    : [];
  const drawn = (color: string) => (
    <Svg width={width} height={TRACE_HEIGHT}>
      <G fill={color}>
        <Path d={series?.fills[0]?.path ?? ''} fillOpacity={0.3} />
        <Path
          d={series?.line ?? ''}
          fill="none"
          stroke={color}
          strokeLinejoin="round"
        />
        <Rect y={height} width={width} height={RAIL} rx={RAIL / 2} />
      </G>
    </Svg>
  );
  const window = useAnimatedStyle(() => ({
    transform: [{ translateX: (share.get() - 1) * width }],
  }));
  const heldStill = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - share.get()) * width }],
  }));

  return (
    <View style={styles.trace}>
      {drawn(colors.outline)}
      <Animated.View style={[StyleSheet.absoluteFill, styles.window, window]}>
        <Animated.View style={heldStill}>{drawn(colors.green)}</Animated.View>
      </Animated.View>
      <Animated.View style={[styles.head, window]}>
        <View style={[styles.needle, { backgroundColor: colors.text }]} />
        <View
          style={[
            styles.knob,
            { backgroundColor: colors.onFill, borderColor: colors.green },
          ]}
        />
      </Animated.View>
    </View>
  );
};

export default memo(Trace);

const styles = StyleSheet.create({
  trace: { height: TRACE_HEIGHT, pointerEvents: 'none' },
  window: { overflow: 'hidden' },
  head: {
    position: 'absolute',
    top: 0,
    right: -KNOB / 2,
    bottom: (RAIL - KNOB) / 2,
    alignItems: 'center',
  },
  needle: { flex: 1, width: 2, borderRadius: radius.full },
  knob: {
    width: KNOB,
    height: KNOB,
    borderWidth: 4,
    borderRadius: radius.full,
  },
});
