import { DAY, MINUTE, SECOND } from '../../../src/utils/clock';
import { round } from '../../../src/utils/numbers';
import { kwhToLimit, ratedRangeKm } from '../battery';
import { miles } from '../gauges';
import type { Car, CarState } from '../state';

const NO_VALUE = '<invalid>';

const times = (weekdaysOnly: boolean) =>
  weekdaysOnly ? 'weekdays' : 'all_week';

/** In epoch seconds. The simulated cars keep UTC. */
const nextAt = (minute: number, t: number) =>
  (Math.ceil((t - minute * MINUTE) / DAY) * DAY + minute * MINUTE) / SECOND;

function scheduling(state: CarState) {
  const startsAt = state.scheduleMode === 'StartAt';
  return {
    off_peak_charging_enabled: state.offPeak,
    off_peak_charging_times: times(state.offPeakWeekdaysOnly),
    off_peak_hours_end_time: state.offPeakEndMinute,
    preconditioning_enabled: state.preconditioning,
    preconditioning_times: times(state.preconditioningWeekdaysOnly),
    scheduled_charging_mode: state.scheduleMode,
    scheduled_charging_pending: startsAt,
    scheduled_charging_start_time: startsAt
      ? nextAt(state.chargeStartMinute, state.t)
      : null,
    scheduled_charging_start_time_app: state.chargeStartMinute,
    scheduled_charging_start_time_minutes: state.chargeStartMinute,
    scheduled_departure_time: nextAt(state.departureMinute, state.t),
    scheduled_departure_time_minutes: state.departureMinute,
  };
}

export function chargeState(car: Car) {
  const { state, profile } = car;
  const kw = state.chargingState === 'Charging' ? -state.powerKw : 0;
  const hoursLeft = kw > 0 ? kwhToLimit(car) / kw : 0;
  const range = miles(ratedRangeKm(car));
  const fast = state.cable === 'DC';
  return {
    battery_heater_on: fast && state.outsideTempC < 5,
    charge_amps: state.amps,
    charge_current_request: state.amps,
    charge_current_request_max: profile.maxAmps,
    charge_enable_request: state.chargingState !== 'Stopped',
    charge_limit_soc_max: 100,
    charge_limit_soc_min: 50,
    charge_limit_soc_std: 90,
    charge_port_cold_weather_mode: null,
    charge_port_door_open: state.portOpen,
    charge_port_latch: state.cable ? 'Engaged' : 'Blocking',
    charge_rate: round(miles(kw / profile.kwhPerRatedKm), 1),
    charger_pilot_current: profile.maxAmps,
    conn_charge_cable: state.cable ? 'SAE' : NO_VALUE,
    est_battery_range: round(range * 0.9, 2),
    fast_charger_brand: fast ? 'Tesla' : NO_VALUE,
    fast_charger_present: fast,
    fast_charger_type: fast ? 'Tesla' : NO_VALUE,
    ideal_battery_range: round(range * (profile.needsSigning ? 1 : 1.2), 2),
    minutes_to_full_charge: round(hoursLeft * 60),
    not_enough_power_to_heat: null,
    time_to_full_charge: round(hoursLeft, 2),
    trip_charging: false,
    ...scheduling(state),
  };
}
