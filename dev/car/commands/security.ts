import { z } from 'zod';
import { MINUTE } from '../../../src/utils/clock';
import type { Car, CarState } from '../state';
import { apply, change, command, inPark, on } from './command';

export const SPEED_LIMIT_MPH = { min: 50, max: 120 };

const NOT_ALLOWED = 'not allowed';

const pin = z.string().regex(/^\d{4}$/);
const password = pin.or(z.literal('')).optional();

const withSpeedPin = (car: Car, given: string, changes: Partial<CarState>) =>
  (car.state.speedLimitPin ?? given) === given
    ? change(car, changes)
    : 'incorrect_pin';

export const securityCommands = {
  set_sentry_mode: command({ on }, (car, body) =>
    apply(car, { sentry: body.on }),
  ),
  remote_start_drive: command(
    {},
    car => apply(car, { keylessUntil: car.state.t + 2 * MINUTE }),
    inPark,
  ),
  set_valet_mode: command(
    { on, password },
    (car, body) =>
      change(car, {
        valet: body.on,
        valetPin: (body.on && body.password) || car.state.valetPin,
      }),
    inPark,
  ),
  reset_valet_pin: command({}, car =>
    car.state.valet ? NOT_ALLOWED : apply(car, { valetPin: null }),
  ),
  speed_limit_activate: command({ pin }, (car, body) =>
    withSpeedPin(car, body.pin, { speedLimit: true, speedLimitPin: body.pin }),
  ),
  speed_limit_deactivate: command({ pin }, (car, body) =>
    withSpeedPin(car, body.pin, { speedLimit: false }),
  ),
  speed_limit_clear_pin: command({ pin }, (car, body) =>
    withSpeedPin(car, body.pin, { speedLimit: false, speedLimitPin: null }),
  ),
  speed_limit_clear_pin_admin: command({}, car =>
    apply(car, { speedLimit: false, speedLimitPin: null }),
  ),
  speed_limit_set_limit: command(
    {
      limit_mph: z.number().min(SPEED_LIMIT_MPH.min).max(SPEED_LIMIT_MPH.max),
    },
    (car, body) => apply(car, { speedLimitMph: body.limit_mph }),
  ),
  // The car keeps its first PIN until that is reset.
  set_pin_to_drive: command({ on, password }, (car, body) => {
    const drivePin = car.state.drivePin ?? (body.password || null);
    return body.on && !drivePin
      ? NOT_ALLOWED
      : change(car, { pinToDrive: body.on, drivePin });
  }),
  reset_pin_to_drive_pin: command({}, car =>
    apply(car, { pinToDrive: false, drivePin: null }),
  ),
  clear_pin_to_drive_admin: command({}, car =>
    apply(car, { pinToDrive: false, drivePin: null }),
  ),
  guest_mode: command(
    { enable: z.boolean() },
    (car, body) => change(car, { guestMode: body.enable }),
    inPark,
  ),
};
