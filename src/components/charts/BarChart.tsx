import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart as GiftedBars } from 'react-native-gifted-charts';
import { Rect } from 'react-native-svg';
import { plotBars, type Bar, type Bars } from '../../analysis/geometry/bars';
import { useSize } from '../../hooks/useSize';
import { useTheme } from '../../hooks/useTheme';
import { isKnown } from '../../utils/numbers';
import { Stack, Text, Touchable } from '../common';
import ChartFrame from './ChartFrame';
import ChartReadout from './ChartReadout';
import { bareChart, CHART_HEIGHT, MARGIN, plotSize } from './layout';

interface Props {
  chart: Bars;
  /** The index of the bar that is marked and read out. */
  selected?: number;
  onSelect(index: number): void;
}

const BarChart = ({ chart, selected = -1, onSelect }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { size, onLayout } = useSize();
  const { bars, hue, y } = chart;
  const plot = size && plotBars(chart, plotSize(size));
  const selectedBar = bars[selected];
  const formatValue = ({ value }: Bar) =>
    isKnown(value) ? y.text(value) : t('common.notAvailable');

  return (
    <Stack gap="xs">
      <ChartReadout
        unit={y.unit}
        label={selectedBar?.label ?? t('detail.chart.hint')}
        values={selectedBar && [{ hue, text: formatValue(selectedBar) }]}
      />
      <View onLayout={onLayout} style={styles.chart}>
        {plot && (
          <ChartFrame
            {...plot}
            backdrop={
              selectedBar && (
                <Rect
                  x={selected * plot.slot}
                  width={plot.slot}
                  height={plot.height}
                  rx={4}
                  fill={colors[hue]}
                  fillOpacity={0.18}
                />
              )
            }
          >
            <View
              style={{
                marginLeft: MARGIN.left + (plot.slot - plot.barWidth) / 2,
              }}
            >
              <GiftedBars
                {...bareChart(plot)}
                data={plot.heights.map(value => ({ value }))}
                frontColor={colors[hue]}
                barWidth={plot.barWidth}
                spacing={plot.slot - plot.barWidth}
                // The library applies this as padding twice, so the wrapper's margin sets the offset.
                initialSpacing={0}
                barBorderTopLeftRadius={3}
                barBorderTopRightRadius={3}
                disablePress
              />
            </View>
          </ChartFrame>
        )}
        <View style={styles.targets}>
          {bars.map((bar, index) => (
            <Touchable
              key={bar.label}
              aria-label={`${bar.label}: ${formatValue(bar)}`}
              onPress={() => onSelect(index)}
              style={styles.target}
            />
          ))}
        </View>
      </View>
      {!!chart.xCaption && (
        <Text variant="label" color="muted" center>
          {chart.xCaption}
        </Text>
      )}
    </Stack>
  );
};

export default memo(BarChart);

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  targets: { position: 'absolute', ...MARGIN, bottom: 0, flexDirection: 'row' },
  target: { flex: 1, minWidth: 0 },
});
