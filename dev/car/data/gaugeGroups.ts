import type { Gauges } from '../gauges';

/** Where each gauge stands in a `vehicle_data` reply. */
export const gaugeGroups = (gauges: Gauges) => ({
  charge_state: {
    battery_level: gauges.soc,
    battery_range: gauges.battery_range_mi,
    charge_energy_added: gauges.charge_energy_added_kwh,
    charge_limit_soc: gauges.charge_limit_soc,
    charge_miles_added_rated: gauges.charge_miles_added_rated,
    charger_actual_current: gauges.charger_amps,
    charger_phases: gauges.charger_phases,
    charger_power: gauges.charger_power_kw,
    charger_voltage: gauges.charger_volts,
    charging_state: gauges.charging_state,
    max_range_charge_counter: gauges.max_range_charge_counter,
    usable_battery_level: gauges.usable_soc,
    timestamp: gauges.t_ms,
  },
  climate_state: {
    inside_temp: gauges.inside_temp_c,
    outside_temp: gauges.outside_temp_c,
    timestamp: gauges.t_ms,
  },
  drive_state: {
    gps_as_of: gauges.gps_as_of,
    heading: gauges.heading,
    latitude: gauges.lat,
    longitude: gauges.lon,
    power: gauges.power_kw,
    shift_state: gauges.shift_state,
    speed: gauges.speed_mph,
    timestamp: gauges.t_ms,
  },
  vehicle_state: { odometer: gauges.odometer_mi, timestamp: gauges.t_ms },
});
