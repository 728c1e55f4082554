import type { Dayjs } from 'dayjs';
import type { RecordingStatsRow } from '../../types/recording';
import { DAY_FORMAT, wallClock } from '../../utils/zone';
import {
  containsDay,
  shiftPeriod,
  splitPeriod,
  type DayRange,
  type Period,
  type PeriodUnit,
} from './period';
import {
  computeTotals,
  hasActivity,
  hasRecordings,
  selectStats,
  type Totals,
} from './totals';

/** One day of a week or month, or one month of a year. */
export interface Bucket extends DayRange {
  totals: Totals;
  isFuture: boolean;
}

/** The part of the previous period that the changes are computed against. */
interface Baseline extends DayRange {
  totals: Totals;
  /** True if it was truncated because the reported period is still running. */
  isPartial: boolean;
}

const filterByDays = (rows: RecordingStatsRow[], days: DayRange) =>
  rows.filter(({ day }) => containsDay(days, day));

/** Returns the wall-clock time one `unit` before `localNow`. */
function getBaselineEnd(unit: PeriodUnit, localNow: Dayjs): Dayjs {
  const end = localNow.subtract(1, unit);
  // Day.js clamps 31 March to 28 February, all of which is then comparable.
  const isClamped = unit !== 'week' && end.date() !== localNow.date();
  return isClamped ? end.endOf('day') : end;
}

function computeBaseline(
  recordings: RecordingStatsRow[],
  period: Period,
  localNow: Dayjs,
): Baseline {
  const { from, to } = shiftPeriod(period, -1);
  if (period.to < localNow.format(DAY_FORMAT)) {
    const totals = computeTotals(filterByDays(recordings, { from, to }));
    return { from, to, totals, isPartial: false };
  }
  const end = getBaselineEnd(period.unit, localNow);
  const days = { from, to: end.format(DAY_FORMAT) };
  const comparable = filterByDays(recordings, days).filter(
    ({ day, startedAt, zone }) =>
      day < days.to || !wallClock(startedAt, zone).isAfter(end),
  );
  return { ...days, totals: computeTotals(comparable), isPartial: true };
}

/**
 * `recordings` must cover `period` and the period before it. `localNow` is the
 * phone's wall-clock time. A recording belongs to the day on which it started.
 */
export function buildTotalsReport(
  recordings: RecordingStatsRow[],
  period: Period,
  localNow: Dayjs,
) {
  const today = localNow.format(DAY_FORMAT);
  const activeRecordings = recordings.filter(hasActivity);
  const periodRecordings = filterByDays(activeRecordings, period);
  return {
    period,
    totals: computeTotals(periodRecordings),
    baseline: computeBaseline(activeRecordings, period, localNow),
    drives: selectStats(periodRecordings, 'drive'),
    buckets: splitPeriod(period).map((days): Bucket => {
      const totals = computeTotals(filterByDays(periodRecordings, days));
      // A recording from a time zone further east can be dated after `today`.
      const isFuture = days.from > today && !hasRecordings(totals);
      return { ...days, totals, isFuture };
    }),
  };
}

export type TotalsReport = ReturnType<typeof buildTotalsReport>;
