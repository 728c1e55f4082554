import { PLACES } from '../../dev/car/places';
import { CARS } from '../../dev/car/profiles';
import { MINUTE } from '../../src/utils/clock';
import { S, X } from '../support/world';
import { aSignedInCaller } from './wire';

const HOME = PLACES.home.position;
const FAR = PLACES.office.position;

it.each([
  ['set_charge_limit', { percent: 80 }, {}, 'already_set'],
  ['charge_start', {}, {}, 'disconnected'],
  ['charge_start', {}, { cable: 'AC', soc: 80 }, 'complete'],
  ['charge_stop', {}, {}, 'not_charging'],
  ['charge_port_door_close', {}, {}, 'already closed'],
  ['charge_port_door_close', {}, { cable: 'AC' }, 'cable connected'],
  ['honk_horn', {}, { gear: 'D' }, 'not_in_park'],
  ['trigger_homelink', FAR, {}, 'too_far_from_vehicle'],
  ['window_control', { command: 'close' }, {}, 'too_far_from_vehicle'],
  ['auto_conditioning_start', {}, { soc: 5 }, 'low_soc'],
  ['set_bioweapon_mode', { on: true }, {}, 'not_supported'],
  ['schedule_software_update', { offset_sec: 0 }, {}, 'no_update_available'],
  [
    'remote_seat_heater_request',
    { heater: 0, level: 2 },
    {},
    'cabin comfort remote settings not enabled',
  ],
  [
    'speed_limit_deactivate',
    { pin: '0000' },
    { speedLimit: true, speedLimitPin: '1234' },
    'incorrect_pin',
  ],
])('refuses %s %j in the state %j', async (name, body, state, reason) => {
  const { command, control } = await aSignedInCaller();
  control.set(S, state);
  const before = control.state(S);
  expect(await command(name, body)).toMatchObject({
    status: 200,
    response: { result: false, reason },
  });
  expect(control.state(S)).toEqual(before);
});

it.each([
  ['set_charge_limit', { percent: '80' }, 'invalid_field'],
  ['remote_seat_heater_request', { heater: 0, level: 4 }, 'invalid_field'],
  ['speed_limit_activate', { pin: '123' }, 'invalid_field'],
  ['navigation_request', {}, 'invalid_command'],
  ['take_off', {}, 'invalid_command'],
])('answers 400 to %s %j', async (name, body, error) => {
  const { command } = await aSignedInCaller();
  expect(await command(name, body)).toMatchObject({ status: 400, error });
});

it('passes nothing on to a car that sleeps, or that needs signing', async () => {
  const { command, control } = await aSignedInCaller();
  control.sleep(S);
  expect((await command('door_unlock')).status).toBe(408);
  expect((await command('door_unlock', {}, CARS.three)).status).toBe(403);
  expect(control.commands(S)).toEqual([]);
  expect(control.commands(CARS.three.vin)).toEqual([]);
});

it('moves the garage door only from beside it', async () => {
  const { command, control } = await aSignedInCaller();
  await command('trigger_homelink', HOME);
  control.set(S, { point: PLACES.office.point });
  expect((await command('trigger_homelink', FAR)).response.result).toBe(true);
  expect(control.state(S).garageOpen).toBe(true);
});

it('keeps a schedule with its days as bits', async () => {
  const { command, data } = await aSignedInCaller();
  const entry = { id: 7, enabled: true, precondition_time: 450 };
  const body = { ...entry, ...HOME, days_of_week: 'Sunday,Tuesday' };
  await command('add_precondition_schedule', body, CARS.x);
  const group = 'preconditioning_schedule_data';
  const { response } = await data(CARS.x, `?endpoints=${group}`);
  expect(response[group].precondition_schedules).toMatchObject([
    { ...entry, days_of_week: 5, latitude: HOME.lat },
  ]);
});

it('installs an update in 25 minutes', async () => {
  const { command, control, clock } = await aSignedInCaller();
  await command('schedule_software_update', { offset_sec: 60 }, CARS.x);
  await clock.advance(25 * MINUTE);
  expect(control.state(X).firmware).toBe('2026.8.6');
  await clock.advance(MINUTE);
  expect(control.state(X).firmware).toBe('2026.14.3');
});
