import type { Position } from '../../types/common';
import type { Sample } from '../../types/sample';
import { SECOND } from '../../utils/clock';
import { metresBetween } from '../../utils/geo';

/** A sample that thinning may keep. `leg` counts the gaps before it. */
export interface Kept<Value = unknown> {
  sample: Sample;
  leg: number;
  value: Value;
}

export interface Thinner<Value> {
  add(point: Kept<Value>): void;
  points(): Kept<Value>[];
}

/** What stands for one slice of time. */
type Slice = Record<'first' | 'low' | 'high' | 'last', Kept<number>>;

/** Appends the slice, or joins it to the last one if they share a stretch of `ms`. */
function append(slices: Slice[], next: Slice, ms: number): Slice[] {
  const indexOf = (slice: Slice) => Math.floor(slice.first.sample.t / ms);
  const open = slices[slices.length - 1];
  if (open && indexOf(open) === indexOf(next)) {
    open.low = next.low.value < open.low.value ? next.low : open.low;
    open.high = next.high.value > open.high.value ? next.high : open.high;
    open.last = next.last;
  } else {
    slices.push({ ...next });
  }
  return slices;
}

const widen = (slices: Slice[], ms: number) =>
  slices.reduce<Slice[]>((wider, slice) => append(wider, slice, ms), []);

/** Each slice's extremes, and its ends where a line starts or stops there. */
const pointsOf = (slices: Slice[]) =>
  slices.flatMap(({ first, low, high, last }, index) => {
    const starts = slices[index - 1]?.last.leg !== first.leg;
    const stops = slices[index + 1]?.first.leg !== last.leg;
    const kept = new Set([starts ? first : low, low, high, stops ? last : low]);
    return [...kept].sort((a, b) => a.sample.t - b.sample.t);
  });

/** Keeps at most `limit` points of a value over time, its peaks among them. */
export function thinByTime(limit: number): Thinner<number> {
  let sliceMs = SECOND;
  let slices: Slice[] = [];
  return {
    add(point) {
      const slice = { first: point, low: point, high: point, last: point };
      append(slices, slice, sliceMs);
      while (slices.length > limit) {
        sliceMs *= 2;
        slices = widen(slices, sliceMs);
      }
    },
    points() {
      let points = pointsOf(slices);
      for (let ms = 2 * sliceMs; points.length > limit; ms += sliceMs) {
        points = pointsOf(widen(slices, ms));
      }
      return points;
    },
  };
}

/** Keeps at most `limit` positions, evenly along the way, and both ends. */
export function thinByDistance(limit: number): Thinner<Position> {
  let spacingM = 5;
  let kept: Kept<Position>[] = [];
  let latest: Kept<Position> | undefined;

  function offer(point: Kept<Position>) {
    const before = kept[kept.length - 1];
    if (!before || metresBetween(before.value, point.value) >= spacingM) {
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
    points: () => (!latest || kept.includes(latest) ? kept : [...kept, latest]),
  };
}
