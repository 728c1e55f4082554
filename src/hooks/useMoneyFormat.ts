import { getMoneyFormat, type MoneyFormat } from '../utils/money';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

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
