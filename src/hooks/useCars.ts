import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { CarsState } from '../store/carsStore';
import type { Maybe } from '../types/common';
import { isListed } from '../utils/vin';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

export const useCars = <T>(select: (state: CarsState) => T): T =>
  useStore(useServices().cars, select);

/** The cars of the signed-in account. */
export const useVehicles = () =>
  useCars(useShallow(state => state.vehicles.filter(isListed)));

/** The cars known only from the history, such as sold and imported ones. */
export const useUnlistedVehicles = () =>
  useCars(useShallow(state => state.vehicles.filter(car => !isListed(car))));

/** Also the cars known only from the history. */
export const useKnownVehicles = () => useCars(state => state.vehicles);

export const useVehicle = (vin: Maybe<string>) =>
  useCars(state => state.vehicles.find(car => car.vin === vin));

/** The chosen car, as long as it is on the signed-in account. */
export function useActiveVehicle() {
  const vehicle = useVehicle(useSettings(state => state.activeVin));
  return vehicle && isListed(vehicle) ? vehicle : undefined;
}

export const useSnapshot = (vin: Maybe<string>) =>
  useCars(state => state.snapshots[vin ?? '']?.[0]);

export const usePreviousSnapshot = (vin: Maybe<string>) =>
  useCars(state => state.snapshots[vin ?? '']?.[1]);
