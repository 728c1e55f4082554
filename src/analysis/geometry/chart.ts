import type { Hue } from '../../theme';
import { clamp, isKnown } from '../../utils/numbers';
import { MOST_CHART_POINTS, thinPeaks } from '../thinning';
import type { Axis, Tick } from './axes';
import { pathThrough, type Point, type Size } from './plane';

export interface ChartPoint extends Point {
  /** No line joins this point to the one before. */
  afterGap?: boolean;
  /** How far the value may be off. */
  band?: [low: number, high: number];
}

export interface Legend {
  label: string;
  hue: Hue;
}

export interface Series extends Legend {
  /** In the axes' units, by rising x. */
  points: ChartPoint[];
  /** A plain line unless set. */
  look?: 'area';
  /** Gives the area below zero a name and a colour of its own. */
  belowZero?: Legend;
}

/** A line chart as data, for the screen and the PDF alike. */
export interface Chart {
  title: string;
  x: Axis;
  /** What x stands for, where it is not time. */
  xTitle?: string;
  y: Axis;
  series: Series[];
}

/** The room that a label needs. */
const X_TICK_ROOM = 64;
const Y_TICK_ROOM = 30;

/** Lays an axis over the pixels from `start` to `end`. */
function ruler(axis: Axis, values: number[], start: number, end: number) {
  const room = end > start ? X_TICK_ROOM : Y_TICK_ROOM;
  const steps = Math.max(Math.abs(end - start) / room, 1);
  const { min, max, ticks } = axis.scale(values, steps);
  const place = (value: number) =>
    start + ((value - min) / (max - min)) * (end - start);
  return {
    place,
    ticks: ticks.map((tick): Tick => ({ ...tick, at: place(tick.at) })),
    /** Where zero lies, or the end nearest to it. */
    zero: place(clamp(0, min, max)),
  };
}

/** Upwards, over a plot of this height. */
export const yRuler = (axis: Axis, values: number[], height: number) =>
  ruler(axis, values, height, 0);

function runsOf<P extends ChartPoint>(points: P[]): P[][] {
  const starts = points.flatMap((point, n) => (!n || point.afterGap ? n : []));
  return starts.map((start, n) => points.slice(start, starts[n + 1]));
}

/** Adds a point wherever the line crosses y = 0, so that it can be split there. */
const insertZeroCrossings = (points: ChartPoint[]): ChartPoint[] =>
  points.flatMap((point, index) => {
    const previous = points[index - 1];
    if (!previous || point.afterGap || previous.y * point.y >= 0) {
      return point;
    }
    const fraction = previous.y / (previous.y - point.y);
    return [{ x: previous.x + (point.x - previous.x) * fraction, y: 0 }, point];
  });

/** The segments at or below y = 0 of a line that has its zero crossings. */
const selectNegativeSegments = (points: ChartPoint[]): ChartPoint[][] =>
  points.flatMap((point, index) => {
    const previous = points[index - 1];
    return previous && !point.afterGap && previous.y + point.y < 0
      ? [[previous, point]]
      : [];
  });

const isFinitePoint = ({ x, y }: Point) => isKnown(x) && isKnown(y);

export const hasPoints = (chart: Chart): boolean =>
  chart.series.some(({ points }) => points.some(isFinitePoint));

/**
 * A chart that `hasPoints`, in pixels from the top left of its plot. Lines,
 * areas and bands are SVG path data.
 */
export function plotChart(chart: Chart, { width, height }: Size) {
  const thinned = chart.series
    .map(series => ({
      ...series,
      points: thinPeaks(series.points.filter(isFinitePoint), MOST_CHART_POINTS),
    }))
    .filter(({ points }) => points.length > 0);
  const all = thinned.flatMap(({ points }) => points);
  const xs = all.map(point => point.x);
  const ys = all.flatMap(point => [point.y, ...(point.band ?? [])]);
  const xScale = ruler(chart.x, xs, 0, width);
  const yScale = yRuler(chart.y, ys, height);

  const toPixels = ({ x, y }: Point): Point => ({
    x: xScale.place(x),
    y: yScale.place(y),
  });

  /** The shape between two values of each point, broken at gaps. */
  const buildAreaPath = (
    points: ChartPoint[],
    getYBounds: (point: ChartPoint) => [number, number],
  ) =>
    runsOf(points)
      .map(run => {
        const buildEdge = (side: 0 | 1) =>
          run.map(point => ({
            x: xScale.place(point.x),
            y: Math.min(yScale.place(getYBounds(point)[side]), height),
          }));
        return `${pathThrough([...buildEdge(1), ...buildEdge(0).reverse()])}Z`;
      })
      .join('');

  const series = thinned.map(({ points, ...rest }) => {
    const { hue, look, belowZero } = rest;
    const pixelPoints = points.map(point => ({
      ...toPixels(point),
      afterGap: point.afterGap,
      hue: point.y < 0 && belowZero ? belowZero.hue : hue,
      source: point,
    }));
    const runs = runsOf(pixelPoints);
    const outline = belowZero ? insertZeroCrossings(points) : points;
    const fills: { hue: Hue; path: string }[] = [];
    if (look === 'area') {
      fills.push({
        hue,
        path: buildAreaPath(outline, p => [0, Math.max(p.y, 0)]),
      });
    }
    if (belowZero) {
      const path = buildAreaPath(outline, p => [Math.min(p.y, 0), 0]);
      fills.push({ hue: belowZero.hue, path });
    }
    if (points.some(point => point.band)) {
      fills.push({
        hue,
        path: buildAreaPath(points, p => p.band ?? [p.y, p.y]),
      });
    }
    return {
      ...rest,
      points: pixelPoints,
      line: runs.map(pathThrough).join(''),
      /** The parts of `line` to draw again in the hue of `belowZero`. */
      belowZeroLine: selectNegativeSegments(outline)
        .map(segment => pathThrough(segment.map(toPixels)))
        .join(''),
      /** Points that no line reaches. */
      dots: runs.filter(run => run.length === 1).flat(),
      fills,
    };
  });

  const firstSeriesPoints = series[0]?.points ?? [];
  const gaps = firstSeriesPoints.flatMap(({ x, source }, n) =>
    source.afterGap ? { from: firstSeriesPoints[n - 1]?.x ?? x, to: x } : [],
  );
  return {
    width,
    height,
    xTicks: xScale.ticks,
    yTicks: yScale.ticks,
    zero: yScale.zero,
    series,
    gaps,
  };
}

export type Plot = ReturnType<typeof plotChart>;

/** Each series' point nearest to this x of the plot. In a gap there are none. */
export function pointsAt({ series, gaps }: Plot, x: number) {
  const reach = 6;
  if (gaps.some(({ from, to }) => x > from + reach && x < to - reach)) {
    return [];
  }
  return series.map(({ points }) =>
    points.reduce((best, point) =>
      Math.abs(point.x - x) < Math.abs(best.x - x) ? point : best,
    ),
  );
}
