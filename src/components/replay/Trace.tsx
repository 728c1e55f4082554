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
  progress: SharedValue<number>;
}

export const TRACE_HEIGHT = 44;
const KNOB_SIZE = 18;
const RAIL = 4;

/** A chart's first line, highlighted up to the playhead and dashed in gaps. Only transforms animate. */
const Trace = ({ chart, width, progress }: Props) => {
  const { colors } = useTheme();
  const height = TRACE_HEIGHT - RAIL;
  const plot = hasPoints(chart) ? plotChart(chart, { width, height }) : null;
  const series = plot?.series[0];
  const renderTrace = (color: string) => (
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
      {plot?.gaps.map(({ from, to }) => (
        <Path
          key={from}
          d={`M${from} ${height + RAIL / 2}H${to}`}
          stroke={colors.page}
          strokeWidth={RAIL}
          strokeDasharray="3 3"
        />
      ))}
    </Svg>
  );
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - progress.get()) * width }],
  }));

  return (
    <View style={styles.trace}>
      {renderTrace(colors.outline)}
      <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
        <Animated.View style={contentStyle}>
          {renderTrace(colors.green)}
        </Animated.View>
      </Animated.View>
      <Animated.View style={[styles.head, clipStyle]}>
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
  clip: { overflow: 'hidden' },
  head: {
    position: 'absolute',
    top: 0,
    right: -KNOB_SIZE / 2,
    bottom: (RAIL - KNOB_SIZE) / 2,
    alignItems: 'center',
  },
  needle: { flex: 1, width: 2, borderRadius: radius.full },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderWidth: 4,
    borderRadius: radius.full,
  },
});
