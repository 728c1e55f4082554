import { SECOND } from '../../utils/clock';

// Every accumulator is plain data, so that a checkpoint is a copy of it.

/** The first and the last value known. */
export interface Ends<T = number> {
  first?: T;
  last?: T;
  /** Set by the second value: one reading alone measures no change. */
  hasInterval?: boolean;
}

export function addToEnds<T>(ends: Ends<T>, value: T | undefined) {
  if (value !== undefined) {
    ends.hasInterval = ends.first !== undefined;
    ends.first ??= value;
    ends.last = value;
  }
}

export const changeOf = ({ first, last }: Ends): number | null =>
  first === undefined || last === undefined ? null : last - first;

/** The least and the greatest value, and the sum of value times milliseconds. */
export interface Spread {
  min?: number;
  max?: number;
  last?: number;
  area: number;
  ms: number;
}

export const emptySpread = (): Spread => ({ area: 0, ms: 0 });

/** The last value holds until the next one. */
export function addToSpread(
  spread: Spread,
  reading: number | undefined,
  stepMs: number,
) {
  const value = reading ?? spread.last;
  if (value === undefined) {
    return;
  }
  if (spread.last !== undefined) {
    spread.area += ((spread.last + value) / 2) * stepMs;
    spread.ms += stepMs;
  }
  spread.min = Math.min(spread.min ?? value, value);
  spread.max = Math.max(spread.max ?? value, value);
  spread.last = value;
}

export const meanOf = ({ area, ms, last }: Spread): number | undefined =>
  ms > 0 ? area / ms : last;

/** Smaller changes of height are the noise of the car's positioning. */
const LEAST_CLIMB_M = 5;

export interface Climb {
  levelM?: number;
  upM: number;
  downM: number;
}

export function addToClimb(climb: Climb, elevationM: number | undefined) {
  if (elevationM === undefined) {
    return;
  }
  climb.levelM ??= elevationM;
  const change = elevationM - climb.levelM;
  if (Math.abs(change) >= LEAST_CLIMB_M) {
    climb[change > 0 ? 'upM' : 'downM'] += Math.abs(change);
    climb.levelM = elevationM;
  }
}

export const DENSE_MS = 2 * SECOND;

/** Just enough about the steps to tell on which side of 2 s their median lies. */
export interface Pace {
  /** Steps of at most 2 s, less the longer ones. */
  lead: number;
  longestShortMs: number;
  shortestLongMs?: number;
}

export function addToPace(pace: Pace, stepMs: number) {
  if (stepMs <= DENSE_MS) {
    pace.lead += 1;
    pace.longestShortMs = Math.max(pace.longestShortMs, stepMs);
  } else {
    pace.lead -= 1;
    pace.shortestLongMs = Math.min(pace.shortestLongMs ?? stepMs, stepMs);
  }
}

/** Whether the median step is at most 2 s. */
export const isDense = ({ lead, longestShortMs, shortestLongMs = 0 }: Pace) =>
  lead === 0 ? (longestShortMs + shortestLongMs) / 2 <= DENSE_MS : lead > 0;
