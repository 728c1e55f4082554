import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BatteryReport } from '../../analysis/battery/batteryReport';
import {
  buildTrendChart,
  describeTrend,
  TREND_AXES,
  type TrendAxis,
  type TrendKey,
} from '../../analysis/battery/trendChart';
import { useFormat } from '../../hooks/useFormat';
import LineChart from '../charts/LineChart';
import { Footnote, SectionCard } from '../common';
import HeaderMenu from '../reports/HeaderMenu';

interface Props {
  vin: string;
  report: BatteryReport;
  trendKey: TrendKey;
}

const TrendCard = ({ vin, report, trendKey }: Props) => {
  const { t } = useTranslation();
  const format = useFormat(vin);
  const [axis, setAxis] = useState<TrendAxis>('odometer');
  const chart = useMemo(
    () => buildTrendChart(t, format, report, trendKey, axis),
    [t, format, report, trendKey, axis],
  );
  const title = t(`battery.trend.${trendKey}`);

  return (
    <SectionCard
      title={title}
      action={
        <HeaderMenu
          label={t('battery.trend.axisLabel', { title })}
          options={TREND_AXES.map(value => ({
            value,
            label: t(`battery.trend.axes.${value}`),
          }))}
          value={axis}
          onChange={setAxis}
        />
      }
    >
      <LineChart key={axis} chart={chart} />
      <Footnote>{describeTrend(t, format, report[trendKey].trend)}</Footnote>
    </SectionCard>
  );
};

export default TrendCard;
