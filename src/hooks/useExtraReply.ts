import { useCallback, useState } from 'react';
import type { ExtraData } from '../types/carApi';
import type { Vehicle } from '../types/vehicle';
import { failedWith } from '../utils/carError';
import { useLoaded } from './useLoaded';
import { useServices } from './useServices';

/** Requests `kind` on mount, and again when `vehicle` changes. The reply is not persisted. */
export function useExtraReply(vehicle: Vehicle, kind: ExtraData) {
  const { api, cars, clock } = useServices();
  const [busy, setBusy] = useState(false);

  const fetchReply = useCallback(async () => {
    setBusy(true);
    try {
      return { raw: await api.readExtra(vehicle, kind), takenAt: clock.now() };
    } catch (error) {
      // `vehicle.state` is stale. Refreshing it makes the Wake button appear.
      if (vehicle.state === 'online' && failedWith(error, 'carUnavailable')) {
        await cars.getState().checkState(vehicle.vin);
      }
      throw error;
    } finally {
      setBusy(false);
    }
  }, [api, cars, clock, vehicle, kind]);

  return { ...useLoaded(fetchReply), busy };
}
