import type { TFunction } from 'i18next';
import type { Format } from '../../utils/format';
import { isKnown, median, sum } from '../../utils/numbers';
import { quantityAxis } from '../geometry/axes';
import type { Chart, ChartPoint } from '../geometry/chart';
import { ESTIMATES } from './batteryFigures';
import type { BatteryReport } from './batteryReport';
import { createCalendarAxis } from './calendarAxis';
import type { TrendPoint } from './estimates';

const TREND_KEYS = ['capacity', 'fullRange'] as const;
export const TREND_AXES = ['odometer', 'date'] as const;

export type TrendKey = (typeof TREND_KEYS)[number];
export type TrendAxis = (typeof TREND_AXES)[number];

/** The y axis extends at least this fraction from the median, so that noise does not look like wear. */
const MIN_Y_MARGIN = 0.015;

/** The trends that have enough readings for a chart. */
export const listTrendKeys = (report: BatteryReport): TrendKey[] =>
  TREND_KEYS.filter(key => report[key].trend.length > 0);

/** The medians of one trend, with their interquartile range as a band. */
export function buildTrendChart(
  t: TFunction,
  format: Format,
  report: BatteryReport,
  trendKey: TrendKey,
  axis: TrendAxis,
): Chart {
  const { quantity, digits, hue } = ESTIMATES[trendKey];
  const label = t(`battery.estimates.${trendKey}.label`);
  const convertValue = (value: number) => format.convert(quantity, value);
  const getX = (point: TrendPoint) =>
    axis === 'date'
      ? point.t
      : format.convert('distance', point.odometerKm ?? NaN);
  const points = report[trendKey].trend
    .map((point): ChartPoint => ({
      x: getX(point),
      y: convertValue(point.value),
      band: [convertValue(point.band[0]), convertValue(point.band[1])],
    }))
    .filter(point => isKnown(point.x));
  const centerY = median(points.map(point => point.y));

  return {
    title: t(`battery.trend.titles.${axis}`, { label }),
    x:
      axis === 'date'
        ? createCalendarAxis(t, format)
        : quantityAxis(format, 'distance', { digits: 0 }),
    xTitle: t(`battery.trend.axes.${axis}`),
    y: quantityAxis(format, quantity, {
      digits,
      includes: [centerY * (1 - MIN_Y_MARGIN), centerY * (1 + MIN_Y_MARGIN)],
    }),
    series: [{ label, hue, points }],
  };
}

export function describeTrend(
  t: TFunction,
  format: Format,
  trend: TrendPoint[],
): string {
  const readingCount = sum(trend.map(point => point.valueCount));
  return t('battery.trend.method', {
    readingCount: format.number(readingCount),
    groupSize: format.number(readingCount / trend.length),
  });
}
