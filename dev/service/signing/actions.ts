import type { Received } from './wire';

/** A command by its REST name, with its REST body. */
export type Action = [name: string, body?: Record<string, unknown>];

type Reader = string | ((message: Received) => Action | undefined);

const WEEK = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday';

const dayNames = (bits: number) =>
  WEEK.split(' ')
    .filter((_, day) => Math.floor(bits / 2 ** day) % 2)
    .join(',');

/** The option for whichever field the message holds. */
const chosen = <T>(message: Received, options: Record<number, T>) =>
  options[message.present()[0] ?? 0];

/** For commands whose fields are all booleans, numbered from 1. */
const flags =
  (name: string, ...keys: string[]): Reader =>
  m => [name, Object.fromEntries(keys.map((key, at) => [key, m.flag(at + 1)]))];

const count =
  (name: string, key: string): Reader =>
  m => [name, { [key]: m.whole(1) }];

const withPassword =
  (name: string): Reader =>
  m => [name, { on: m.flag(1), password: m.text(2) || undefined }];

const INFOTAINMENT: Record<number, Reader> = {
  5: count('set_charge_limit', 'percent'),
  6: m =>
    chosen<Action>(m, {
      2: ['charge_start'],
      5: ['charge_stop'],
    }),
  7: m => ['speed_limit_clear_pin', { pin: m.text(1) }],
  8: m => ['speed_limit_set_limit', { limit_mph: m.double(1) }],
  9: m => [
    m.flag(1) ? 'speed_limit_activate' : 'speed_limit_deactivate',
    { pin: m.text(2) },
  ],
  10: m => [m.flag(1) ? 'auto_conditioning_start' : 'auto_conditioning_stop'],
  12: flags('set_preconditioning_max', 'on', 'manual_override'),
  13: flags('remote_steering_wheel_heater_request', 'on'),
  14: m => [
    'set_temps',
    { driver_temp: m.float(6), passenger_temp: m.float(7) },
  ],
  15: 'media_toggle_playback',
  16: m =>
    m.has(3)
      ? ['adjust_volume', { volume: m.float(3) }]
      : [m.signed(1) > 0 ? 'media_volume_up' : 'media_volume_down'],
  17: 'media_next_fav',
  18: 'media_prev_fav',
  19: 'media_next_track',
  20: 'media_prev_track',
  25: 'cancel_software_update',
  26: 'flash_lights',
  27: 'honk_horn',
  28: 'reset_valet_pin',
  29: count('schedule_software_update', 'offset_sec'),
  30: flags('set_sentry_mode', 'on'),
  31: withPassword('set_valet_mode'),
  32: m => [
    'sun_roof_control',
    { state: chosen(m, { 3: 'vent', 4: 'close' }) },
  ],
  33: m => [
    'trigger_homelink',
    { lat: m.inner(1).float(1), lon: m.inner(1).float(2) },
  ],
  34: m => [
    'window_control',
    { command: chosen(m, { 3: 'vent', 4: 'close' }) },
  ],
  35: flags('set_bioweapon_mode', 'on', 'manual_override'),
  36(m) {
    const [level = 0, seat = 0] = m.inner(1).present();
    return [
      'remote_seat_heater_request',
      { seat_position: seat - 7, level: level - 2 },
    ];
  },
  41: m => ['set_scheduled_charging', { enable: m.flag(1), time: m.whole(2) }],
  42: m => [
    'set_scheduled_departure',
    {
      enable: m.flag(1),
      departure_time: m.whole(2),
      preconditioning_enabled: m.has(3),
      preconditioning_weekdays_only: m.inner(3).has(2),
      off_peak_charging_enabled: m.has(4),
      off_peak_charging_weekdays_only: m.inner(4).has(2),
      end_off_peak_time: m.whole(5),
    },
  ],
  43: count('set_charging_amps', 'charging_amps'),
  44: count('set_climate_keeper_mode', 'climate_keeper_mode'),
  48: m => [
    'remote_auto_seat_climate_request',
    {
      auto_climate_on: m.inner(1).flag(1),
      auto_seat_position: m.inner(1).whole(2),
    },
  ],
  49: m => [
    'remote_seat_cooler_request',
    {
      seat_cooler_level: m.inner(1).whole(1) - 1,
      seat_position: m.inner(1).whole(2),
    },
  ],
  50: flags('set_cabin_overheat_protection', 'on', 'fan_only'),
  54: m => ['set_vehicle_name', { vehicle_name: m.text(1) }],
  61: 'charge_port_door_close',
  62: 'charge_port_door_open',
  65: flags('guest_mode', 'enable'),
  66: m => ['set_cop_temp', { cop_temp: m.whole(1) - 1 }],
  77: withPassword('set_pin_to_drive'),
  78: 'reset_pin_to_drive_pin',
  97: m => [
    'add_charge_schedule',
    {
      id: m.whole(1),
      days_of_week: dayNames(m.whole(3)),
      start_enabled: m.flag(4),
      start_time: m.whole(5),
      end_enabled: m.flag(6),
      end_time: m.whole(7),
      one_time: m.flag(8),
      enabled: m.flag(9),
      lat: m.float(10),
      lon: m.float(11),
    },
  ],
  98: count('remove_charge_schedule', 'id'),
  99: m => [
    'add_precondition_schedule',
    {
      id: m.whole(1),
      days_of_week: dayNames(m.whole(3)),
      precondition_time: m.whole(4),
      one_time: m.flag(5),
      enabled: m.flag(6),
      lat: m.float(7),
      lon: m.float(8),
    },
  ],
  100: count('remove_precondition_schedule', 'id'),
  130: flags('set_low_power_mode', 'enable'),
  138: flags('keep_accessory_power_mode', 'enable'),
};

const REMOTE_ACTIONS: Record<number, Action> = {
  0: ['door_unlock'],
  1: ['door_lock'],
  20: ['remote_start_drive'],
  30: ['wake_up'],
};

export function securityAction(payload: Received): Action | undefined {
  return payload.has(2)
    ? REMOTE_ACTIONS[payload.whole(2)]
    : chosen<Action>(payload.inner(4), {
        5: ['actuate_trunk', { which_trunk: 'rear' }],
        6: ['actuate_trunk', { which_trunk: 'front' }],
      });
}

export function infotainmentAction(payload: Received): Action | undefined {
  const action = payload.inner(2);
  const [field = 0] = action.present();
  const reader = INFOTAINMENT[field];
  return typeof reader === 'string' ? [reader] : reader?.(action.inner(field));
}
