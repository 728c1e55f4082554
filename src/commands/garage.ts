import type { Reading } from '../types/reading';
import { metresBetween } from '../utils/geo';
import { carPosition, command, either, type CarFacts } from './command';

/** The car is the transmitter. Beyond this, its signal may not reach the door. */
const REACH_M = 100;

export function metresToGarage({ reading, garage }: CarFacts) {
  const position = reading?.drive.position;
  return position && garage && metresBetween(position, garage);
}

/** Cars with no opener saved have reported one near. */
export const isOpenerNear = (reading: Reading | undefined) =>
  reading?.openers.count !== 0 && reading?.openers.nearby;

function reachWarning(car: CarFacts) {
  if ((metresToGarage(car) ?? 0) > REACH_M) {
    return 'farFromGarage';
  }
  return !isOpenerNear(car.reading) && 'noOpenerNear';
}

export const triggerGarage = command({
  id: 'garage',
  icon: 'warehouse',
  state: reading => either(isOpenerNear(reading), 'inRange', 'outOfRange'),
  confirm: () => 'garage',
  warning: reachWarning,
  needsPosition: () => true,
  name: 'trigger_homelink',
  body: (_, context) => ({ ...carPosition(context) }),
});
