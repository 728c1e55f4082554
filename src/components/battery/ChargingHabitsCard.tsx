import { useTranslation } from 'react-i18next';
import {
  buildChargingFigures,
  describeCharging,
} from '../../analysis/battery/batteryFigures';
import type { BatteryReport } from '../../analysis/battery/batteryReport';
import { useFormat } from '../../hooks/useFormat';
import { SectionCard, StatTile, TileGrid } from '../common';
import Footnote from '../reports/Footnote';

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
      <TileGrid>
        {buildChargingFigures(t, format, report, carCounter).map(figure => (
          <StatTile key={figure.label} {...figure} />
        ))}
      </TileGrid>
      <Footnote>{describeCharging(t, report)}</Footnote>
    </SectionCard>
  );
};

export default ChargingHabitsCard;
