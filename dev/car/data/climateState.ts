import { isConditioning } from '../cabin';
import { heatedSeats } from '../seats';
import { has, type Car } from '../state';

function equipment(car: Car) {
  const { state } = car;
  return {
    ...Object.fromEntries(
      heatedSeats(car).map(({ id, field }) => [field, state.seatHeat[id] ?? 0]),
    ),
    ...(has(car, 'seatCooling') && {
      auto_seat_climate_left: state.autoSeatClimate[1] ?? false,
      auto_seat_climate_right: state.autoSeatClimate[2] ?? false,
      seat_fan_front_left: state.seatCooling[1] ?? 0,
      seat_fan_front_right: state.seatCooling[2] ?? 0,
    }),
    ...(has(car, 'wheelHeater') && {
      steering_wheel_heater: state.wheelHeater,
    }),
    ...(has(car, 'bioweapon') && { bioweapon_mode: state.bioweapon }),
    ...(has(car, 'overheatLevel') && {
      cop_activation_temperature: ['Low', 'Medium', 'High'][
        state.overheatLevel
      ],
    }),
  };
}

export function climateState(car: Car) {
  const { state } = car;
  const on = isConditioning(state);
  return {
    allow_cabin_overheat_protection: true,
    cabin_overheat_protection: state.overheatProtection,
    climate_keeper_mode: ['off', 'on', 'dog', 'camp'][state.keeperMode],
    defrost_mode: state.defrost ? 2 : 0,
    driver_temp_setting: state.driverTempC,
    fan_status: on ? 3 : 0,
    hvac_auto_request: 'On',
    is_auto_conditioning_on: on,
    is_climate_on: on,
    is_front_defroster_on: state.defrost,
    is_preconditioning: state.climateOn,
    is_rear_defroster_on: state.defrost,
    max_avail_temp: 28,
    min_avail_temp: 15,
    passenger_temp_setting: state.passengerTempC,
    remote_heater_control_enabled: on,
    side_mirror_heaters: state.defrost,
    supports_fan_only_cabin_overheat_protection: true,
    wiper_blade_heater: state.defrost,
    ...equipment(car),
  };
}
