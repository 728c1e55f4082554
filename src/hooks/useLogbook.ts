import { useCallback } from 'react';
import type { DayRange } from '../analysis/reports/period';
import { loadDriveEntry, loadLogbook } from '../store/logbook';
import type { Recording } from '../types/recording';
import { useReloadOnFocus } from './useReloadOnFocus';
import { useServices } from './useServices';
import { useCarSettings } from './useSettings';
import { useStored } from './useStored';

const TABLES = [
  'recordings',
  'places',
  'driveMarks',
  'gapMarks',
  'routeMarks',
] as const;

/** The entries of `days`, oldest first. Keep `days` stable. */
export function useLogbook(vin: string, days: DayRange) {
  const services = useServices();
  const { distanceUnit } = useCarSettings(vin);
  const loaded = useStored(
    TABLES,
    useCallback(
      () => loadLogbook(services, { vin, days, distanceUnit }),
      [services, vin, days, distanceUnit],
    ),
  );
  // Every poll writes an odometer reading, so readings are reloaded only on focus.
  useReloadOnFocus(loaded.reload);
  return loaded;
}

/** The data is null for a drive with no odometer distance. */
export function useDriveEntry({ id, vin, startedAt }: Recording) {
  const services = useServices();
  const { distanceUnit } = useCarSettings(vin);
  return useStored(
    TABLES,
    useCallback(
      () => loadDriveEntry(services, { id, vin, startedAt }, distanceUnit),
      [services, id, vin, startedAt, distanceUnit],
    ),
  );
}
