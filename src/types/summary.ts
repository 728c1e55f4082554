import type { Position } from './common';
import type { ChargeCurrent, Sample } from './sample';

/** Metric, with speeds in km/h. Null is "not available". */
export interface RecordingStats {
  /** The stretch of the recording that the figures cover. */
  fromT: number | null;
  toT: number | null;
  durationS: number | null;
  gapS: number;
  socStart: number | null;
  socEnd: number | null;
  odometerStartKm: number | null;
  odometerEndKm: number | null;
  startPosition: Position | null;
  endPosition: Position | null;
  /** The mean over time. */
  outsideTempC: number | null;

  distanceKm: number | null;
  avgSpeed: number | null;
  maxSpeed: number | null;
  energyUsedKwh: number | null;
  energyRegenKwh: number | null;
  energyNetKwh: number | null;
  /** The distance that `energyUsedKwh` covers: all of it outside gaps. */
  coveredKm: number | null;
  whPerKm: number | null;
  climbM: number | null;
  descentM: number | null;

  energyAddedKwh: number | null;
  current: ChargeCurrent | null;
  peakPowerKw: number | null;
}

/** The route in a few points, for a list row. */
export type Thumbnail = [lat: number, lon: number][];

/** Thinned samples, so that the detail screen reads none of the stored ones. */
export interface Overview {
  samples: Sample[];
}

/** All that is derived from a recording's samples, and can be rebuilt from them. */
export interface Summary {
  stats: RecordingStats;
  thumbnail: Thumbnail | null;
  overview: Overview;
}
