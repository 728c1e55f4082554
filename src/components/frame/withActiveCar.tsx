import type { ComponentType, FunctionComponent } from 'react';
import { useActiveVehicle } from '../../hooks/useCars';
import type { Vehicle } from '../../types/vehicle';
import NoCar from './NoCar';

export interface CarProps {
  vehicle: Vehicle;
}

/** Makes a screen of a page about the active car. It starts afresh for each car. */
export function withActiveCar(
  Page: ComponentType<CarProps>,
): FunctionComponent {
  return function ActiveCarPage() {
    const vehicle = useActiveVehicle();
    return vehicle ? <Page key={vehicle.vin} vehicle={vehicle} /> : <NoCar />;
  };
}
