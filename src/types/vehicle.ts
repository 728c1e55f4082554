import type { Reading } from './reading';

export type VehicleModel = 'S' | '3' | 'X' | 'Y' | 'Cybertruck' | 'other';

/** Sleeping cars often say `offline`, so both states can be woken. */
export type VehicleState = 'online' | 'asleep' | 'offline';

export interface Vehicle {
  /** The key of everything stored: a car's other ids have been seen to change. */
  vin: string;
  /** The id that calls take. Null for a car known only from an import. */
  id: string | null;
  /** The tag that the stream takes. */
  streamId: string | null;
  /** Null when the owner gave the car no name. */
  displayName: string | null;
  model: VehicleModel;
  modelYear: number | null;
  state: VehicleState;
  /** Whether the car refuses plain commands. */
  needsSigning: boolean;
  lastSeenAt: number | null;
}

export interface Snapshot {
  vin: string;
  /** When the reply reached the phone. */
  takenAt: number;
  /** The reply's text, untouched, so that ids above 2^53 stay exact. */
  raw: string;
  reading: Reading;
}

/** One light reading a day, kept for the battery trend. */
export interface BatteryReading {
  vin: string;
  /** `YYYY-MM-DD`, in UTC. */
  day: string;
  t: number;
  odometerKm: number | null;
  soc: number;
  usableSoc: number | null;
  ratedRangeKm: number;
  /** The last charge's energy and range, which give kWh per rated km. */
  energyAddedKwh: number | null;
  rangeAddedKm: number | null;
}
