import { sum } from '../../src/utils/numbers';
import { metresApart, type Point } from './landscape';
import { createRandom, type Random } from './random';

export interface Waypoint extends Point {
  limitKmh: number;
}

export const TOWN_KMH = 50;

const TOWN_RADIUS_M = 2000;
const MOTORWAY_FROM_M = 9000;
const BEND_EVERY_M = 200;

/** Zigzags through a grid of streets. Holds neither end. */
function streets(from: Point, to: Point, random: Random): Waypoint[] {
  const bearing = Math.atan2(to.y - from.y, to.x - from.x);
  const grid = bearing - random.between(0.4, 1.1);
  const points: Waypoint[] = [];
  let at = from;
  for (let turns = 0; metresApart(at, to) > 250; turns++) {
    const street = grid + (turns * Math.PI) / 2 + random.noise(0.05);
    const [east, north] = [Math.cos(street), Math.sin(street)];
    const ahead = (to.x - at.x) * east + (to.y - at.y) * north;
    const block = Math.min(Math.abs(ahead), random.between(180, 750));
    if (block > 100) {
      const metres = Math.sign(ahead) * block;
      at = { x: at.x + east * metres, y: at.y + north * metres };
      points.push({ ...at, limitKmh: random.chance(0.15) ? 30 : TOWN_KMH });
    }
  }
  return points;
}

const partWay = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Winds across the country in long bends. Holds both ends. */
function openRoad(from: Point, to: Point, random: Random): Waypoint[] {
  const length = metresApart(from, to);
  const limitKmh = length > MOTORWAY_FROM_M ? 115 : 80;
  const phase = random.between(0, 2 * Math.PI);
  const bends = Math.ceil(length / BEND_EVERY_M);
  return Array.from({ length: bends + 1 }, (_, index) => {
    const share = index / bends;
    const { x, y } = partWay(from, to, share);
    const aside =
      Math.sin(Math.PI * share) *
      (0.11 * Math.sin(phase + share * 5) +
        0.025 * Math.sin(phase * 2 + share * 17) +
        (170 / length) * Math.sin((share * length) / 750));
    return {
      x: x - (to.y - from.y) * aside,
      y: y + (to.x - from.x) * aside,
      limitKmh,
    };
  });
}

/** The made-up road between two points: the same one each time, and both ways. */
export function roadBetween(from: Point, to: Point): Waypoint[] {
  if (from.x > to.x) {
    return roadBetween(to, from).reverse();
  }
  const length = metresApart(from, to);
  const random = createRandom(Math.round(length));
  const leaves = partWay(from, to, TOWN_RADIUS_M / length);
  const enters = partWay(to, from, TOWN_RADIUS_M / length);
  const between =
    length < 2.5 * TOWN_RADIUS_M
      ? streets(from, to, random)
      : [
          ...streets(from, leaves, random),
          ...openRoad(leaves, enters, random),
          ...streets(enters, to, random),
        ];
  return [{ ...from, limitKmh: 30 }, ...between, { ...to, limitKmh: 30 }];
}

export const roadKm = (from: Point, to: Point) =>
  sum(
    roadBetween(from, to).map((point, index, road) =>
      metresApart(road[index - 1] ?? point, point),
    ),
  ) / 1000;
