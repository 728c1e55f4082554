import type { Maybe, Position } from '../types/common';
import { isKnown } from './numbers';

const EARTH_RADIUS_M = 6_371_009;

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** A car with no fix reports 0/0, which is no position. */
export function toPosition(
  lat: Maybe<number>,
  lon: Maybe<number>,
): Position | undefined {
  if (!isKnown(lat) || !isKnown(lon) || (lat === 0 && lon === 0)) {
    return undefined;
  }
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : undefined;
}

/** Along the great circle. */
export function metresBetween(a: Position, b: Position): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) *
      Math.cos(radians(b.lat)) *
      Math.sin(radians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}
