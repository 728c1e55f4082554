import { useCallback } from 'react';
import { calculateChargeCost } from '../analysis/cost/chargeCost';
import type { DayRange } from '../analysis/reports/period';
import type { Database } from '../database';
import { loadCostReport } from '../store/costReport';
import type { Recording } from '../types/recording';
import { getMoneyFormat, type MoneyFormat } from '../utils/money';
import { usePlaces } from './usePlaces';
import { useServices } from './useServices';
import { useSettings } from './useSettings';
import { useStored } from './useStored';

const CHARGE_TABLES = ['chargeTotals'] as const;
const REPORT_TABLES = [
  'recordings',
  'places',
  'tariffs',
  'chargeTotals',
] as const;

/** Formats in the owner's currency, which defaults to that of the phone's region. */
export function useMoneyFormat(): MoneyFormat {
  const { region } = useServices().device;
  const currency = useSettings(state => state.currency);
  return getMoneyFormat(region.locale, currency ?? region.currency);
}

/** Call before saving an amount, so that a later change of region does not relabel it. */
export function usePersistCurrency(): () => Promise<void> {
  const { currency } = useMoneyFormat();
  const change = useSettings(state => state.change);
  return () => change({ currency });
}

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
