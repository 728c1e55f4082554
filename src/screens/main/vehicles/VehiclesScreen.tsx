import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import ConnectionBanner from '../../../components/account/ConnectionBanner';
import { Screen } from '../../../components/common';
import NoVehicles from '../../../components/vehicles/NoVehicles';
import StaleListNotice from '../../../components/vehicles/StaleListNotice';
import VehicleCard from '../../../components/vehicles/VehicleCard';
import { useAction } from '../../../hooks/useAction';
import { useCars, useVehicles } from '../../../hooks/useCars';
import { useSettings } from '../../../hooks/useSettings';

const VehiclesScreen = () => {
  const navigation = useNavigation();
  const vehicles = useVehicles();
  const refreshAll = useCars(state => state.refreshAll);
  const change = useSettings(state => state.change);
  const refresh = useAction(refreshAll);

  useEffect(() => {
    // The store keeps the error, and the list shows it.
    refreshAll().catch(() => undefined);
  }, [refreshAll]);

  const openTab = (screen: 'Dashboard' | 'Settings') =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen }));

  const choose = useAction((activeVin: string) => {
    const saved = change({ activeVin });
    openTab('Dashboard');
    return saved;
  });

  return (
    <>
      <ConnectionBanner />
      <Screen onRefresh={refreshAll}>
        {vehicles.length > 0 && <StaleListNotice />}
        {vehicles.map(vehicle => (
          <VehicleCard
            key={vehicle.vin}
            vehicle={vehicle}
            onPress={() => choose.run(vehicle.vin)}
          />
        ))}
        {vehicles.length === 0 && (
          <NoVehicles
            onRefresh={refresh.run}
            onSettings={() => openTab('Settings')}
          />
        )}
      </Screen>
    </>
  );
};

export default VehiclesScreen;
