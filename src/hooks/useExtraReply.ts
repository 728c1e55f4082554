import { useCallback, useState } from 'react';
import type { ExtraData } from '../types/carApi';
import type { Vehicle } from '../types/vehicle';
import { failedWith } from '../utils/carError';
import { useLoaded } from './useLoaded';
import { useServices } from './useServices';

/** Asks the car at once, and again when its state changes. Nothing is stored. */
export function useExtraReply(vehicle: Vehicle, kind: ExtraData) {
  const { api, cars, clock } = useServices();
  const [busy, setBusy] = useState(false);

  const read = useCallback(async () => {
    setBusy(true);
    try {
      return { raw: await api.readExtra(vehicle, kind), takenAt: clock.now() };
    } catch (error) {
      // It fell asleep since the last look. Once that is known, Wake is offered.
      if (vehicle.state === 'online' && failedWith(error, 'carUnavailable')) {
        await cars.getState().checkState(vehicle.vin);
      }
      throw error;
    } finally {
      setBusy(false);
    }
  }, [api, cars, clock, vehicle, kind]);

  return { ...useLoaded(read), busy };
}
