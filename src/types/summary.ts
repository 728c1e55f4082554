import type { Position } from './common';
import type { ChargeCurrent, Sample } from './sample';

/** The width of each of `speedBands`, in km/h. */
export const SPEED_BAND_KMH = 20;

/** Metric, with speeds in km/h. Null is "not available". */
export interface RecordingStats extends DriveStats, ChargeStats {
  /** The stretch of the recording that the figures cover. */
  fromT: number | null;
  toT: number | null;
  /** 0 for a drive that never moved, or a charge that never began. */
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
  /** The car's power on a drive, and the charger's on a charge. */
  minPowerKw: number | null;
  avgPowerKw: number | null;
  peakPowerKw: number | null;
}

/** Null or absent on a charge. */
export interface DriveStats {
  distanceKm: number | null;
  minSpeed?: number | null;
  avgSpeed: number | null;
  maxSpeed: number | null;
  energyUsedKwh: number | null;
  energyRegenKwh: number | null;
  /** Used and regenerated energy rest on power readings far apart, as polls are. */
  energyApproximate?: boolean;
  energyNetKwh: number | null;
  /** Net energy comes from the rated range lost, not from power. */
  netFromRange?: boolean;
  /** The distance that `energyUsedKwh` covers: all of it outside gaps. */
  coveredKm: number | null;
  whPerKm: number | null;
  climbM: number | null;
  descentM: number | null;
  /** Distance and net energy (used minus regenerated) in each speed band, from 0 upwards. */
  speedBands?: [km: number, kwh: number][];
}

/** Null or absent on a drive. */
export interface ChargeStats {
  energyAddedKwh: number | null;
  /** The counter never moved, so energy added is the sum of the charger's power. */
  addedEstimated?: boolean;
  /**
   * Energy added in each quarter of an hour on the clock, from the one that
   * holds `fromT`. It adds up to `energyAddedKwh`.
   */
  addedByQuarterKwh?: number[];
  current: ChargeCurrent | null;
  rangeStartKm?: number | null;
  rangeEndKm?: number | null;
  usableSocEnd?: number | null;
  /** Known from a charge of 5 kWh or more. */
  kwhPerRatedKm?: number | null;
}

/** The route in a few points, for a list row. */
export type Thumbnail = [lat: number, lon: number][];

/** The sample fields that are charted. */
export type Channel =
  | 'speedKmh'
  | 'powerKw'
  | 'chargerPowerKw'
  | 'soc'
  | 'elevationM'
  | 'insideTempC'
  | 'outsideTempC';

/** The summarizer's state, packed, just before it took the sample at `t`. */
export type Checkpoint = [t: number, tally: string];

/**
 * Thinned samples from `fromT` to `toT`, so that the detail screen reads none
 * of the stored ones. Here only `afterGap` tells a gap, not the time between.
 */
export interface Overview {
  traces: Partial<Record<Channel | 'route', Sample[]>>;
  checkpoints: Checkpoint[];
}

/** All that is derived from a recording's samples, and can be rebuilt from them. */
export interface Summary {
  stats: RecordingStats;
  thumbnail: Thumbnail | null;
  overview: Overview;
}
