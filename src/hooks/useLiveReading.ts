import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ViewProps } from 'react-native';
import { isListed } from '../utils/vin';
import { useCars, useSnapshot, useVehicle } from './useCars';
import { useServices } from './useServices';

/** Props for the app's root view, which tell live screens that the owner is there. */
export function useTouchWatch(): ViewProps {
  const { activity } = useServices();
  return {
    onStartShouldSetResponderCapture() {
      activity.touch();
      return false;
    },
  };
}

/** The car's last snapshot, kept fresh while this screen is in view and in use. */
export function useLiveReading(vin: string | undefined) {
  const { activity, cars } = useServices();
  const vehicle = useVehicle(vin);
  const liveVin = vehicle && isListed(vehicle) ? vin : undefined;
  const snapshot = useSnapshot(vin);
  const error = useCars(state => state.reads[vin ?? '']?.error);
  const [refreshing, setRefreshing] = useState(false);

  useFocusEffect(
    useCallback(
      () => (liveVin ? activity.watch(liveVin) : undefined),
      [activity, liveVin],
    ),
  );

  /** A read by hand. Its failure shows in `error`. */
  const refresh = useCallback(async () => {
    if (liveVin) {
      setRefreshing(true);
      await Promise.allSettled([cars.getState().refreshCar(liveVin)]);
      setRefreshing(false);
    }
  }, [cars, liveVin]);

  return { snapshot, refreshing, error, refresh };
}
