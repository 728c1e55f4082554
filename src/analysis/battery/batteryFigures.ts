import type { TFunction } from 'i18next';
import type { Maybe } from '../../types/common';
import type { ChargeCurrent } from '../../types/sample';
import type { Format } from '../../utils/format';
import { CHARGE_TO_MAX_SOC } from '../reports/totals';
import {
  computeCurrentShare,
  computeHealth,
  type BatteryReport,
} from './batteryReport';
import { WINDOW_DAYS } from './estimates';
import { MIN_SOC_GAIN, MIN_USABLE_SOC } from './observations';
import { MIN_CHARGE_COUNT, MIN_CHARGE_KWH } from './ratedConsumption';

/** Each key is a field of `BatteryReport` and a key of `battery.estimates`. */
export const ESTIMATES = {
  capacity: { quantity: 'energy', digits: 1, hue: 'green', icon: 'bolt' },
  fullRange: { quantity: 'distance', digits: 0, hue: 'sky', icon: 'road' },
  chargeCapacity: {
    quantity: 'energy',
    digits: 1,
    hue: 'purple',
    icon: 'plug',
  },
} as const;

const ESTIMATE_KEYS = Object.keys(ESTIMATES) as (keyof typeof ESTIMATES)[];

const CURRENT_HUES = { AC: 'green', DC: 'orange' } as const;

/** The estimates that have enough data, each with its band and its method. */
export const buildEstimateFigures = (
  t: TFunction,
  format: Format,
  report: BatteryReport,
) =>
  ESTIMATE_KEYS.flatMap(key => {
    const { quantity, digits, hue, icon } = ESTIMATES[key];
    const { estimate } = report[key];
    if (!estimate) {
      return [];
    }
    const [low, high] = estimate.band;
    const band = {
      low: format.measure(quantity, low, digits).value,
      high: format.text(quantity, high, digits),
    };
    const whPerRatedKm = (report.kwhPerRatedKm ?? NaN) * 1000;
    return {
      label: t(`battery.estimates.${key}.label`),
      measure: format.measure(quantity, estimate.value, digits),
      hue,
      icon,
      note: t('battery.band', band),
      summary: t(`battery.estimates.${key}.summary`, {
        ...band,
        valueCount: estimate.valueCount,
      }),
      method: t(`battery.estimates.${key}.method`, {
        valueCount: estimate.valueCount,
        from: format.date(estimate.fromT),
        to: format.date(estimate.toT),
        consumption: format.text('consumption', whPerRatedKm, 1),
      }),
    };
  });

export type EstimateFigure = ReturnType<typeof buildEstimateFigures>[number];

/** The data that is still missing for an estimate. Empty if nothing is missing. */
export function listRequirements(t: TFunction, report: BatteryReport) {
  const limits = {
    level: MIN_USABLE_SOC,
    days: WINDOW_DAYS,
    energy: MIN_CHARGE_KWH,
    gain: MIN_SOC_GAIN,
  };
  const requirements = [
    { key: 'readings', ...report.fullRange },
    {
      key: 'charges',
      availableCount: report.consumptionSampleCount,
      requiredCount: MIN_CHARGE_COUNT,
    },
    { key: 'recordedCharges', ...report.chargeCapacity },
  ] as const;
  return requirements
    .filter(
      ({ availableCount, requiredCount }) => availableCount < requiredCount,
    )
    .map(({ key, availableCount, requiredCount }) => ({
      label: t(`battery.requirements.${key}.label`),
      hint: t(`battery.requirements.${key}.hint`, limits),
      progress: availableCount / requiredCount,
      progressText: t('battery.requirements.progress', {
        availableCount,
        requiredCount,
      }),
    }));
}

export type Requirement = ReturnType<typeof listRequirements>[number];

/** Null without a capacity estimate or an as-new value. */
export function buildHealthFigure(
  t: TFunction,
  format: Format,
  report: BatteryReport,
  asNewKwh: Maybe<number>,
) {
  const percent = computeHealth(report, asNewKwh);
  if (percent === null) {
    return null;
  }
  return {
    label: t('battery.health.title'),
    percent,
    measure: format.measure('percent', percent, 1),
    note: t('battery.health.ratio', {
      capacity: format.text('energy', report.capacity.estimate?.value, 1),
      asNew: format.text('energy', asNewKwh, 1),
    }),
  };
}

function buildCurrentFigure(
  t: TFunction,
  format: Format,
  report: BatteryReport,
  current: ChargeCurrent,
) {
  const { chargeCount, energyAddedKwh } = report.chargeTotals[current];
  return {
    label: t(`battery.charging.${current}`),
    measure: format.measure('percent', computeCurrentShare(report, current)),
    note: t('battery.charging.amount', {
      energy: format.text('energy', energyAddedKwh, 0),
      count: chargeCount,
    }),
    hue: CURRENT_HUES[current],
  };
}

/** AC and DC shares, then the recorded charges to max beside `carCounter`. */
export const buildChargingFigures = (
  t: TFunction,
  format: Format,
  report: BatteryReport,
  carCounter: Maybe<number>,
) => [
  buildCurrentFigure(t, format, report, 'AC'),
  buildCurrentFigure(t, format, report, 'DC'),
  {
    label: t('reports.metrics.chargeToMaxCount'),
    measure: { value: format.number(report.chargeTotals.all.chargeToMaxCount) },
    note: t('battery.charging.ofRecorded', {
      chargeCount: format.number(report.chargeTotals.all.chargeCount),
    }),
    hue: 'red' as const,
  },
  {
    label: t('battery.charging.carCounter'),
    measure: { value: format.number(carCounter) },
    note: t('battery.charging.reportedByCar'),
    hue: 'grey' as const,
  },
];

export function describeCharging(t: TFunction, report: BatteryReport): string {
  const { all, AC, DC } = report.chargeTotals;
  const count = all.chargeCount - AC.chargeCount - DC.chargeCount;
  const method = t('battery.charging.method', { level: CHARGE_TO_MAX_SOC });
  return count > 0
    ? `${method} ${t('battery.charging.unknownCurrent', { count })}`
    : method;
}
