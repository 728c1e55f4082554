import { useCallback } from 'react';
import { calculateChargeCost } from '../analysis/cost/chargeCost';
import type { DayRange } from '../analysis/reports/period';
import type { Database } from '../database';
import { loadCostReport } from '../store/costReport';
import type { Recording } from '../types/recording';
import { usePlaces } from './usePlaces';
import { useServices } from './useServices';
import { useStored } from './useStored';

const CHARGE_TABLES = ['chargeTotals'] as const;
const REPORT_TABLES = [
  'recordings',
  'places',
  'tariffs',
  'chargeTotals',
] as const;

export function useCostReport(vin: string, days: DayRange) {
  const services = useServices();
  return useStored(
    REPORT_TABLES,
    useCallback(
      () => loadCostReport(services, vin, days),
      [services, vin, days],
    ),
  );
}

/** The data is null until the recording has ended. */
export function useChargeCost({ id, zone, stats }: Recording) {
  const places = usePlaces();
  const { data: enteredAmount, ...loaded } = useStored(
    CHARGE_TABLES,
    useCallback(
      ({ chargeTotals }: Database) => chargeTotals.getAmount(id),
      [id],
    ),
  );
  const data =
    enteredAmount === undefined
      ? undefined
      : stats && calculateChargeCost({ zone, stats }, places, enteredAmount);
  return { ...loaded, data };
}
