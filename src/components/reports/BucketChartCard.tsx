import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  buildBucketChart,
  CHART_METRIC_KEYS,
  type ChartMetricKey,
} from '../../analysis/reports/bucketViews';
import { BUCKET_UNITS } from '../../analysis/reports/period';
import { hasRecordings } from '../../analysis/reports/totals';
import {
  describeBaseline,
  formatChange,
  formatMetric,
} from '../../analysis/reports/totalsFigures';
import type { TotalsReport } from '../../analysis/reports/totalsReport';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme';
import BarChart from '../charts/BarChart';
import {
  Badge,
  Footnote,
  MeasureText,
  Row,
  SectionCard,
  SettingsRow,
} from '../common';
import HeaderMenu from './HeaderMenu';
import { useOpenRecordings } from './useOpenRecordings';

interface Props {
  vin: string;
  report: TotalsReport;
  metricKey: ChartMetricKey;
  onMetricChange(metricKey: ChartMetricKey): void;
}

/** The selected metric: its total, its change, and one bar for each day or month. */
const BucketChartCard = ({ vin, report, metricKey, onMetricChange }: Props) => {
  const { t } = useTranslation();
  const format = useFormat(vin);
  const openRecordings = useOpenRecordings(vin);
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const chart = useMemo(
    () => buildBucketChart(t, format, metricKey, report),
    [t, format, metricKey, report],
  );
  const change = formatChange(t, format, metricKey, report);
  const selectedBar = chart.bars[selectedIndex];
  const selectedBucket = report.buckets[selectedIndex];

  return (
    <SectionCard
      title={t(`reports.buckets.titles.${BUCKET_UNITS[report.period.unit]}`)}
      action={
        <HeaderMenu
          label={t('reports.chartMetric')}
          options={CHART_METRIC_KEYS.map(value => ({
            value,
            label: t(`reports.metrics.${value}`),
          }))}
          value={metricKey}
          onChange={onMetricChange}
        />
      }
    >
      <Row spread wrap style={styles.headline}>
        <MeasureText
          variant="reading"
          measure={formatMetric(t, format, metricKey, report.totals)}
        />
        {change && <Badge label={change} />}
      </Row>
      <BarChart
        chart={chart}
        selected={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {selectedBar && selectedBucket && (
        <SettingsRow
          icon="route"
          label={t('reports.buckets.open', { label: selectedBar.label })}
          note={[
            t('reports.driveCount', {
              count: selectedBucket.totals.driveCount,
            }),
            t('reports.chargeCount', {
              count: selectedBucket.totals.chargeCount,
            }),
          ].join(' · ')}
          disabled={!hasRecordings(selectedBucket.totals)}
          onPress={() => openRecordings(selectedBucket)}
        />
      )}
      <Footnote>{describeBaseline(t, format, report)}</Footnote>
    </SectionCard>
  );
};

export default BucketChartCard;

const styles = StyleSheet.create({
  headline: { paddingHorizontal: space.sm },
});
