import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import {
  useActiveVehicle,
  useCars,
  useUnlistedVehicles,
  useVehicles,
} from '../../hooks/useCars';
import { useFormat } from '../../hooks/useFormat';
import { useSettings } from '../../hooks/useSettings';
import { space } from '../../theme';
import { OptionMenu, Text, type Option } from '../common';
import { BAR_TEXT } from './HeaderBar';

const ALL_CARS = 'all';

const CarSwitcher = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { carName } = useFormat();
  const active = useActiveVehicle();
  const change = useSettings(state => state.change);
  const checkState = useCars(state => state.checkState);

  const cars = useVehicles().map((vehicle): Option<string> => ({
    value: vehicle.vin,
    label: carName(vehicle),
    icon: 'car',
  }));
  const unlistedCars = useUnlistedVehicles().map((vehicle): Option<string> => ({
    value: vehicle.vin,
    label: t('frame.carReports', { car: carName(vehicle) }),
    icon: 'chart-simple',
  }));

  const selectOption = useAction(async (choice: string) => {
    if (choice === ALL_CARS) {
      navigation.navigate('Vehicles');
    } else if (unlistedCars.some(({ value }) => value === choice)) {
      navigation.navigate('CarReports', { vin: choice });
    } else {
      await change({ activeVin: choice });
      // Updates the header's status on any tab. The connection banner reports a failure.
      checkState(choice).catch(() => undefined);
    }
  });

  return (
    <OptionMenu
      label={t('frame.switchCar')}
      options={[
        ...cars,
        ...unlistedCars,
        { value: ALL_CARS, label: t('frame.allCars'), icon: 'list' },
      ]}
      value={active?.vin}
      onChange={selectOption.run}
      style={styles.button}
    >
      <Text variant="strong" {...BAR_TEXT}>
        {active ? carName(active) : t('frame.chooseCar')}
      </Text>
    </OptionMenu>
  );
};

export default CarSwitcher;

const styles = StyleSheet.create({
  button: { justifyContent: 'flex-start', paddingLeft: space.xs },
});
