import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildCostChart,
  type CostChartData,
} from '../../analysis/cost/costChart';
import { useFormat } from '../../hooks/useFormat';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import BarChart from '../charts/BarChart';
import { SectionCard } from '../common';

const CostChartCard = ({ period, charges }: CostChartData) => {
  const { t } = useTranslation();
  const format = useFormat();
  const money = useMoneyFormat();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const chart = useMemo(
    () => buildCostChart(t, format, money, { period, charges }),
    [t, format, money, period, charges],
  );
  return (
    <SectionCard title={chart.title}>
      <BarChart
        chart={chart}
        selected={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </SectionCard>
  );
};

export default CostChartCard;
