import { metresBetween } from '../utils/geo';
import { call, carPosition, command, type CarFacts } from './command';

/** The car is the transmitter. Beyond this, its signal may not reach the door. */
const REACH_M = 100;

export function metresToGarage({ reading, garage }: CarFacts) {
  const position = reading?.drive.position;
  return position && garage && metresBetween(position, garage);
}

export function reachWarning(car: CarFacts) {
  if ((metresToGarage(car) ?? 0) > REACH_M) {
    return 'farFromGarage';
  }
  // Cars with no opener saved have reported one near.
  const { nearby, count } = car.reading?.openers ?? {};
  return (!nearby || count === 0) && 'noOpenerNear';
}

export const triggerGarage = command({
  id: 'garage',
  icon: 'warehouse',
  confirm: () => 'garage',
  warning: reachWarning,
  needsPosition: () => true,
  request: (_, context) =>
    call('trigger_homelink', { ...carPosition(context) }),
});
