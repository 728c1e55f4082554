import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildConsumptionChart,
  describeConsumptionChart,
  type ConsumptionFactor,
} from '../../analysis/reports/consumptionCharts';
import { useFormat } from '../../hooks/useFormat';
import type { RecordingStats } from '../../types/summary';
import BarChart from '../charts/BarChart';
import { Footnote, SectionCard } from '../common';

interface Props {
  vin: string;
  factor: ConsumptionFactor;
  drives: RecordingStats[];
}

const ConsumptionCard = ({ vin, factor, drives }: Props) => {
  const { t } = useTranslation();
  const format = useFormat(vin);
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const chart = useMemo(
    () => buildConsumptionChart(t, format, factor, drives),
    [t, format, factor, drives],
  );
  return (
    <SectionCard title={chart.title}>
      {chart.bars.length > 0 ? (
        <>
          <BarChart
            chart={chart}
            selected={selectedIndex}
            onSelect={setSelectedIndex}
          />
          <Footnote>{describeConsumptionChart(t, format, factor)}</Footnote>
        </>
      ) : (
        <Footnote>{t(`reports.consumption.${factor}.empty`)}</Footnote>
      )}
    </SectionCard>
  );
};

export default ConsumptionCard;
