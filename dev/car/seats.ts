import type { Feature } from './profiles';
import { has, type Car } from './state';

const SEATS: { id: number; field: string; needs?: Feature }[] = [
  { id: 0, field: 'seat_heater_left' },
  { id: 1, field: 'seat_heater_right' },
  { id: 2, field: 'seat_heater_rear_left', needs: 'rearSeatHeaters' },
  { id: 4, field: 'seat_heater_rear_center', needs: 'rearSeatHeaters' },
  { id: 5, field: 'seat_heater_rear_right', needs: 'rearSeatHeaters' },
  { id: 7, field: 'seat_heater_third_row_left', needs: 'thirdRow' },
  { id: 8, field: 'seat_heater_third_row_right', needs: 'thirdRow' },
];

export const heatedSeats = (car: Car) =>
  SEATS.filter(({ needs }) => !needs || has(car, needs));
