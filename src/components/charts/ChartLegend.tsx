import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Chart, Legend, Plot } from '../../analysis/geometry/chart';
import { Dot, Row, Text } from '../common';

/** Names the colours, where there is more than one. */
const ChartLegend = ({ chart, plot }: { chart: Chart; plot?: Plot }) => {
  const { t } = useTranslation();
  const entries: Legend[] = [
    ...chart.series.flatMap(series =>
      series.points.length > 0 ? [series, series.belowZero ?? []].flat() : [],
    ),
  ];
  if (plot?.gaps.length) {
    entries.push({ label: t('detail.chart.gap'), hue: 'grey' });
  }
  return (
    entries.length > 1 && (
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
