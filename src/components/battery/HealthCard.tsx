import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildHealthFigure } from '../../analysis/battery/batteryFigures';
import type { BatteryReport } from '../../analysis/battery/batteryReport';
import { useFormat } from '../../hooks/useFormat';
import { useCarSettings } from '../../hooks/useSettings';
import { Footnote, SectionCard, SettingsRow } from '../common';
import AsNewDialog from './AsNewDialog';
import HealthGauge from './HealthGauge';

interface Props {
  vin: string;
  report: BatteryReport;
}

const HealthCard = ({ vin, report }: Props) => {
  const { t } = useTranslation();
  const format = useFormat(vin);
  const { asNewCapacityKwh } = useCarSettings(vin);
  const [isEditing, setIsEditing] = useState(false);
  const health = buildHealthFigure(t, format, report, asNewCapacityKwh);
  const missingInput = report.capacity.estimate
    ? 'needsAsNew'
    : 'needsCapacity';

  return (
    <SectionCard title={t('battery.health.title')}>
      {health && <HealthGauge {...health} />}
      <SettingsRow
        icon="car-battery"
        label={t('battery.asNew.title')}
        note={
          asNewCapacityKwh
            ? format.text('energy', asNewCapacityKwh, 1)
            : t('battery.asNew.notSet')
        }
        onPress={() => setIsEditing(true)}
      />
      <Footnote>
        {t(`battery.health.${health ? 'method' : missingInput}`)}
      </Footnote>
      {isEditing && (
        <AsNewDialog vin={vin} onClose={() => setIsEditing(false)} />
      )}
    </SectionCard>
  );
};

export default HealthCard;
