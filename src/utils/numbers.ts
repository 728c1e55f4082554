import type { Maybe } from '../types/common';

export const isKnown = (value: Maybe<number>): value is number =>
  Number.isFinite(value);

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Never gives a negative zero. */
export const round = (value: number, digits = 0): number =>
  Math.round(value * 10 ** digits) / 10 ** digits + 0;

export const sum = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0);

/** The value `share` (0 to 1) of the way through the sorted values. NaN for none. */
export function quantile(values: number[], share: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  const at = (sorted.length - 1) * share;
  const below = sorted[Math.floor(at)] ?? NaN;
  const above = sorted[Math.ceil(at)] ?? NaN;
  return below + (above - below) * (at % 1);
}

export const median = (values: number[]): number => quantile(values, 0.5);
