import { DAY, HOUR, MINUTE, SECOND } from '../../utils/clock';
import type { Format } from '../../utils/format';
import { round } from '../../utils/numbers';
import { digitsOf, unitOf, type Quantity } from '../../utils/units';
import { offsetAt } from '../../utils/zone';

export interface Tick {
  at: number;
  label: string;
}

export interface Scale {
  min: number;
  max: number;
  ticks: Tick[];
}

/** Its values are in the owner's units, or are times. */
export interface Axis {
  unit?: string;
  /** A scale that holds these values, in at most about `steps` steps. */
  scale(values: number[], steps: number): Scale;
  /** One value, with its unit. */
  text(value: number): string;
}

/** The least of 1, 2 or 5 times a power of ten that is at least `rough`. */
export function roundStep(rough: number): number {
  const power = 10 ** Math.floor(Math.log10(rough));
  return power * ([1, 2, 5].find(factor => factor * power >= rough) ?? 10);
}

function multiples(step: number, min: number, max: number): number[] {
  const first = Math.ceil(round(min / step, 9));
  const length = Math.floor(round(max / step, 9)) - first + 1;
  return Array.from({ length }, (_, n) => round((first + n) * step, 6));
}

interface NumberOptions {
  unit?: string;
  digits?: number;
  /** Values that the scale holds whatever the data is, such as 0. */
  includes?: number[];
}

/** Begins and ends on a round number. */
export function numberAxis(
  format: Format,
  { unit, digits = 0, includes = [] }: NumberOptions = {},
): Axis {
  const finest = 10 ** -digits;
  return {
    unit,
    text: value => `${format.number(value, digits)} ${unit ?? ''}`.trim(),
    scale(values, steps) {
      const low = Math.min(...values, ...includes);
      const high = Math.max(...values, ...includes, low + finest);
      const step = roundStep(Math.max((high - low) / steps, finest));
      const decimals = Math.max(0, -Math.floor(Math.log10(step)));
      const min = Math.floor(round(low / step, 9)) * step;
      const max = Math.ceil(round(high / step, 9)) * step;
      const ticks = multiples(step, min, max).map(at => ({
        at,
        label: format.number(at, decimals),
      }));
      return { min, max, ticks };
    },
  };
}

export const quantityAxis = (
  format: Format,
  quantity: Quantity,
  options?: NumberOptions,
): Axis =>
  numberAxis(format, {
    unit: format.unit(quantity),
    digits: digitsOf(unitOf(quantity, format.units)),
    ...options,
  });

const CLOCK_STEPS = [
  ...[1, 2, 5, 10, 15, 30].map(count => count * SECOND),
  ...[1, 2, 5, 10, 15, 20, 30].map(count => count * MINUTE),
  ...[1, 2, 3, 4, 6, 12].map(count => count * HOUR),
];

/** Real time, ticked at round clock times in that zone, or at dates over days. */
export function timeAxis(
  format: Format,
  zone: string,
  includes: number[] = [],
): Axis {
  const labelOf = (at: number, step: number) => {
    if (step >= DAY) {
      return format.date(at, zone);
    }
    return (step < MINUTE ? format.timeWithSeconds : format.time)(at, zone);
  };
  return {
    text: at => format.timeWithSeconds(at, zone),
    scale(values, steps) {
      const min = Math.min(...values, ...includes);
      const max = Math.max(...values, ...includes, min + SECOND);
      const rough = (max - min) / steps;
      const step =
        CLOCK_STEPS.find(ms => ms >= rough) ?? Math.ceil(rough / DAY) * DAY;
      const offset = offsetAt(min, zone);
      const ticks = multiples(step, min + offset, max + offset).map(wall => ({
        at: wall - offset,
        label: labelOf(wall - offset, step),
      }));
      return { min, max, ticks };
    },
  };
}
