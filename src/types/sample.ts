export type Gear = 'P' | 'R' | 'N' | 'D';

export type ChargeCurrent = 'AC' | 'DC';

/** One moment of a recording, metric. Any field but the time may be missing. */
export interface Sample {
  /** The car's own time. It always rises within a recording. */
  t: number;
  /**
   * Set on stream frames, whose odometer moves in steps of 0.1 mi and whose
   * range is in whole miles.
   */
  coarse?: boolean;
  /** Set where a gap lies before this sample, however short, as after a pause. */
  afterGap?: boolean;
  lat?: number;
  lon?: number;
  speedKmh?: number;
  /** Negative when regenerating or charging. */
  powerKw?: number;
  soc?: number;
  usableSoc?: number;
  elevationM?: number;
  headingDeg?: number;
  odometerKm?: number;
  gear?: Gear;
  insideTempC?: number;
  outsideTempC?: number;
  ratedRangeKm?: number;
  /** The car's counter, which keeps the last charge's total until plug-in. */
  energyAddedKwh?: number;
  rangeAddedKm?: number;
  chargingState?: string;
  chargerPowerKw?: number;
  chargerVolts?: number;
  chargerAmps?: number;
  chargerPhases?: number;
  current?: ChargeCurrent;
}
