import { useCallback } from 'react';
import type { LogbookEntry } from '../analysis/logbook/entries';
import type { DayRange } from '../analysis/reports/period';
import {
  loadDriveEntry,
  loadLogbook,
  removeEntryMark,
  saveEntryMark,
} from '../store/logbook';
import type { Category, GapMark } from '../types/logbook';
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

/** Each action rejects if the write fails. */
export function useMarkActions(vin: string, entry: LogbookEntry) {
  const { database, clock } = useServices();
  const knownDay = entry.isDayEstimated ? null : entry.day;

  /** A null `day` keeps the entry's day. */
  const saveMark = ({
    category,
    purpose,
    day,
  }: Pick<GapMark, 'category' | 'purpose' | 'day'>) =>
    saveEntryMark(database, vin, entry, {
      category,
      purpose,
      day: day ?? knownDay,
      markedAt: clock.now(),
    });

  /** Keeps the purpose, unless it belongs to a default that `category` overrides. */
  const saveCategory = (category: Category) => {
    const { mark } = entry;
    const overridesDefault =
      mark?.source === 'route' && mark.category !== category;
    const purpose = mark && !overridesDefault ? mark.purpose : null;
    return saveMark({ category, purpose, day: null });
  };

  const removeMark = () => removeEntryMark(database, vin, entry);

  return { saveMark, saveCategory, removeMark };
}
