import { useCallback } from 'react';
import type { Period } from '../analysis/reports/period';
import type { Database } from '../database';
import { loadBatteryReport, loadTotalsReport } from '../store/reports';
import { dayOf, wallClock } from '../utils/zone';
import { useLoaded } from './useLoaded';
import { useReloadOnFocus } from './useReloadOnFocus';
import { useServices } from './useServices';
import { useStored } from './useStored';

const OBSERVED_TABLES = ['recordings'] as const;

/**
 * Also reloads when the tab regains focus. That picks up the current time and
 * new daily battery readings, without a reload for every snapshot.
 */
function useReport<Report>(load: (database: Database) => Promise<Report>) {
  const loaded = useStored(OBSERVED_TABLES, load);
  useReloadOnFocus(loaded.reload);
  return loaded;
}

export function useTotalsReport(vin: string, period: Period) {
  const { clock, device } = useServices();
  return useReport(
    useCallback(
      database => {
        const localNow = wallClock(clock.now(), device.region.timeZone());
        return loadTotalsReport(database, vin, period, localNow);
      },
      [clock, device, vin, period],
    ),
  );
}

export const useBatteryReport = (vin: string) =>
  useReport(useCallback(database => loadBatteryReport(database, vin), [vin]));

/** The `YYYY-MM-DD` day of the car's latest recording, or today if it has none. */
export function useLatestRecordingDay(vin: string) {
  const { clock, database, device } = useServices();
  return useLoaded(
    useCallback(async () => {
      const [latest] = await database.recordings.list({ vin, limit: 1 });
      return latest
        ? dayOf(latest.startedAt, latest.zone)
        : dayOf(clock.now(), device.region.timeZone());
    }, [clock, database, device, vin]),
  );
}
