import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Chart, Plot } from '../../analysis/geometry/chart';
import { listLegendEntries } from '../../analysis/geometry/chartLabels';
import { Dot, Row, Text } from '../common';

/** Names the colours, where there is more than one. */
const ChartLegend = ({ chart, plot }: { chart: Chart; plot?: Plot }) => {
  const { t } = useTranslation();
  const plottedSeries = chart.series.filter(({ points }) => points.length > 0);
  const entries = listLegendEntries(t, plottedSeries, !!plot?.gaps.length);
  return (
    entries.length > 0 && (
      <Row wrap gap="lg" style={styles.legend}>
        {entries.map(({ label, hue }) => (
          <Row key={label} gap="xs">
            <Dot hue={hue} />
            <Text variant="label">{label}</Text>
          </Row>
        ))}
      </Row>
    )
  );
};

export default ChartLegend;

const styles = StyleSheet.create({ legend: { justifyContent: 'center' } });
