import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import {
  hasPoints,
  plotChart,
  pointsAt,
  type Chart,
} from '../../analysis/geometry/chart';
import { formatXCaption } from '../../analysis/geometry/chartLabels';
import { useSidewaysTouch } from '../../hooks/useSidewaysTouch';
import { useSize } from '../../hooks/useSize';
import { isKnown } from '../../utils/numbers';
import { Stack, Text } from '../common';
import ChartCursor from './ChartCursor';
import ChartLegend from './ChartLegend';
import ChartReadout from './ChartReadout';
import { CHART_HEIGHT, MARGIN, plotSize } from './layout';
import LinePlot from './LinePlot';

/** Lines against time or any number, read by touch. Keep `chart` stable with `useMemo`. */
const LineChart = ({ chart }: { chart: Chart }) => {
  const { t } = useTranslation();
  const { size, onLayout } = useSize();
  const [touchX, setTouchX] = useState<number>();
  const gesture = useSidewaysTouch(x => {
    'worklet';
    scheduleOnRN(setTouchX, Math.round(x - MARGIN.left));
  });
  const plot = useMemo(
    () =>
      size && hasPoints(chart) ? plotChart(chart, plotSize(size)) : undefined,
    [chart, size],
  );
  // A screen mounts several charts at once. Deferred, they render without blocking input.
  const deferredPlot = useDeferredValue(plot);

  if (!hasPoints(chart)) {
    return (
      <Text color="muted" center style={styles.empty}>
        {t('detail.chart.empty')}
      </Text>
    );
  }

  const touched = plot && isKnown(touchX) ? pointsAt(plot, touchX) : undefined;
  const nearest = touched?.[0];
  const ranges = chart.series.flatMap(({ label, points }) => {
    const values = points.map(({ y }) => y).filter(isKnown);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return values.length > 0
      ? t('detail.chart.range', {
          label,
          min: chart.y.text(min),
          max: chart.y.text(max),
        })
      : [];
  });

  return (
    <Stack gap="xs">
      <ChartReadout
        unit={chart.y.unit}
        label={
          nearest
            ? chart.x.text(nearest.source.x)
            : t(touched ? 'detail.chart.gap' : 'detail.chart.hint')
        }
        values={touched?.map(({ hue, source }) => ({
          hue,
          text: chart.y.text(source.y),
        }))}
      />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={t('detail.chart.summary', {
            title: chart.title,
            ranges: ranges.join(' '),
          })}
          onLayout={onLayout}
          style={styles.chart}
        >
          {deferredPlot && <LinePlot plot={deferredPlot} />}
          {touched && (
            <ChartCursor x={nearest?.x ?? touchX ?? 0} points={touched} />
          )}
        </View>
      </GestureDetector>
      {!!chart.x.unit && (
        <Text variant="label" color="muted" center>
          {formatXCaption(chart)}
        </Text>
      )}
      <ChartLegend chart={chart} plot={plot} />
    </Stack>
  );
};

export default memo(LineChart);

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  empty: { paddingVertical: 16 },
});
