import type { ChargeCurrent } from '../../src/types/sample';
import { clamp } from '../../src/utils/numbers';
import type { Car } from './state';

const MAINS_VOLTS = 240;
const AC_EFFICIENCY = 0.92;

/** Usable capacity. A pack wears fast at first, then steadily. */
function capacityKwh({ profile, state }: Car) {
  const wear =
    0.02 * Math.sqrt(state.odometerKm / 25_000) + state.odometerKm * 4e-7;
  return profile.newCapacityKwh * (1 - wear);
}

export const ratedRangeKm = (car: Car, usableSoc = car.state.soc) =>
  (capacityKwh(car) * usableSoc) / 100 / car.profile.kwhPerRatedKm;

export function drawPower(car: Car, kw: number, seconds: number) {
  const percent = (kw * seconds) / 36 / capacityKwh(car);
  car.state.powerKw = kw;
  car.state.soc = clamp(car.state.soc - percent, 0, 100);
}

/** What the battery takes: flat on AC, falling steadily on DC, and little when nearly full. */
function acceptedKw({ profile, state }: Car) {
  const nearFull = 2.5 + (100 - state.soc) * 2.6;
  if (state.cable === 'AC') {
    const wallKw = (state.amps * MAINS_VOLTS) / 1000;
    return Math.min(wallKw * AC_EFFICIENCY, nearFull);
  }
  const ramp = Math.min(1, 0.35 + state.energyAddedKwh / 2);
  const taper = Math.exp(-Math.max(0, state.soc - 28) / 38);
  return Math.min(profile.maxDcKw * ramp * taper, nearFull);
}

/** What the car measures at its inlet. On DC it reports no volts or amps worth the name. */
export function inlet({ state }: Car) {
  const charging = state.chargingState === 'Charging';
  if (charging && state.cable === 'AC') {
    const kw = -state.powerKw / AC_EFFICIENCY;
    const amps = (kw * 1000) / MAINS_VOLTS;
    const volts = MAINS_VOLTS + 1.6 * Math.sin(state.t / 700_000);
    return { kw, volts, amps, phases: 1 };
  }
  return { kw: charging ? -state.powerKw : 0, volts: 2, amps: 0, phases: null };
}

export function setCharging(car: Car, chargingState: string) {
  car.state.chargingState = chargingState;
  car.state.powerKw = chargingState === 'Charging' ? -acceptedKw(car) : 0;
}

export const isAtLimit = ({ state }: Car) => state.soc >= state.chargeLimit;

export function plugIn(car: Car, cable: ChargeCurrent) {
  Object.assign(car.state, { cable, portOpen: true, energyAddedKwh: 0 });
  setCharging(car, isAtLimit(car) ? 'Complete' : 'Charging');
}

export function unplug(car: Car) {
  Object.assign(car.state, { cable: null, portOpen: false });
  setCharging(car, 'Disconnected');
}

export const kwhToLimit = (car: Car) =>
  (Math.max(0, car.state.chargeLimit - car.state.soc) * capacityKwh(car)) / 100;

/** Charges for up to a minute, or until the limit. */
export function charge(car: Car, seconds: number) {
  const { state } = car;
  const kw = acceptedKw(car);
  const needed = kwhToLimit(car);
  const offered = (kw * seconds) / 3600;
  state.energyAddedKwh += Math.min(offered, needed);
  if (offered < needed) {
    drawPower(car, -kw, seconds);
    return;
  }
  state.soc = Math.max(state.soc, state.chargeLimit);
  state.chargesToMax = state.chargeLimit === 100 ? state.chargesToMax + 1 : 0;
  setCharging(car, 'Complete');
}
