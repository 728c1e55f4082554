import { z } from 'zod';
import { clamp } from '../../../src/utils/numbers';
import { isConditioning } from '../cabin';
import { heatedSeats } from '../seats';
import type { Car, CarState } from '../state';
import { apply, change, command, needs, on } from './command';

const LOW_SOC = 10;

const level = z.int().min(0).max(3);
const seatId = z.int().min(0).max(8);
const frontSeat = z.literal([1, 2]);
const manual_override = z.boolean().optional();

const climateIsOn = ({ state }: Car) =>
  isConditioning(state)
    ? undefined
    : 'cabin comfort remote settings not enabled';

/** A mode that is switched on starts the climate with it. */
function setMode(car: Car, starts: boolean, changes: Partial<CarState>) {
  if (starts && car.state.soc < LOW_SOC) {
    return 'low_soc';
  }
  return apply(car, { ...changes, climateOn: starts || car.state.climateOn });
}

export const climateCommands = {
  auto_conditioning_start: command({}, car => setMode(car, true, {})),
  auto_conditioning_stop: command({}, car =>
    apply(car, {
      climateOn: false,
      defrost: false,
      bioweapon: false,
      keeperMode: 0,
      wheelHeater: false,
      seatHeat: {},
      seatCooling: {},
    }),
  ),
  set_temps: command(
    { driver_temp: z.number(), passenger_temp: z.number() },
    (car, body) =>
      apply(car, {
        driverTempC: clamp(body.driver_temp, 15, 28),
        passengerTempC: clamp(body.passenger_temp, 15, 28),
      }),
  ),
  set_preconditioning_max: command({ on, manual_override }, (car, body) =>
    setMode(car, body.on, { defrost: body.on }),
  ),
  set_bioweapon_mode: command(
    { on, manual_override },
    (car, body) => setMode(car, body.on, { bioweapon: body.on }),
    needs('bioweapon'),
  ),
  set_climate_keeper_mode: command(
    { climate_keeper_mode: level, manual_override },
    (car, { climate_keeper_mode: keeperMode }) =>
      setMode(car, keeperMode > 0, { keeperMode }),
  ),
  set_cabin_overheat_protection: command(
    { on, fan_only: z.boolean() },
    (car, body) => {
      const mode = body.fan_only ? 'FanOnly' : 'On';
      return change(car, { overheatProtection: body.on ? mode : 'Off' });
    },
  ),
  set_cop_temp: command(
    { cop_temp: z.literal([0, 1, 2]) },
    (car, body) => change(car, { overheatLevel: body.cop_temp }),
    needs('overheatLevel'),
  ),
  remote_seat_heater_request: command(
    { heater: seatId.optional(), seat_position: seatId.optional(), level },
    (car, body) => {
      const id = seatId.parse(body.heater ?? body.seat_position);
      return heatedSeats(car).some(seat => seat.id === id)
        ? apply(car, { seatHeat: { ...car.state.seatHeat, [id]: body.level } })
        : 'not_supported';
    },
    climateIsOn,
  ),
  remote_seat_cooler_request: command(
    { seat_position: frontSeat, seat_cooler_level: level },
    ({ state }, body) => {
      state.seatCooling[body.seat_position] = body.seat_cooler_level;
    },
    needs('seatCooling'),
    climateIsOn,
  ),
  remote_auto_seat_climate_request: command(
    { auto_seat_position: frontSeat, auto_climate_on: z.boolean() },
    ({ state }, body) => {
      state.autoSeatClimate[body.auto_seat_position] = body.auto_climate_on;
    },
    climateIsOn,
  ),
  remote_steering_wheel_heater_request: command(
    { on },
    (car, body) => apply(car, { wheelHeater: body.on }),
    needs('wheelHeater'),
    climateIsOn,
  ),
};
