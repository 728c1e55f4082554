import type { Position } from '../../types/common';
import { metresBetween, radians } from '../../utils/geo';

const STEP_DEG = 5;

/** Returns a closed polyline at `radiusM` around `centre`. */
export function buildCircle(centre: Position, radiusM: number): Position[] {
  const { lat, lon } = centre;
  const radiusLat = radiusM / metresBetween(centre, { lat: lat + 1, lon });
  const radiusLon = radiusLat / Math.cos(radians(lat));
  return Array.from({ length: 360 / STEP_DEG + 1 }, (_, index) => ({
    lat: lat + radiusLat * Math.cos(radians(index * STEP_DEG)),
    lon: lon + radiusLon * Math.sin(radians(index * STEP_DEG)),
  }));
}
