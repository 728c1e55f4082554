import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Vehicle } from '../types/vehicle';
import { useConnections } from './useAccount';
import { useConnection } from './useConnection';
import { useKeys } from './useKeys';
import { useServices } from './useServices';

/** The route that each command would take now. Renders again when one may have changed. */
export function useRoutes(vehicle: Vehicle) {
  const { router } = useServices();
  useConnections();
  useConnection();
  useKeys(state => state);
  return (name: string) => router.choose(vehicle, name);
}

/** Looks for a paired car over Bluetooth while this screen is in view. */
export function useRangeWatch({ vin }: Vehicle) {
  const paired = useKeys(state => state.paired.includes(vin));
  const watchRange = useKeys(state => state.watchRange);
  useFocusEffect(
    useCallback(
      () => (paired ? watchRange(vin) : undefined),
      [paired, vin, watchRange],
    ),
  );
}
