import type { Point, Size } from './plane';

export const PIN_LABEL_SIZE: Size = { width: 44, height: 20 };

/** Above, below, right and left of a pin, in order of preference. */
const OFFSETS: Point[] = [
  { x: 0, y: -22 },
  { x: 0, y: 22 },
  { x: 34, y: 0 },
  { x: -34, y: 0 },
];

/** Reserved along the top and bottom edges for the clock and the scale bar. */
const EDGE_INSET = 36;

/** Any greater clearance counts the same, so that the order of `OFFSETS` decides. */
const SUFFICIENT_CLEARANCE = 6;

/** The label's distance to the nearest obstacle or edge. Negative for an overlap. */
function measureClearance({ x, y }: Point, obstacles: Point[], size: Size) {
  const halfWidth = PIN_LABEL_SIZE.width / 2;
  const halfHeight = PIN_LABEL_SIZE.height / 2;
  return Math.min(
    SUFFICIENT_CLEARANCE,
    Math.min(x, size.width - x) - halfWidth,
    Math.min(y, size.height - y) - halfHeight - EDGE_INSET,
    ...obstacles.map(obstacle =>
      Math.max(
        Math.abs(obstacle.x - x) - halfWidth,
        Math.abs(obstacle.y - y) - halfHeight,
      ),
    ),
  );
}

/** Gives each pin the centre of its label, on the side where it covers least. */
export function layoutPinLabels<P extends Point>(
  pins: P[],
  route: Point[],
  size: Size,
): (P & { labelCentre: Point })[] {
  const obstacles = [...route, ...pins];
  return pins.map(pin => {
    const { labelCentre } = OFFSETS.map(offset => {
      const centre = { x: pin.x + offset.x, y: pin.y + offset.y };
      const clearance = measureClearance(centre, obstacles, size);
      return { labelCentre: centre, clearance };
    }).reduce((best, next) => (next.clearance > best.clearance ? next : best));
    obstacles.push(labelCentre);
    return { ...pin, labelCentre };
  });
}
