import type { Position } from './common';

export const CATEGORIES = ['business', 'commute', 'private'] as const;

export type Category = (typeof CATEGORIES)[number];

export interface Mark {
  category: Category;
  purpose: string | null;
  markedAt: number;
}

export interface OdometerRange {
  fromKm: number;
  toKm: number;
}

export interface DriveMark extends Mark {
  recordingId: string;
}

/**
 * A mark on unrecorded distance. It is keyed by odometer range, so it still
 * applies after an import or a deletion has changed the gap.
 */
export interface GapMark extends Mark, OdometerRange {
  vin: string;
  /** The `YYYY-MM-DD` day of the trip, if the owner entered one. */
  day: string | null;
}

/** Two place ids in ascending order, so that a pair covers both directions. */
export interface PlacePair {
  firstPlaceId: string;
  secondPlaceId: string;
}

/** The default mark of drives between two places. */
export interface RouteMark extends Mark, PlacePair {}

export interface OdometerReading {
  t: number;
  odometerKm: number;
  position: Position | null;
}
