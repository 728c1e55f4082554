import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useCarSettings, useSettings } from '../../hooks/useSettings';
import { createDecimalSchema, formatDecimalInput } from '../../utils/decimal';
import { SingleFieldDialog } from '../common';

/** Rejects a range in km, or a value in Wh, typed by mistake. */
const CAPACITY_LIMITS_KWH = { min: 30, max: 150 };

interface Props {
  vin: string;
  onClose(): void;
}

const AsNewDialog = ({ vin, onClose }: Props) => {
  const { t } = useTranslation();
  const { decimalSeparator } = useServices().device.region;
  const { asNewCapacityKwh } = useCarSettings(vin);
  const changeCar = useSettings(state => state.changeCar);
  return (
    <SingleFieldDialog
      title={t('battery.asNew.title')}
      label={t('battery.asNew.label')}
      hint={t('battery.asNew.hint')}
      unit={t('units.kwh')}
      inputMode="decimal"
      initialText={formatDecimalInput(asNewCapacityKwh, decimalSeparator)}
      schema={createDecimalSchema(t, decimalSeparator, CAPACITY_LIMITS_KWH)}
      onSave={capacityKwh =>
        changeCar(vin, { asNewCapacityKwh: capacityKwh ?? undefined })
      }
      onClose={onClose}
    />
  );
};

export default AsNewDialog;
