import type { Hue } from '../../theme';
import type { Position } from '../../types/common';
import type { Units } from '../../types/settings';
import { fromMetric, unitOf } from '../../utils/units';
import type { RoutePoint } from './route';

const SPEED_CLASSES = [
  { hue: 'sky', km: 0, mi: 0 },
  { hue: 'green', km: 30, mi: 20 },
  { hue: 'yellow', km: 60, mi: 40 },
  { hue: 'orange', km: 90, mi: 60 },
  { hue: 'red', km: 120, mi: 80 },
] as const;

/** Each colour, and the speed in the owner's unit from which it is used. */
export const speedLegend = ({ distanceUnit }: Units) =>
  SPEED_CLASSES.map(each => ({ hue: each.hue, from: each[distanceUnit] }));

export interface RouteLine {
  points: Position[];
  hue: Hue;
  /** Spans a gap: the way that the car took is not known. */
  dashed: boolean;
}

/** The route, cut wherever its colour changes. */
export function routeLines(route: RoutePoint[], units: Units): RouteLine[] {
  const fastestFirst = speedLegend(units).reverse();
  const lines: RouteLine[] = [];
  route.slice(1).forEach(({ lat, lon, afterGap = false, speedKmh }, n) => {
    const { speedKmh: before = speedKmh ?? NaN, ...start } = route[n]!;
    const kmh = (before + (speedKmh ?? before)) / 2;
    const speed = afterGap ? NaN : fromMetric(kmh, unitOf('speed', units));
    const hue = fastestFirst.find(({ from }) => speed >= from)?.hue ?? 'grey';
    let line = lines[lines.length - 1];
    if (line?.hue !== hue || line.dashed !== afterGap) {
      const points = [{ lat: start.lat, lon: start.lon }];
      lines.push((line = { points, hue, dashed: afterGap }));
    }
    line.points.push({ lat, lon });
  });
  return lines;
}
