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

export const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** By key, and by screen reader action. */
export const DIRECTIONS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  increment: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  decrement: -1,
};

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
