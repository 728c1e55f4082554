import type { Hue } from '../../theme';
import type { Position } from '../../types/common';
import type { Sample } from '../../types/sample';
import type { Units } from '../../types/settings';
import type { Format } from '../../utils/format';
import { metresBetween, radians } from '../../utils/geo';
import { fromMetric, unitOf } from '../../utils/units';
import { roundStep } from './axes';
import { pathThrough, type Point, type Size } from './plane';

export type RoutePoint = Sample & Position;

export const isPlaced = (sample: Sample): sample is RoutePoint =>
  sample.lat !== undefined && sample.lon !== undefined;

/** The short way round from one angle to another, in degrees. */
export function turnBetween(from: number, to: number): number {
  'worklet';
  return ((((to - from) % 360) + 540) % 360) - 180;
}

const METRES_PER_DEGREE = metresBetween({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

/** A car that only stood still is not blown up to the noise of its position. */
const LEAST_SPAN_M = 200;

/** North up, and true to scale at its middle. */
export interface Projection {
  middle: Position;
  centre: Point;
  pixelsPerLat: number;
  pixelsPerLon: number;
}

/** Fits the positions into a box, also when they lie on both sides of 180°. */
export function fitProjection(
  positions: Position[],
  { width, height }: Size,
  margin: number,
): Projection {
  const origin = positions[0]?.lon ?? 0;
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => origin + turnBetween(origin, lon));
  const middleOf = (all: number[]) => (Math.min(...all) + Math.max(...all)) / 2;
  const spanOf = (all: number[]) => Math.max(...all) - Math.min(...all);
  const fit = (pixels: number, degrees: number) =>
    Math.max(pixels - 2 * margin, 1) /
    Math.max(degrees, LEAST_SPAN_M / METRES_PER_DEGREE);

  const middle = { lat: middleOf(lats), lon: middleOf(lons) };
  const narrowing = Math.cos(radians(middle.lat));
  const pixelsPerLat = Math.min(
    fit(height, spanOf(lats)),
    fit(width, spanOf(lons) * narrowing),
  );
  return {
    middle,
    centre: { x: width / 2, y: height / 2 },
    pixelsPerLat,
    pixelsPerLon: pixelsPerLat * narrowing,
  };
}

export function project(projection: Projection, { lat, lon }: Position): Point {
  'worklet';
  const { middle, centre, pixelsPerLat, pixelsPerLon } = projection;
  return {
    x: centre.x + turnBetween(middle.lon, lon) * pixelsPerLon,
    y: centre.y - (lat - middle.lat) * pixelsPerLat,
  };
}

export const routePath = (projection: Projection, positions: Position[]) =>
  pathThrough(positions.map(position => project(projection, position)));

/** A round distance in the owner's units, drawn at least `least` pixels long. */
export function scaleBar(projection: Projection, format: Format, least = 40) {
  const metres = (least * METRES_PER_DEGREE) / projection.pixelsPerLat;
  const far = format.convert('distance', metres / 1000);
  const quantity = far > 0.5 ? 'distance' : 'length';
  const rough = far > 0.5 ? far : format.convert('length', metres);
  const length = roundStep(rough);
  return {
    pixels: (least * length) / rough,
    label: `${format.number(length)} ${format.unit(quantity)}`,
  };
}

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
