import RefreshVehicles from '../../../components/vehicles/RefreshVehicles';
import VehiclesScreen from './VehiclesScreen';

export const pages = {
  Vehicles: {
    screen: VehiclesScreen,
    options: { headerRight: () => <RefreshVehicles /> },
  },
};
