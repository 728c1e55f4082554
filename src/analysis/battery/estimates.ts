import { DAY } from '../../utils/clock';
import { isKnown, median, quantile } from '../../utils/numbers';

/** An estimate uses at most this many values, all within `WINDOW_DAYS` of each other. */
const MAX_VALUE_COUNT = 30;
export const WINDOW_DAYS = 120;

const MIN_VALUES_PER_POINT = 5;
const MAX_POINT_COUNT = 24;

export interface TimedValue {
  t: number;
  value: number;
  odometerKm?: number | null;
}

interface Estimate {
  /** The median. */
  value: number;
  /** The interquartile range. */
  band: [low: number, high: number];
  valueCount: number;
  fromT: number;
  toT: number;
}

export interface TrendPoint extends Estimate {
  /** The medians of the values' times and odometer readings. */
  t: number;
  odometerKm: number | null;
}

function computeEstimate(timedValues: TimedValue[]): Estimate {
  const values = timedValues.map(({ value }) => value);
  const times = timedValues.map(({ t }) => t);
  return {
    value: median(values),
    band: [quantile(values, 0.25), quantile(values, 0.75)],
    valueCount: values.length,
    fromT: Math.min(...times),
    toT: Math.max(...times),
  };
}

/**
 * Estimates from the newest of `values`, which are ordered oldest first.
 * `estimate` is null while `availableCount` is below `requiredCount`.
 */
export function estimateLatest(values: TimedValue[], requiredCount: number) {
  const latestT = values[values.length - 1]?.t ?? 0;
  const recentValues = values
    .slice(-MAX_VALUE_COUNT)
    .filter(({ t }) => latestT - t <= WINDOW_DAYS * DAY);
  const availableCount = recentValues.length;
  return {
    estimate:
      availableCount >= requiredCount ? computeEstimate(recentValues) : null,
    availableCount,
    requiredCount,
  };
}

/** Splits `values` into consecutive groups of equal size. Empty if they fill fewer than two. */
export function computeTrend(values: TimedValue[]): TrendPoint[] {
  const pointCount = Math.min(
    Math.floor(values.length / MIN_VALUES_PER_POINT),
    MAX_POINT_COUNT,
  );
  if (pointCount < 2) {
    return [];
  }
  const getStartIndex = (pointIndex: number) =>
    Math.round((pointIndex * values.length) / pointCount);
  return Array.from({ length: pointCount }, (_, index) => {
    const group = values.slice(getStartIndex(index), getStartIndex(index + 1));
    const odometers = group.map(({ odometerKm }) => odometerKm).filter(isKnown);
    return {
      ...computeEstimate(group),
      t: median(group.map(({ t }) => t)),
      odometerKm: odometers.length > 0 ? median(odometers) : null,
    };
  });
}
