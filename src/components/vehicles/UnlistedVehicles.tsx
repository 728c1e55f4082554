import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnlistedVehicles } from '../../hooks/useCars';
import { useFormat } from '../../hooks/useFormat';
import { SectionCard, SettingsRow } from '../common';

const UnlistedVehicles = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const vehicles = useUnlistedVehicles();
  if (vehicles.length === 0) {
    return null;
  }
  return (
    <SectionCard title={t('account.vehicles.unlisted')}>
      {vehicles.map(vehicle => (
        <SettingsRow
          key={vehicle.vin}
          icon="chart-simple"
          label={format.carName(vehicle)}
          note={t('account.vehicles.unlistedNote', {
            model: format.modelAndYear(vehicle),
          })}
          onPress={() =>
            navigation.navigate('CarReports', { vin: vehicle.vin })
          }
        />
      ))}
    </SectionCard>
  );
};

export default UnlistedVehicles;
