import type { Position } from '../../types/common';
import type { MapContent, MapRegion } from '../../types/nativeViews';
import type { Sample } from '../../types/sample';
import { metresBetween, radians } from '../../utils/geo';
import { pathThrough, type Point, type Size } from './plane';

export type RoutePoint = Sample & Position;

export const isPlaced = (sample: Sample): sample is RoutePoint =>
  sample.lat !== undefined && sample.lon !== undefined;

/** The short way round from one angle to another, in degrees. */
export function turnBetween(from: number, to: number): number {
  'worklet';
  return ((((to - from) % 360) + 540) % 360) - 180;
}

export const METRES_PER_DEGREE = metresBetween(
  { lat: 0, lon: 0 },
  { lat: 1, lon: 0 },
);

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
