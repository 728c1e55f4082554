import type { Dayjs } from 'dayjs';
import type { TFunction } from 'i18next';
import { calendarDay, DAY_FORMAT } from '../../utils/zone';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** An inclusive range of `YYYY-MM-DD` days. It has no time zone. */
export interface DayRange {
  from: string;
  to: string;
}

/** A calendar week (Monday to Sunday), month or year. */
export interface Period extends DayRange {
  unit: PeriodUnit;
}

export const containsDay = ({ from, to }: DayRange, day: string): boolean =>
  day >= from && day <= to;

function getFirstDay(unit: PeriodUnit, day: Dayjs): Dayjs {
  const daysSinceMonday = (day.day() + 6) % 7;
  return unit === 'week'
    ? day.subtract(daysSinceMonday, 'day')
    : day.startOf(unit);
}

/** Returns the period of `unit` that contains `day`. */
export function getPeriod(unit: PeriodUnit, day: string): Period {
  const firstDay = getFirstDay(unit, calendarDay(day));
  return {
    unit,
    from: firstDay.format(DAY_FORMAT),
    to: firstDay.add(1, unit).subtract(1, 'day').format(DAY_FORMAT),
  };
}

/** Returns the period `offset` periods later; a negative `offset` is earlier. */
export const shiftPeriod = ({ unit, from }: Period, offset: number): Period =>
  getPeriod(unit, calendarDay(from).add(offset, unit).format(DAY_FORMAT));

/** Returns the period of `unit` that contains the last day of `period` up to `today`. */
export const changePeriodUnit = (
  period: Period,
  unit: PeriodUnit,
  today: string,
): Period => getPeriod(unit, period.to < today ? period.to : today);

export const BUCKET_UNITS = {
  week: 'day',
  month: 'day',
  year: 'month',
} as const;

/** Splits a week or a month into days, and a year into months. */
export function splitPeriod({ unit, from, to }: Period): DayRange[] {
  const bucketUnit = BUCKET_UNITS[unit];
  const length = calendarDay(to).diff(calendarDay(from), bucketUnit) + 1;
  return Array.from({ length }, (_, index) => {
    const firstDay = calendarDay(from).add(index, bucketUnit);
    return {
      from: firstDay.format(DAY_FORMAT),
      to: firstDay.endOf(bucketUnit).format(DAY_FORMAT),
    };
  });
}

/** Such as "19 Oct – 25 Oct 2026", "October 2026" or "2026". */
export function formatPeriod(t: TFunction, { unit, from, to }: Period): string {
  if (unit === 'week') {
    return t('reports.period.range', {
      from: calendarDay(from).format(t('reports.dateFormats.dayOfYear')),
      to: calendarDay(to).format(t('units.day')),
    });
  }
  return calendarDay(from).format(t(`reports.dateFormats.${unit}`));
}

/** The label of a bucket of `splitPeriod`, such as "Mon 19 Oct" or "October". */
export const formatBucketLabel = (
  t: TFunction,
  { unit }: Period,
  bucket: DayRange,
): string =>
  calendarDay(bucket.from).format(
    t(`reports.buckets.labelFormats.${BUCKET_UNITS[unit]}`),
  );

/** The abbreviated label under a bucket's bar. */
export const formatBucketTick = (
  t: TFunction,
  { unit }: Period,
  bucket: DayRange,
): string =>
  calendarDay(bucket.from).format(t(`reports.buckets.tickFormats.${unit}`));
