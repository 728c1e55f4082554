import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useDeleteCar } from '../../hooks/useRemoval';
import type { Vehicle } from '../../types/vehicle';
import { isListed } from '../../utils/vin';
import { SettingsRow } from '../common';

const DeleteCarData = ({ vehicle }: { vehicle: Vehicle }) => {
  const { t } = useTranslation();
  const car = useFormat().carName(vehicle);
  const { run, busy } = useDeleteCar(vehicle.vin, car);
  return (
    <SettingsRow
      icon="eraser"
      hue="grey"
      label={t('settings.deleteCar.label', { car })}
      note={isListed(vehicle) ? undefined : t('settings.deleteCar.unlisted')}
      onPress={run}
      busy={busy}
    />
  );
};

export default DeleteCarData;
