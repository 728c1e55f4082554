import { MINUTE } from '../utils/clock';
import { dayOf } from '../utils/zone';
import { useNow } from './useNow';
import { useServices } from './useServices';

/** The current `YYYY-MM-DD` day in the phone's time zone. */
export function useToday(): string {
  const { region } = useServices().device;
  return dayOf(useNow(MINUTE), region.timeZone());
}
