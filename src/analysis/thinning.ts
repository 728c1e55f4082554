import type { Position } from '../types/common';
import { metresBetween } from '../utils/geo';
import type { Point } from './geometry/plane';

/** More points than this make the chart library slow, or fail on old phones. */
export const MOST_CHART_POINTS = 200;

/** `leg` counts the gaps before a point, so that a gap outlives the points beside it. */
export interface OnLeg {
  leg: number;
}

/** Takes points one by one, at a constant cost for each on average. */
export interface Thinner<P> {
  add(point: P): void;
  points(): (P & { afterGap?: true })[];
}

const withGaps = <P extends OnLeg>(points: P[]) =>
  points.map((point, n) =>
    point.leg === (points[n - 1] ?? point).leg
      ? point
      : { ...point, afterGap: true as const },
  );

/** What stands for one stretch of x. */
type Slice<P> = Record<'first' | 'low' | 'high' | 'last', P>;

/** Keeps at most `limit` points of a line, its peaks and both ends among them. */
export function peakThinner<P extends Point & OnLeg>(
  limit: number,
  finestSlice: number,
): Thinner<P> {
  let width = finestSlice;
  let slices: Slice<P>[] = [];

  function append(list: Slice<P>[], next: Slice<P>, span: number) {
    const open = list[list.length - 1];
    const index = Math.floor(next.first.x / span);
    if (open && Math.floor(open.first.x / span) === index) {
      open.low = next.low.y < open.low.y ? next.low : open.low;
      open.high = next.high.y > open.high.y ? next.high : open.high;
      open.last = next.last;
    } else {
      list.push({ ...next });
    }
    return list;
  }

  const widened = (span: number) =>
    slices.reduce<Slice<P>[]>((list, slice) => append(list, slice, span), []);

  /** Each slice's extremes, and its ends where a line starts or stops there. */
  const pointsOf = (list: Slice<P>[]) =>
    list.flatMap(({ first, low, high, last }, n) => {
      const start = list[n - 1]?.last.leg === first.leg ? low : first;
      const stop = list[n + 1]?.first.leg === last.leg ? low : last;
      return [...new Set([start, low, high, stop])].sort((a, b) => a.x - b.x);
    });

  return {
    add(point) {
      const slice = { first: point, low: point, high: point, last: point };
      append(slices, slice, width);
      while (slices.length > limit) {
        width *= 2;
        slices = widened(width);
      }
    },
    points() {
      let points = pointsOf(slices);
      for (let span = 2 * width; points.length > limit; span *= 1.5) {
        points = pointsOf(widened(span));
      }
      return withGaps(points);
    },
  };
}

/** The same for a whole line at once. */
export function thinPeaks<P extends Point & { afterGap?: boolean }>(
  points: P[],
  limit: number,
): P[] {
  if (points.length <= limit) {
    return points;
  }
  const thinner = peakThinner<P & OnLeg>(limit, 1 / limit);
  let leg = 0;
  for (const point of points) {
    leg += point.afterGap ? 1 : 0;
    thinner.add({ ...point, leg });
  }
  return thinner.points();
}

/** Keeps at most `limit` positions, evenly along the way, and both ends. */
export function routeThinner<P extends Position & OnLeg>(
  limit: number,
): Thinner<P> {
  let spacingM = 5;
  let kept: P[] = [];
  let latest: P | undefined;

  function offer(point: P) {
    const before = kept[kept.length - 1];
    if (!before || metresBetween(before, point) >= spacingM) {
      kept.push(point);
    }
  }

  return {
    add(point) {
      latest = point;
      offer(point);
      while (kept.length >= limit) {
        const crowded = kept;
        spacingM *= 2;
        kept = [];
        crowded.forEach(offer);
      }
    },
    points: () =>
      withGaps(!latest || kept.includes(latest) ? kept : [...kept, latest]),
  };
}
