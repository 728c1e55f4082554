import { INFOTAINMENT, SECURITY, type Domain } from './envelope';
import { always, double, float, type Message } from './proto';

type Body = Record<string, unknown>;
type Build = (body: Body, nowS: number) => Message;

interface Form {
  domain: Domain;
  build: Build;
}

/** Field `field` of the main computer's `VehicleAction`. */
const action = (field: number, content: Build | Message = {}): Form => ({
  domain: INFOTAINMENT,
  build: (body, nowS) => ({
    2: {
      [field]: typeof content === 'function' ? content(body, nowS) : content,
    },
  }),
});

const security = (build: Build): Form => ({ domain: SECURITY, build });

const fobButton = (code: number) =>
  security(() => ({ 2: always('uint32', code) }));

/** These values of the body, as fields 1, 2 and so on. */
const inOrder =
  (...keys: string[]): Build =>
  body =>
    Object.fromEntries(keys.map((key, index) => [index + 1, body[key]]));

function lookUp(value: unknown, options: Record<string, number>): number {
  const found = options[String(value)];
  if (found === undefined) {
    throw new Error(
      `"${value}" is not one of ${Object.keys(options).join(', ')}`,
    );
  }
  return found;
}

/** A choice that the wire makes by which empty message is present. */
const oneOf = (value: unknown, fields: Record<string, number>): Message => ({
  [lookUp(value, fields)]: {},
});

/** Maps the `count` REST numbers from 0 to the wire's numbers from `first`. */
const from = (first: number, count: number) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [index, first + index]),
  );

const DAY_BITS = {
  sun: 1,
  mon: 2,
  tue: 4,
  wed: 8,
  thu: 16,
  fri: 32,
  sat: 64,
  wee: 62,
  all: 127,
};

/** Day names, `Weekdays` and `All` differ in their first three letters. */
const dayBits = (names: unknown) =>
  String(names)
    .split(',')
    .map(name => lookUp(name.trim().slice(0, 3).toLowerCase(), DAY_BITS))
    // eslint-disable-next-line no-bitwise
    .reduce((all, bits) => all | bits);

const repeats = (enabled: unknown, weekdaysOnly: unknown) =>
  weekdaysOnly ? { 2: {} } : enabled && { 1: {} };

const departure = (body: Body): Message => ({
  1: true,
  2: body.departure_time,
  3: repeats(body.preconditioning_enabled, body.preconditioning_weekdays_only),
  4: repeats(
    body.off_peak_charging_enabled,
    body.off_peak_charging_weekdays_only,
  ),
  5: body.end_off_peak_time,
});

/** The signed form of each command, from its REST name and body. */
export const FORMS: Record<string, Form> = {
  door_unlock: fobButton(0),
  door_lock: fobButton(1),
  remote_start_drive: fobButton(20),
  wake_up: fobButton(30),
  actuate_trunk: security(body => ({
    4: { [lookUp(body.which_trunk, { rear: 5, front: 6 })]: 1 },
  })),

  flash_lights: action(26),
  honk_horn: action(27),
  sun_roof_control: action(32, body =>
    oneOf(body.state, { vent: 3, close: 4 }),
  ),
  trigger_homelink: action(33, body => ({
    1: { 1: float(body.lat), 2: float(body.lon) },
  })),
  window_control: action(34, body =>
    oneOf(body.command, { vent: 3, close: 4 }),
  ),

  auto_conditioning_start: action(10, { 1: true }),
  auto_conditioning_stop: action(10),
  set_preconditioning_max: action(12, inOrder('on', 'manual_override')),
  remote_steering_wheel_heater_request: action(13, inOrder('on')),
  set_temps: action(14, body => ({
    5: { 3: {} },
    6: float(body.driver_temp),
    7: float(body.passenger_temp),
  })),
  set_bioweapon_mode: action(35, inOrder('on', 'manual_override')),
  remote_seat_heater_request: action(36, body => ({
    1: {
      ...oneOf(body.level, from(2, 4)),
      ...oneOf(body.seat_position, from(7, 9)),
    },
  })),
  set_climate_keeper_mode: action(
    44,
    inOrder('climate_keeper_mode', 'manual_override'),
  ),
  remote_auto_seat_climate_request: action(48, body => ({
    1: {
      1: body.auto_climate_on,
      2: body.auto_seat_position,
    },
  })),
  set_cabin_overheat_protection: action(50, inOrder('on', 'fan_only')),
  // These two levels count from 0 in the body, and from 1 on the wire.
  remote_seat_cooler_request: action(49, body => ({
    1: {
      1: Number(body.seat_cooler_level) + 1,
      2: lookUp(body.seat_position, { 1: 1, 2: 2 }),
    },
  })),
  set_cop_temp: action(66, body => ({ 1: Number(body.cop_temp) + 1 })),

  set_charge_limit: action(5, inOrder('percent')),
  charge_start: action(6, { 2: {} }),
  charge_stop: action(6, { 5: {} }),
  set_charging_amps: action(43, inOrder('charging_amps')),
  charge_port_door_close: action(61),
  charge_port_door_open: action(62),
  set_low_power_mode: action(130, inOrder('enable')),
  keep_accessory_power_mode: action(138, inOrder('enable')),

  set_scheduled_charging: action(41, inOrder('enable', 'time')),
  set_scheduled_departure: action(42, body =>
    body.enable ? departure(body) : {},
  ),
  add_charge_schedule: action(97, (body, nowS) => ({
    1: body.id ?? nowS,
    3: dayBits(body.days_of_week),
    4: body.start_enabled,
    5: body.start_time,
    6: body.end_enabled,
    7: body.end_time,
    8: body.one_time,
    9: body.enabled,
    10: float(body.lat),
    11: float(body.lon),
  })),
  remove_charge_schedule: action(98, inOrder('id')),
  add_precondition_schedule: action(99, (body, nowS) => ({
    1: body.id ?? nowS,
    3: dayBits(body.days_of_week),
    4: body.precondition_time,
    5: body.one_time,
    6: body.enabled,
    7: float(body.lat),
    8: float(body.lon),
  })),
  remove_precondition_schedule: action(100, inOrder('id')),

  media_toggle_playback: action(15),
  media_volume_up: action(16, { 1: always('sint32', 1) }),
  media_volume_down: action(16, { 1: always('sint32', -1) }),
  adjust_volume: action(16, body => ({ 3: always('float', body.volume) })),
  media_next_fav: action(17),
  media_prev_fav: action(18),
  media_next_track: action(19),
  media_prev_track: action(20),

  speed_limit_clear_pin: action(7, inOrder('pin')),
  speed_limit_set_limit: action(8, body => ({ 1: double(body.limit_mph) })),
  speed_limit_activate: action(9, body => ({ 1: true, 2: body.pin })),
  speed_limit_deactivate: action(9, body => ({ 2: body.pin })),
  reset_valet_pin: action(28),
  set_sentry_mode: action(30, inOrder('on')),
  set_valet_mode: action(31, body => ({
    1: body.on,
    2: body.on && body.password,
  })),
  guest_mode: action(65, inOrder('enable')),
  set_pin_to_drive: action(77, inOrder('on', 'password')),
  reset_pin_to_drive_pin: action(78),

  cancel_software_update: action(25),
  schedule_software_update: action(29, inOrder('offset_sec')),
  set_vehicle_name: action(54, inOrder('vehicle_name')),
};
