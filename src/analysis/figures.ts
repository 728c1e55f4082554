import type { TFunction } from 'i18next';
import type { Maybe } from '../types/common';
import type { RecordingKind } from '../types/recording';
import type { RecordingStats } from '../types/summary';
import type { Format, Measure } from '../utils/format';
import { isKnown } from '../utils/numbers';
import type { Quantity } from '../utils/units';
import { LEAST_KM } from './summary/stats';

/** A key of `detail.notes`, and the flag that enables it. */
type Note = [
  key: 'approximate' | 'fromRange' | 'estimate',
  flag: 'energyApproximate' | 'netFromRange' | 'addedEstimated',
];

interface Definition {
  quantity: Quantity | 'duration';
  /** Metric, or in seconds. */
  value(stats: RecordingStats): Maybe<number>;
  /** The first one whose flag is set is shown. */
  notes: Note[];
}

const define = (
  quantity: Definition['quantity'],
  value: Definition['value'],
  ...notes: Note[]
): Definition => ({ quantity, value, notes });

const APPROXIMATE: Note = ['approximate', 'energyApproximate'];

const FIGURES = {
  distance: define('distance', s => s.distanceKm),
  duration: define('duration', s => s.durationS),
  consumption: define('consumption', s => s.whPerKm, APPROXIMATE),
  energyUsed: define('energy', s => s.energyUsedKwh, APPROXIMATE),
  energyRegen: define('energy', s => s.energyRegenKwh, APPROXIMATE),
  energyNet: define(
    'energy',
    s => s.energyNetKwh,
    ['fromRange', 'netFromRange'],
    APPROXIMATE,
  ),
  energyAdded: define('energy', s => s.energyAddedKwh, [
    'estimate',
    'addedEstimated',
  ]),
  rangeAdded: define(
    'distance',
    s => (s.rangeEndKm ?? NaN) - (s.rangeStartKm ?? NaN),
  ),
  socStart: define('percent', s => s.socStart),
  socEnd: define('percent', s => s.socEnd),
  avgSpeed: define('speed', s => s.avgSpeed),
  maxSpeed: define('speed', s => s.maxSpeed),
  avgPower: define('power', s => s.avgPowerKw),
  peakPower: define('power', s => s.peakPowerKw),
  climb: define('length', s => s.climbM),
  descent: define('length', s => s.descentM),
  outsideTemp: define('temperature', s => s.outsideTempC),
  odometer: define('distance', s => s.odometerEndKm),
  gap: define('duration', s => s.gapS),
};

export type FigureKey = keyof typeof FIGURES;

/** Every figure of each kind of recording, in the order that a file lists them. */
export const FIGURE_KEYS: Record<RecordingKind, FigureKey[]> = {
  drive: [
    'distance',
    'duration',
    'avgSpeed',
    'maxSpeed',
    'consumption',
    'energyUsed',
    'energyRegen',
    'energyNet',
    'socStart',
    'socEnd',
    'peakPower',
    'climb',
    'descent',
    'outsideTemp',
    'odometer',
    'gap',
  ],
  charge: [
    'energyAdded',
    'duration',
    'rangeAdded',
    'socStart',
    'socEnd',
    'avgPower',
    'peakPower',
    'outsideTemp',
    'odometer',
    'gap',
  ],
};

/** One figure: its bare metric value for files, and its words for screens. */
export function figureOf(
  key: FigureKey,
  stats: RecordingStats,
  format: Format,
  t: TFunction,
) {
  const { quantity, notes, value: read } = FIGURES[key];
  const note = notes.find(([, flag]) => stats[flag]);
  const found = read(stats);
  const value = isKnown(found) ? found : null;
  const tooShort = (stats.coveredKm ?? stats.distanceKm ?? NaN) < LEAST_KM;

  let measure: Measure;
  if (quantity === 'duration') {
    measure = { value: format.duration(value) };
  } else if (quantity === 'consumption' && tooShort) {
    measure = { value: t('detail.noConsumption') };
  } else {
    measure = format.measure(quantity, value);
  }
  return {
    label: t(`detail.figures.${key}`),
    quantity,
    value,
    measure,
    note: value !== null && note ? t(`detail.notes.${note[0]}`) : undefined,
  };
}
