import { round } from '../../src/utils/numbers';
import { inlet, ratedRangeKm } from './battery';
import { elevationAt, positionOf } from './landscape';
import type { Car } from './state';

/** The columns of a log that hold numbers, named with the car's own units. */
export const NUMBER_GAUGES = [
  'speed_mph',
  'power_kw',
  'odometer_mi',
  'soc',
  'usable_soc',
  'lat',
  'lon',
  'heading',
  'elevation_m',
  'charger_power_kw',
  'charger_volts',
  'charger_amps',
  'charger_phases',
  'charge_energy_added_kwh',
  'charge_miles_added_rated',
  'charge_limit_soc',
  'max_range_charge_counter',
  'battery_range_mi',
  'inside_temp_c',
  'outside_temp_c',
  'gps_as_of',
] as const;

export const TEXT_GAUGES = ['state', 'shift_state', 'charging_state'] as const;

/** The values that move, as a car rounds them: one row of a log, or of a simulated car. */
export type Gauges = { t_ms: number } & Partial<
  Record<(typeof NUMBER_GAUGES)[number], number | null> &
    Record<(typeof TEXT_GAUGES)[number], string | null>
>;

/** Kept apart from the app's own conversion, so that a fault in that one shows. */
export const miles = (km: number) => km / 1.609344;

const toHalf = (value: number) => round(value * 2) / 2;

export function gaugesOf(car: Car, t = car.state.t) {
  const { state, profile } = car;
  const { lat, lon } = positionOf(state.point);
  const { kw, volts, amps, phases } = inlet(car);
  const inGear = state.gear === 'D';
  const coldLoss = state.outsideTempC < -4 ? 1 : 0;
  const usableSoc = Math.max(0, state.soc - coldLoss);
  return {
    t_ms: t,
    shift_state: inGear ? 'D' : null,
    speed_mph: inGear ? round(miles(state.speedKmh)) : null,
    power_kw: round(state.powerKw),
    odometer_mi: round(miles(state.odometerKm), 6),
    soc: round(state.soc),
    usable_soc: round(usableSoc),
    lat,
    lon,
    heading: round(state.headingDeg) % 360,
    elevation_m: elevationAt(state.point),
    charging_state: state.chargingState,
    charger_power_kw: round(kw),
    charger_volts: round(volts),
    charger_amps: round(amps),
    charger_phases: phases,
    charge_energy_added_kwh: round(state.energyAddedKwh, 2),
    charge_miles_added_rated: toHalf(
      miles(state.energyAddedKwh / profile.kwhPerRatedKm),
    ),
    charge_limit_soc: state.chargeLimit,
    max_range_charge_counter: state.chargesToMax,
    battery_range_mi: round(miles(ratedRangeKm(car, usableSoc)), 2),
    inside_temp_c: round(state.insideTempC, 1),
    outside_temp_c: toHalf(state.outsideTempC),
    gps_as_of: Math.floor(t / 1000),
  } satisfies Gauges;
}

const rounded = (value: number | null | undefined, digits = 0) =>
  typeof value === 'number' ? round(value, digits) : undefined;

/** The stream's columns, rounded as the stream rounds. */
export const frameOf = (gauges: Gauges) => ({
  speed: rounded(gauges.speed_mph),
  odometer: rounded(gauges.odometer_mi, 1),
  soc: rounded(gauges.soc),
  elevation: rounded(gauges.elevation_m),
  est_heading: rounded(gauges.heading),
  est_lat: rounded(gauges.lat, 6),
  est_lng: rounded(gauges.lon, 6),
  power: rounded(gauges.power_kw),
  shift_state: gauges.shift_state,
  range: rounded(gauges.battery_range_mi),
  est_range: rounded(gauges.battery_range_mi && gauges.battery_range_mi * 0.9),
  heading: rounded(gauges.heading),
});
