import type { ChargeCurrent } from '../../src/types/sample';
import { outsideTempAt, type Point } from './landscape';
import { PLACES } from './places';
import type { Feature, Profile } from './profiles';

export type Presence = 'online' | 'asleep' | 'offline';

/** Held as the service spells it. */
export type Schedule = { id: number } & Record<string, unknown>;

const notYet = <T>(): T | null => null;

const reach = (t: number) => ({
  presence: 'online' as Presence,
  wakeDelayS: 7,
  wakesAt: notYet<number>(),
  idleSince: t,
  inCoverage: true,
  inService: false,
  mobileAccess: true,
});

const motion = (profile: Profile) => ({
  point: PLACES.home.point,
  headingDeg: 20,
  gear: 'P' as 'P' | 'D',
  speedKmh: 0,
  /** At the battery: negative when regenerating or charging. */
  powerKw: 0,
  odometerKm: profile.odometerKm,
  destination: notYet<{ name: string; point: Point }>(),
});

const battery = (profile: Profile) => ({
  soc: profile.soc,
  cable: notYet<ChargeCurrent>(),
  chargingState: 'Disconnected',
  chargeLimit: 80,
  amps: profile.maxAmps,
  portOpen: false,
  energyAddedKwh: 21.6,
  chargesToMax: 0,
  lowPowerMode: false,
  accessoryPower: false,
});

const schedules = () => ({
  scheduleMode: 'Off',
  chargeStartMinute: 23 * 60,
  departureMinute: 7 * 60 + 30,
  preconditioning: false,
  preconditioningWeekdaysOnly: false,
  offPeak: false,
  offPeakWeekdaysOnly: false,
  offPeakEndMinute: 6 * 60,
  chargeSchedules: [] as Schedule[],
  preconditionSchedules: [] as Schedule[],
});

const climate = (t: number) => ({
  climateOn: false,
  insideTempC: outsideTempAt(t) + 3,
  outsideTempC: outsideTempAt(t),
  driverTempC: 21,
  passengerTempC: 21,
  defrost: false,
  bioweapon: false,
  /** 0 off, 1 keep, 2 dog, 3 camp. */
  keeperMode: 0,
  overheatProtection: 'On',
  /** 0 low, 1 medium, 2 high. */
  overheatLevel: 2,
  wheelHeater: false,
  /** Levels by the seat's number in its command. */
  seatHeat: {} as Record<number, number>,
  seatCooling: {} as Record<number, number>,
  autoSeatClimate: {} as Record<number, boolean>,
});

const body = () => ({
  locked: true,
  doorsOpen: false,
  windowsOpen: false,
  sunroofOpen: false,
  frontTrunkOpen: false,
  rearTrunkOpen: false,
  /** Front left, front right, rear left, rear right. */
  tyresBar: [2.9, 2.925, 2.875, 2.9] as (number | null)[],
  /** The door at home, which the car itself knows nothing of. */
  garageOpen: false,
});

const security = () => ({
  sentry: false,
  valet: false,
  valetPin: notYet<string>(),
  speedLimit: false,
  speedLimitMph: 75,
  speedLimitPin: notYet<string>(),
  pinToDrive: false,
  drivePin: notYet<string>(),
  guestMode: false,
  keylessUntil: 0,
});

const screen = (profile: Profile) => ({
  name: profile.name as string | null,
  playing: false,
  track: 0,
  favourite: 0,
  volume: 3,
  firmware: profile.firmware,
  update: profile.update,
  installsAt: notYet<number>(),
});

const initialState = (profile: Profile, t: number) => ({
  t,
  ...reach(t),
  ...motion(profile),
  ...battery(profile),
  ...schedules(),
  ...climate(t),
  ...body(),
  ...security(),
  ...screen(profile),
});

/** The truth about a simulated car at the time `t`: plain JSON, unrounded. */
export type CarState = ReturnType<typeof initialState>;

export interface Car {
  profile: Profile;
  state: CarState;
}

export const newCar = (profile: Profile, t: number): Car => ({
  profile,
  state: initialState(profile, t),
});

export const has = ({ profile }: Car, feature: Feature) =>
  profile.features.includes(feature);
