import type { Reading } from '../../types/reading';
import { toPosition } from '../../utils/geo';
import { present, type Fields } from '../fields';

export const gearOf = (fields: Fields) =>
  fields.choice('shift_state', { p: 'P', r: 'R', n: 'N', d: 'D' });

/** An odometer of 0 is a car that did not say. */
export const odometerOf = (fields: Fields) =>
  fields.km('odometer') || undefined;

export const drive = (motion: Fields, state: Fields): Reading['drive'] =>
  present({
    gear: gearOf(motion),
    speedKmh: motion.km('speed'),
    powerKw: motion.number('power'),
    odometerKm: odometerOf(state),
    position: toPosition(motion.number('latitude'), motion.number('longitude')),
    headingDeg: motion.number('heading'),
  });

export function parseActiveRoute(motion: Fields): Reading['route'] {
  const readNumber = (name: string) => motion.number(`active_route_${name}`);
  const destination = motion.text('active_route_destination');
  const distanceKm = motion.km('active_route_miles_to_arrival');
  // Some `active_route_*` fields keep stale values after the route has ended.
  if (!destination && !distanceKm) {
    return {};
  }
  return present({
    destination,
    distanceKm,
    minutesToArrival: readNumber('minutes_to_arrival'),
    delayMinutes: readNumber('traffic_minutes_delay'),
    socAtArrival: readNumber('energy_at_arrival'),
  });
}
