import { useTranslation } from 'react-i18next';
import { useKnownVehicles } from '../../hooks/useCars';
import { useFormat } from '../../hooks/useFormat';
import { SettingsRow, Stack } from '../common';
import { OTHER_CAR } from './answersForm';

interface Props {
  /** A VIN, or `OTHER_CAR`. */
  value?: string;
  onChange(value: string): void;
}

const CarPicker = ({ value, onChange }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const vehicles = useKnownVehicles();

  return (
    <Stack role="radiogroup" aria-label={t('imports.questions.car')}>
      {vehicles.map(vehicle => (
        <SettingsRow
          key={vehicle.vin}
          icon="car"
          label={format.carName(vehicle)}
          note={format.modelAndYear(vehicle)}
          selected={value === vehicle.vin}
          onPress={() => onChange(vehicle.vin)}
        />
      ))}
      <SettingsRow
        icon="plus"
        label={t('imports.questions.otherCar')}
        selected={value === OTHER_CAR}
        onPress={() => onChange(OTHER_CAR)}
      />
    </Stack>
  );
};

export default CarPicker;
