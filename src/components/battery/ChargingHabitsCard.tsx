import { useTranslation } from 'react-i18next';
import {
  buildChargingFigures,
  describeCharging,
} from '../../analysis/battery/batteryFigures';
import type { BatteryReport } from '../../analysis/battery/batteryReport';
import { useFormat } from '../../hooks/useFormat';
import { FigureGrid, Footnote, SectionCard } from '../common';

interface Props {
  vin: string;
  report: BatteryReport;
  /** The car's own count of charges to max. */
  carCounter?: number;
}

const ChargingHabitsCard = ({ vin, report, carCounter }: Props) => {
  const { t } = useTranslation();
  const format = useFormat(vin);
  return (
    <SectionCard title={t('battery.charging.title')}>
      <FigureGrid
        figures={buildChargingFigures(t, format, report, carCounter)}
      />
      <Footnote>{describeCharging(t, report)}</Footnote>
    </SectionCard>
  );
};

export default ChargingHabitsCard;
