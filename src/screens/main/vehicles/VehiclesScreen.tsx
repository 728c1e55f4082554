import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import ConnectionBanner from '../../../components/account/ConnectionBanner';
import { Screen } from '../../../components/common';
import NoVehicles from '../../../components/vehicles/NoVehicles';
import StaleListNotice from '../../../components/vehicles/StaleListNotice';
import UnlistedVehicles from '../../../components/vehicles/UnlistedVehicles';
import VehicleCard from '../../../components/vehicles/VehicleCard';
import { useConnections } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useCars, useVehicles } from '../../../hooks/useCars';
import { useSettings } from '../../../hooks/useSettings';

const VehiclesScreen = () => {
  const navigation = useNavigation();
  const vehicles = useVehicles();
  const refreshAll = useCars(state => state.refreshAll);
  const connectionCount = useConnections().length;
  const change = useSettings(state => state.change);

  // A connection that was added meanwhile may reach cars that the first could not.
  useEffect(() => {
    void refreshAll();
  }, [refreshAll, connectionCount]);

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
            onRefresh={refreshAll}
            onSettings={() => openTab('Settings')}
          />
        )}
        <UnlistedVehicles />
      </Screen>
    </>
  );
};

export default VehiclesScreen;
