import { round } from '../../../src/utils/numbers';
import { ratedRangeKm } from '../battery';
import { miles } from '../gauges';
import { metresApart, positionOf } from '../landscape';
import type { Car } from '../state';

/** How much longer the road is than the straight line. */
const DETOUR = 1.2;

function activeRoute(car: Car) {
  const { destination, point, soc } = car.state;
  if (!destination) {
    return {};
  }
  const km = (metresApart(point, destination.point) * DETOUR) / 1000;
  const { lat, lon } = positionOf(destination.point);
  const shareLeft = Math.max(0, 1 - km / (ratedRangeKm(car) || 1));
  return {
    active_route_destination: destination.name,
    active_route_energy_at_arrival: round(soc * shareLeft),
    active_route_latitude: lat,
    active_route_longitude: lon,
    active_route_miles_to_arrival: round(miles(km), 6),
    active_route_minutes_to_arrival: round(km * 1.05, 2),
    active_route_traffic_minutes_delay: km > 10 ? 2 : 0,
  };
}

export function driveState(car: Car) {
  const { lat, lon } = positionOf(car.state.point);
  return {
    native_latitude: lat,
    native_location_supported: 1,
    native_longitude: lon,
    native_type: 'wgs',
    ...activeRoute(car),
  };
}
