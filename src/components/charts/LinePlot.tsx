import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type DataSet } from 'react-native-gifted-charts';
import Svg, { Path } from 'react-native-svg';
import type { Plot } from '../../analysis/geometry/chart';
import { useTheme } from '../../hooks/useTheme';
import ChartFrame from './ChartFrame';
import { bareChart, MARGIN } from './layout';
import PlotFills from './PlotFills';

const LinePlot = ({ plot }: { plot: Plot }) => {
  const { colors } = useTheme();
  const { width, height } = plot;

  // The library mounts a label for each point of its first line, so the
  // baseline, with two points, comes first.
  const baseline: DataSet = {
    data: [0, width].map(x => ({ x, value: height - plot.zero, spacing: x })),
    color: colors.outline,
    thickness: 1,
    hideDataPoints: true,
  };
  const lines = plot.series.map(({ points, dots, hue }): DataSet => ({
    data: points.map(point => ({
      x: point.x,
      value: height - point.y,
      hideDataPoint: !dots.includes(point),
    })),
    color: dots.length === points.length ? 'transparent' : colors[hue],
    dataPointsColor: colors[hue],
    lineSegments: points.flatMap(({ source }, n) =>
      n > 0 && source.afterGap
        ? { startIndex: n - 1, endIndex: n, color: 'transparent' }
        : [],
    ),
  }));

  return (
    <ChartFrame {...plot} backdrop={<PlotFills plot={plot} />}>
      <View style={styles.lines}>
        <LineChart
          // The library does not recompute its paths when only `width` changes.
          key={width}
          {...bareChart(plot)}
          dataSet={[baseline, ...lines]}
          initialSpacing={MARGIN.left}
          spacing={0}
          xOffset={0}
          xScale={1}
          noOfSectionsBelowXAxis={0}
          thickness={1.5}
          dataPointsRadius={3}
          xAxisLabelTexts={[' ', ' ']}
        />
      </View>
      {plot.series.map(
        ({ label, belowZero, belowZeroLine }) =>
          belowZero && (
            <Svg
              key={label}
              width={width}
              height={height}
              style={styles.overlay}
            >
              <Path
                d={belowZeroLine}
                fill="none"
                stroke={colors[belowZero.hue]}
                strokeWidth={2}
                strokeLinecap="round"
              />
            </Svg>
          ),
      )}
    </ChartFrame>
  );
};

export default memo(LinePlot);

const styles = StyleSheet.create({
  // The library draws lines one point above their value.
  lines: { marginTop: 1 },
  overlay: { position: 'absolute', top: 0, left: MARGIN.left },
});
