import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { billOf } from '../utils/fleetBill';
import { useFormat } from './useFormat';
import { useServices } from './useServices';

export const useFleet = () => useStore(useServices().fleet);

/** This month's use of the Fleet API. */
export function useFleetBill() {
  const { fleetUsage, clock } = useServices();
  const { usage, setCap } = useStore(fleetUsage);
  return { ...billOf(usage, clock.now()), setCap };
}

/** The carmaker's prices are in US dollars, whatever the owner's currency. */
export function useDollars() {
  const { t } = useTranslation();
  const format = useFormat();
  return (usd: number, digits = 2) =>
    t('fleet.dollars', { amount: format.number(usd, digits) });
}
