import type { Position } from './common';
import type { ChargeCurrent, Gear } from './sample';
import type { Units } from './settings';

export type Corner = 'frontLeft' | 'frontRight' | 'rearLeft' | 'rearRight';

export type Seat = Corner | 'rearCenter' | 'thirdLeft' | 'thirdRight';

interface Battery {
  level: number;
  usableLevel: number;
  ratedRangeKm: number;
  estimatedRangeKm: number;
  idealRangeKm: number;
  heaterOn: boolean;
  /** As the car reports it. It resets, so it is no lifetime count. */
  chargeToMaxCount: number;
}

interface Charging {
  /** `Disconnected`, `NoPower`, `Starting`, `Charging`, `Complete`, `Stopped` or another. */
  state: string;
  limit: number;
  current: ChargeCurrent;
  powerKw: number;
  volts: number;
  amps: number;
  phases: number;
  requestedAmps: number;
  maxAmps: number;
  energyAddedKwh: number;
  rangeAddedKm: number;
  minutesToFull: number;
  portOpen: boolean;
}

/** All times of day are minutes after the car's local midnight. */
export interface Schedule {
  id: string;
  enabled: boolean;
  oneTime: boolean;
  /** 0 is Sunday. */
  days: number[];
  startMinute?: number;
  /** When charging ends, or when the cabin is to be ready. */
  endMinute?: number;
  place?: Position;
}

interface Schedules {
  mode: 'off' | 'startAt' | 'departBy';
  startMinute: number;
  departureMinute: number;
  preconditioning: boolean;
  preconditioningWeekdaysOnly: boolean;
  offPeak: boolean;
  offPeakWeekdaysOnly: boolean;
  offPeakEndMinute: number;
  /** The lists of firmware 2024.26 and later. */
  charge: Schedule[];
  precondition: Schedule[];
}

interface Climate {
  on: boolean;
  insideTempC: number;
  outsideTempC: number;
  driverTempC: number;
  passengerTempC: number;
  defrost: boolean;
  bioweapon: boolean;
  keeperMode: 'off' | 'keep' | 'dog' | 'camp';
  overheatProtection: 'off' | 'on' | 'fanOnly';
  overheatLevel: 'low' | 'medium' | 'high';
  wheelHeater: boolean;
  /** 0 to 3. A seat that the car does not report is absent. */
  seatHeat: Partial<Record<Seat, number>>;
  seatCooling: Partial<Record<Seat, number>>;
  /** Whether the car chooses the seat's level itself. */
  seatAuto: Partial<Record<Seat, boolean>>;
}

/** True is open. Corners are the car's own left and right, whichever side drives. */
interface Body {
  locked: boolean;
  doors: Partial<Record<Corner, boolean>>;
  windows: Partial<Record<Corner, boolean>>;
  frontTrunk: boolean;
  rearTrunk: boolean;
  sunroof: boolean;
}

interface Security {
  sentry: boolean;
  valet: boolean;
  keylessStart: boolean;
  speedLimitOn: boolean;
  speedLimitKmh: number;
  speedLimitMinKmh: number;
  speedLimitMaxKmh: number;
  speedLimitPinSet: boolean;
}

interface Drive {
  gear: Gear;
  speedKmh: number;
  /** Negative when charging or regenerating. */
  powerKw: number;
  odometerKm: number;
  position: Position;
  headingDeg: number;
}

interface ActiveRoute {
  destination: string;
  distanceKm: number;
  minutesToArrival: number;
  delayMinutes: number;
  socAtArrival: number;
}

interface Tyres {
  pressureBar: Partial<Record<Corner, number>>;
  warning: Partial<Record<Corner, boolean>>;
  recommendedFrontBar: number;
  recommendedRearBar: number;
}

interface Software {
  version: string;
  /** Such as `available`, `scheduled`, `downloading` or `installing`. */
  updateStatus: string;
  updateVersion: string;
  downloadPercent: number;
  installPercent: number;
}

interface Media {
  playing: boolean;
  title: string;
  volume: number;
}

interface Openers {
  count: number;
  nearby: boolean;
}

interface Equipment {
  sunroof: boolean;
  seatCooling: boolean;
  rearSeatHeaters: boolean;
  remoteTrunks: boolean;
  motorizedChargePort: boolean;
  navigation: boolean;
  sentry: boolean;
  keylessStart: boolean;
  overheatFanOnly: boolean;
  overheatLevel: boolean;
}

/** A car's data, metric. Every group is there; any field in it may be missing. */
export interface Reading {
  /** The car's own time of the reading. */
  t: number;
  name?: string;
  battery: Partial<Battery>;
  charging: Partial<Charging>;
  schedules: Partial<Schedules>;
  climate: Partial<Climate>;
  body: Partial<Body>;
  security: Partial<Security>;
  drive: Partial<Drive>;
  route: Partial<ActiveRoute>;
  tyres: Partial<Tyres>;
  software: Partial<Software>;
  media: Partial<Media>;
  openers: Partial<Openers>;
  equipment: Partial<Equipment>;
  /** The units on the car's own screen. */
  display: Partial<Units>;
}
