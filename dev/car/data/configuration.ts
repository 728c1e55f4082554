import { has, type Car } from '../state';

export const GUI_SETTINGS = {
  gui_24_hour_time: true,
  gui_charge_rate_units: 'kW',
  gui_distance_units: 'km/hr',
  gui_range_display: 'Rated',
  gui_temperature_units: 'C',
  gui_tirepressure_units: 'Bar',
  show_range_units: false,
};

export const vehicleConfig = (car: Car) => ({
  can_accept_navigation_requests: true,
  can_actuate_trunks: true,
  car_special_type: 'base',
  car_type: car.profile.carType,
  charge_port_type: 'US',
  cop_user_set_temp_supported: has(car, 'overheatLevel'),
  eu_vehicle: false,
  exterior_color: car.profile.paint,
  has_ludicrous_mode: false,
  has_seat_cooling: has(car, 'seatCooling'),
  motorized_charge_port: true,
  plg: has(car, 'poweredLiftgate'),
  rear_seat_heaters: Number(has(car, 'rearSeatHeaters')),
  rhd: false,
  spoiler_type: 'None',
  sun_roof_installed: has(car, 'sunroof') ? 2 : 0,
  third_row_seats: has(car, 'thirdRow') ? 'FuturisFoldFlat' : 'None',
  trim_badging: car.profile.trim,
  utc_offset: 0,
  wheel_type: car.profile.wheels,
});
