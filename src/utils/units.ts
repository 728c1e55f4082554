import type { Units } from '../types/settings';

export const KM_PER_MILE = 1.609344;
export const KMH_PER_METRE_PER_SECOND = 3.6;
const METRES_PER_FOOT = 0.3048;
const PSI_PER_BAR = 14.503773773;

export const METRIC: Units = {
  distanceUnit: 'km',
  tempUnit: 'C',
  pressureUnit: 'bar',
};

/** A value in the unit is the metric one times `factor`, plus `offset`. */
const scale = (digits: number, factor = 1, offset = 0) => ({
  digits,
  factor,
  offset,
});

const SCALES = {
  km: scale(1),
  mi: scale(1, 1 / KM_PER_MILE),
  kmh: scale(0),
  mph: scale(0, 1 / KM_PER_MILE),
  m: scale(0),
  ft: scale(0, 1 / METRES_PER_FOOT),
  whPerKm: scale(0),
  whPerMi: scale(0, KM_PER_MILE),
  C: scale(1),
  F: scale(0, 9 / 5, 32),
  bar: scale(2),
  psi: scale(0, PSI_PER_BAR),
  kwh: scale(2),
  kw: scale(0),
  percent: scale(0),
  volt: scale(0),
  amp: scale(0),
};

export type Unit = keyof typeof SCALES;

const byDistance = (km: Unit, mi: Unit) => (units: Units) =>
  ({ km, mi })[units.distanceUnit];

const UNIT_OF = {
  distance: byDistance('km', 'mi'),
  speed: byDistance('kmh', 'mph'),
  /** Heights and short distances, stored in metres. */
  length: byDistance('m', 'ft'),
  consumption: byDistance('whPerKm', 'whPerMi'),
  temperature: units => units.tempUnit,
  pressure: units => units.pressureUnit,
  energy: () => 'kwh',
  power: () => 'kw',
  percent: () => 'percent',
  voltage: () => 'volt',
  current: () => 'amp',
} satisfies Record<string, (units: Units) => Unit>;

export type Quantity = keyof typeof UNIT_OF;

export const unitOf = (quantity: Quantity, units: Units): Unit =>
  UNIT_OF[quantity](units);

/** How many decimals are worth showing. */
export const digitsOf = (unit: Unit): number => SCALES[unit].digits;

export const fromMetric = (value: number, unit: Unit): number =>
  value * SCALES[unit].factor + SCALES[unit].offset;

export const toMetric = (value: number, unit: Unit): number =>
  (value - SCALES[unit].offset) / SCALES[unit].factor;
