import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenRecording } from '../../analysis/openRecording';
import { chartsOf } from '../../analysis/recordingCharts';
import { useFormat } from '../../hooks/useFormat';
import LineChart from '../charts/LineChart';
import { SectionCard } from '../common';

const Charts = ({ open }: { open: OpenRecording }) => {
  const { t } = useTranslation();
  const format = useFormat(open.recording.vin);
  const charts = useMemo(() => chartsOf(open, format, t), [open, format, t]);
  return charts.map(chart => (
    <SectionCard key={chart.title} title={chart.title}>
      <LineChart chart={chart} />
    </SectionCard>
  ));
};

export default Charts;
