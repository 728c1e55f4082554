import type { Reading } from '../../types/reading';
import { present, type Fields } from '../fields';

export const climate = (state: Fields): Reading['climate'] =>
  present({
    on: state.flag('is_climate_on'),
    insideTempC: state.number('inside_temp'),
    outsideTempC: state.number('outside_temp'),
    driverTempC: state.number('driver_temp_setting'),
    passengerTempC: state.number('passenger_temp_setting'),
    defrost: state.flag('defrost_mode'),
    bioweapon: state.flag('bioweapon_mode'),
    keeperMode: state.choice('climate_keeper_mode', {
      off: 'off',
      on: 'keep',
      dog: 'dog',
      camp: 'camp',
    }),
    overheatProtection: state.choice('cabin_overheat_protection', {
      off: 'off',
      on: 'on',
      fanonly: 'fanOnly',
    }),
    overheatLevel: state.choice('cop_activation_temperature', {
      low: 'low',
      medium: 'medium',
      high: 'high',
    }),
    wheelHeater: state.flag('steering_wheel_heater'),
    seatHeat: present({
      frontLeft: state.level('seat_heater_left'),
      frontRight: state.level('seat_heater_right'),
      rearLeft: state.level('seat_heater_rear_left'),
      rearCenter: state.level('seat_heater_rear_center'),
      rearRight: state.level('seat_heater_rear_right'),
      thirdLeft: state.level('seat_heater_third_row_left'),
      thirdRight: state.level('seat_heater_third_row_right'),
    }),
    seatAuto: present({
      frontLeft: state.flag('auto_seat_climate_left'),
      frontRight: state.flag('auto_seat_climate_right'),
    }),
    seatCooling: present({
      frontLeft: state.level('seat_fan_front_left'),
      frontRight: state.level('seat_fan_front_right'),
    }),
  });

export function parseMedia(state: Fields): Reading['media'] {
  const info = state.group('media_info');
  return present({
    playing: info.choice('media_playback_status', {
      playing: true,
      paused: false,
      stopped: false,
    }),
    title: info.text('now_playing_title'),
    volume: info.number('audio_volume'),
  });
}

export const display = (gui: Fields): Reading['display'] =>
  present({
    distanceUnit: gui.choice('gui_distance_units', {
      'km/hr': 'km',
      'mi/hr': 'mi',
    }),
    tempUnit: gui.choice('gui_temperature_units', { c: 'C', f: 'F' }),
    pressureUnit: gui.choice('gui_tirepressure_units', {
      bar: 'bar',
      psi: 'psi',
    }),
  });
