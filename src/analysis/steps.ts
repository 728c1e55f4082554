import type { Sample } from '../types/sample';
import { SECOND } from '../utils/clock';

/** Nothing is known of what the car did in a longer step. */
export const GAP_MS = 120 * SECOND;

/** An odometer change that proves movement: slightly over the stream's resolution of 0.1 mi. */
export const MIN_MOVEMENT_KM = 0.2;

export const isGap = (before: Sample, after: Sample): boolean =>
  after.afterGap === true || after.t - before.t > GAP_MS;

/** A resting car reports no gear. One that reports a speed is not resting. */
export const isParked = ({ gear, speedKmh }: Sample): boolean =>
  gear ? gear === 'P' : !speedKmh;

export const isCharging = (sample: Sample): boolean =>
  sample.chargingState === 'Charging';
