import type { Maybe } from '../../types/common';
import { clamp } from '../../utils/numbers';

/** The props of every control that picks a number. */
export interface RangeProps {
  label: string;
  value: Maybe<number>;
  min: number;
  max: number;
  step?: number;
  format(value: number): string;
  onChange(value: number): unknown;
  disabled?: boolean;
}

/** The nearest allowed value, free of the noise that steps like 0.1 pick up. */
export function snap(
  value: number,
  min: number,
  max: number,
  step: number,
): number {
  'worklet';
  const stepped = min + Math.round((value - min) / step) * step;
  return clamp(Number(stepped.toFixed(6)), min, max);
}
