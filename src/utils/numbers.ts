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

/** Rounds `terms` to `digits` decimals so that they add up to their rounded sum. */
export function roundPreservingSum(terms: number[], digits = 0): number[] {
  const roundPrefixSum = (length: number) =>
    round(sum(terms.slice(0, length)), digits);
  return terms.map((_, index) =>
    round(roundPrefixSum(index + 1) - roundPrefixSum(index), digits),
  );
}

/** The linearly interpolated quantile at `fraction` (0 to 1). NaN if `values` is empty. */
export function quantile(values: number[], fraction: number): number {
  // A typed array sorts numerically without a comparator, which is slow on Hermes.
  const sorted = new Float64Array(values).sort();
  const index = (sorted.length - 1) * fraction;
  const lower = sorted[Math.floor(index)] ?? NaN;
  const upper = sorted[Math.ceil(index)] ?? NaN;
  return lower + (upper - lower) * (index % 1);
}

export const median = (values: number[]): number => quantile(values, 0.5);
