import { useVehicle } from '../../hooks/useCars';
import { useFormat } from '../../hooks/useFormat';
import { vehicleFromVin } from '../../utils/vin';

export const useCarName = (vin: string): string =>
  useFormat().carName(useVehicle(vin) ?? vehicleFromVin(vin));
