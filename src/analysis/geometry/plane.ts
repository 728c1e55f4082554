import { round } from '../../utils/numbers';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** SVG path data for a line through the points. */
export const pathThrough = (points: Point[]): string =>
  points
    .map(({ x, y }, n) => `${n ? 'L' : 'M'}${round(x, 1)} ${round(y, 1)}`)
    .join('');
