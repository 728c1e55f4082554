import type { Position } from '../../src/types/common';
import { DAY, HOUR } from '../../src/utils/clock';
import { radians } from '../../src/utils/geo';
import { round } from '../../src/utils/numbers';

/** Metres east and north of home, in a made-up country of rolling hills. */
export interface Point {
  x: number;
  y: number;
}

const HOME: Position = { lat: 52.2681, lon: -113.8112 };
const METRES_PER_DEGREE = 111_195;
const YEAR = 365.25 * DAY;

const metresPerDegreeEast = (lat: number) =>
  METRES_PER_DEGREE * Math.cos(radians(lat));

/** To a millionth of a degree, as a car reports it. */
export function positionOf({ x, y }: Point): Position {
  const lat = HOME.lat + y / METRES_PER_DEGREE;
  const lon = HOME.lon + x / metresPerDegreeEast(lat);
  return { lat: round(lat, 6), lon: round(lon, 6) };
}

export const pointOf = ({ lat, lon }: Position): Point => ({
  x: (lon - HOME.lon) * metresPerDegreeEast(lat),
  y: (lat - HOME.lat) * METRES_PER_DEGREE,
});

export const metresApart = (a: Point, b: Point) =>
  Math.hypot(b.x - a.x, b.y - a.y);

export const elevationAt = ({ x, y }: Point) =>
  850 +
  120 * Math.sin((x + y) / 21_000) +
  45 * Math.sin(x / 2300) * Math.cos(y / 3100) +
  11 * Math.sin(x / 640 + 1) +
  8 * Math.sin(y / 520 + 2);

const wave = (t: number, period: number) =>
  Math.cos((2 * Math.PI * t) / period);

/** Seasons, spells of weather, and day and night. */
export const outsideTempAt = (t: number) =>
  9 +
  13 * wave(t - 200 * DAY, YEAR) +
  2.5 * wave(t, 9.3 * DAY) +
  4 * wave(t - 15 * HOUR, DAY);
