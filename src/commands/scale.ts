import type { Reading } from '../types/reading';
import type { Units } from '../types/settings';
import { round } from '../utils/numbers';
import { fromMetric, toMetric, unitOf } from '../utils/units';
import type { RangeParam } from './params';

/** A range in the owner's unit, so that a slider stops on whole °F or mph. */
export function scaleOf(
  { quantity, limits, trackFrom }: RangeParam,
  reading: Reading | undefined,
  units: Units,
) {
  const unit = quantity && unitOf(quantity, units);
  const shown = (value: number) =>
    round(unit ? fromMetric(value, unit) : value, 3);
  const { min, max } = limits(reading);
  return {
    shown,
    metric: (value: number) => (unit ? toMetric(value, unit) : value),
    min: Math.ceil(shown(min)),
    max: Math.floor(shown(max)),
    step: unit === 'C' ? 0.5 : 1,
    trackMin: trackFrom,
  };
}
