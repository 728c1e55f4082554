import type { Hue } from '../../theme';
import type { Position } from '../../types/common';
import type { MapContent, MapRegion } from '../../types/nativeViews';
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

/** The centre and spans in degrees, also for positions on both sides of 180°. */
function measureBounds(positions: Position[]) {
  const origin = positions[0]?.lon ?? 0;
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => origin + turnBetween(origin, lon));
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  return {
    middle: { lat: (south + north) / 2, lon: (west + east) / 2 },
    latSpan: north - south,
    lonSpan: east - west,
  };
}

export const listPositions = ({ lines, pins }: MapContent): Position[] => [
  ...pins,
  ...lines.flatMap(line => line.points),
];

/** About a kilometre. */
const MIN_REGION_DEG = 0.01;

/** Leaves room for the pins at a route's ends. */
const REGION_PADDING_FACTOR = 1.4;

/** The region of the system map that shows all of `positions`. */
export function fitRegion(positions: Position[]): MapRegion {
  const { middle, latSpan, lonSpan } = measureBounds(positions);
  return {
    latitude: middle.lat,
    longitude: turnBetween(0, middle.lon),
    latitudeDelta: Math.max(latSpan * REGION_PADDING_FACTOR, MIN_REGION_DEG),
    longitudeDelta: Math.max(lonSpan * REGION_PADDING_FACTOR, MIN_REGION_DEG),
  };
}

/** Fits `positions` into a box, inside `margin`. */
export function fitProjection(
  positions: Position[],
  { width, height }: Size,
  margin: number,
): Projection {
  const { middle, latSpan, lonSpan } = measureBounds(positions);
  const fit = (pixels: number, degrees: number) =>
    Math.max(pixels - 2 * margin, 1) /
    Math.max(degrees, LEAST_SPAN_M / METRES_PER_DEGREE);

  const narrowing = Math.cos(radians(middle.lat));
  const pixelsPerLat = Math.min(
    fit(height, latSpan),
    fit(width, lonSpan * narrowing),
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

/** SVG path data, with the origin at the bar's bottom left. */
export const buildScaleBarPath = (width: number): string =>
  `M0 -5V0H${width}V-5`;

/** SVG path data, above an origin at the baseline of its label. */
export const NORTH_ARROW_PATH = 'M0 -25L5 -12L0 -15L-5 -12Z';

/** SVG path data for grid lines `step` pixels apart, through the centre of the box. */
export function buildGridPath({ width, height }: Size, step: number): string {
  const listOffsets = (length: number) => {
    const first = (length / 2) % step;
    const count = Math.ceil((length - first) / step);
    return Array.from({ length: count }, (_, index) => first + index * step);
  };
  return [
    ...listOffsets(width).map(x => `M${x} 0V${height}`),
    ...listOffsets(height).map(y => `M0 ${y}H${width}`),
  ].join('');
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
