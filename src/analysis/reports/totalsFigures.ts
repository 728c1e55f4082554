import type { TFunction } from 'i18next';
import type { Hue } from '../../theme';
import type { IconName } from '../../types/icon';
import type { RecordingKind } from '../../types/recording';
import type { Format, Measure } from '../../utils/format';
import { isKnown, round } from '../../utils/numbers';
import type { Quantity } from '../../utils/units';
import { calendarDay } from '../../utils/zone';
import { CHARGE_TO_MAX_SOC, hasRecordings, type Totals } from './totals';
import type { TotalsReport } from './totalsReport';

interface Metric {
  quantity: Quantity | 'count' | 'duration';
  icon: IconName;
  hue: Hue;
}

/** Each key is a field of `Totals` and a key of `reports.metrics`. */
export const METRICS = {
  distanceKm: { quantity: 'distance', icon: 'road', hue: 'sky' },
  whPerKm: { quantity: 'consumption', icon: 'leaf', hue: 'green' },
  energyUsedKwh: { quantity: 'energy', icon: 'bolt', hue: 'orange' },
  energyRegenKwh: { quantity: 'energy', icon: 'arrows-rotate', hue: 'green' },
  driveCount: { quantity: 'count', icon: 'route', hue: 'sky' },
  drivingS: { quantity: 'duration', icon: 'clock', hue: 'purple' },
  energyAddedKwh: { quantity: 'energy', icon: 'bolt', hue: 'green' },
  chargingS: { quantity: 'duration', icon: 'clock', hue: 'purple' },
  chargeCount: { quantity: 'count', icon: 'plug', hue: 'yellow' },
  chargeToMaxCount: { quantity: 'count', icon: 'battery-full', hue: 'red' },
} as const satisfies Partial<Record<keyof Totals, Metric>>;

export type MetricKey = keyof typeof METRICS;

export const METRIC_KEYS: Record<RecordingKind, MetricKey[]> = {
  drive: [
    'distanceKm',
    'whPerKm',
    'energyUsedKwh',
    'energyRegenKwh',
    'driveCount',
    'drivingS',
  ],
  charge: ['energyAddedKwh', 'chargingS', 'chargeCount', 'chargeToMaxCount'],
};

const SECONDS_PER_HOUR = 3600;

/** From this value upwards a total is shown without decimals. */
const LARGE_TOTAL = 100;

/** A smaller difference between distance and covered distance is not reported. */
const MIN_UNCOVERED_KM = 1;

export function formatMetric(
  t: TFunction,
  format: Format,
  key: MetricKey,
  totals: Totals,
): Measure {
  const { quantity } = METRICS[key];
  const value = totals[key];
  if (!isKnown(value)) {
    const hasNoDistance = key === 'whPerKm' && isKnown(totals.energyUsedKwh);
    return {
      value: t(hasNoDistance ? 'detail.noConsumption' : 'common.notAvailable'),
    };
  }
  if (quantity === 'count') {
    return { value: format.number(value) };
  }
  if (quantity === 'duration') {
    const hours = value / SECONDS_PER_HOUR;
    return {
      value: format.number(hours, hours < LARGE_TOTAL ? 1 : 0),
      unit: t('reports.hours'),
    };
  }
  const hasDecimal =
    quantity !== 'consumption' && format.convert(quantity, value) < LARGE_TOTAL;
  return format.measure(quantity, value, hasDecimal ? 1 : 0);
}

/** Such as "+12 % vs May". Undefined if the baseline gives no comparison. */
export function formatChange(
  t: TFunction,
  format: Format,
  key: MetricKey,
  { period, totals, baseline }: TotalsReport,
): string | undefined {
  const current = totals[key];
  const previous = baseline.totals[key];
  const isCount = METRICS[key].quantity === 'count';
  if (
    !hasRecordings(baseline.totals) ||
    !isKnown(current) ||
    !isKnown(previous) ||
    (previous === 0 && !isCount)
  ) {
    return undefined;
  }
  const change = isCount
    ? current - previous
    : round((current / previous - 1) * 100);
  const magnitude = isCount
    ? format.number(Math.abs(change))
    : format.text('percent', Math.abs(change));
  const previousPeriod = calendarDay(baseline.from).format(
    t(`reports.change.periodFormats.${period.unit}`),
  );
  if (change === 0) {
    return t('reports.change.none', { previousPeriod });
  }
  return t(change > 0 ? 'reports.change.increase' : 'reports.change.decrease', {
    magnitude,
    previousPeriod,
  });
}

/** The tiles of one kind of recording, for the screen and the PDF. */
export const buildTotalsFigures = (
  t: TFunction,
  format: Format,
  kind: RecordingKind,
  report: TotalsReport,
) =>
  METRIC_KEYS[kind].map(key => ({
    label: t(`reports.metrics.${key}`),
    measure: formatMetric(t, format, key, report.totals),
    note: formatChange(t, format, key, report),
    icon: METRICS[key].icon,
    hue: METRICS[key].hue,
  }));

function describeDriving(t: TFunction, format: Format, totals: Totals) {
  const sentences: string[] = [t('reports.method.drive')];
  const uncoveredKm = (totals.distanceKm ?? 0) - totals.coveredKm;
  if (uncoveredKm >= MIN_UNCOVERED_KM) {
    const distance = format.text('distance', uncoveredKm, 0);
    sentences.push(t('reports.method.uncovered', { distance }));
  }
  if (totals.isEnergyApproximate) {
    sentences.push(t('reports.method.approximate'));
  }
  return sentences.join(' ');
}

function describeCharging(t: TFunction, totals: Totals) {
  const definition = t('reports.method.charge', { level: CHARGE_TO_MAX_SOC });
  return totals.isAddedEstimated
    ? `${definition} ${t('reports.method.estimated')}`
    : definition;
}

/** Explains how the totals of one kind of recording were computed. */
export const describeTotals = (
  t: TFunction,
  format: Format,
  kind: RecordingKind,
  totals: Totals,
): string =>
  kind === 'drive'
    ? describeDriving(t, format, totals)
    : describeCharging(t, totals);

/** Describes the days that the changes are computed against. */
export function describeBaseline(
  t: TFunction,
  format: Format,
  { baseline }: TotalsReport,
): string {
  const [from, to] = [baseline.from, baseline.to].map(format.day);
  const days = from === to ? from : t('reports.period.range', { from, to });
  if (!hasRecordings(baseline.totals)) {
    return t('reports.baseline.empty', { days });
  }
  return t(`reports.baseline.${baseline.isPartial ? 'partial' : 'complete'}`, {
    days,
  });
}
