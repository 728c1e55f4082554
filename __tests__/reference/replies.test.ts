import { strToU8 } from 'fflate';
import { parseReading } from '../../src/networking/reading';
import { refusalOf } from '../../src/networking/refusals';
import {
  parseCommandReply,
  parseList,
  parseState,
} from '../../src/networking/replies';
import { parseFrame } from '../../src/networking/stream';
import { accountOf, aSignedInWorld } from '../support/account';
import { referenceFiles, referenceText } from '../support/reference';

const replies = folder =>
  referenceFiles('replies', folder).map(name => [
    name,
    referenceText('replies', folder, name),
  ]);
const reply = path => referenceText('replies', path);

const km = miles =>
  miles === undefined ? undefined : expect.closeTo(miles * 1.609344, 6);

describe('vehicle data', () => {
  test.each(replies('vehicle_data'))(
    '%s parses to metric values',
    (_, text) => {
      const data = JSON.parse(text, (__, value) => value ?? undefined).response;
      const {
        charge_state: charge,
        climate_state: cabin,
        drive_state: motion,
        vehicle_state: state,
      } = data;
      const {
        t,
        battery,
        charging,
        climate,
        drive,
        body,
        tyres,
        openers,
        security,
        software,
      } = parseReading(text, 0);
      const pairs = [
        [t, motion.timestamp],
        [battery.level, charge.battery_level],
        [battery.usableLevel, charge.usable_battery_level],
        [battery.ratedRangeKm, km(charge.battery_range)],
        [battery.idealRangeKm, km(charge.ideal_battery_range)],
        [battery.chargeToMaxCount, charge.max_range_charge_counter],
        [charging.state, charge.charging_state],
        [charging.limit, charge.charge_limit_soc],
        [charging.powerKw, charge.charger_power],
        [charging.energyAddedKwh, charge.charge_energy_added],
        [charging.rangeAddedKm, km(charge.charge_miles_added_rated)],
        [climate.insideTempC, cabin.inside_temp],
        [climate.outsideTempC, cabin.outside_temp],
        [climate.seatHeat.frontLeft, Number(cabin.seat_heater_left)],
        [drive.odometerKm, km(state.odometer)],
        [drive.speedKmh, km(motion.speed)],
        [drive.powerKw, motion.power],
        [drive.gear, motion.shift_state],
        [drive.position?.lat, motion.latitude],
        [drive.position?.lon, motion.longitude],
        [body.locked, state.locked],
        [tyres.pressureBar.frontLeft, state.tpms_pressure_fl],
        [tyres.pressureBar.rearRight, state.tpms_pressure_rr],
        [openers.count, state.homelink_device_count],
        [security.sentry, state.sentry_mode],
        [security.speedLimitKmh, km(state.speed_limit_mode?.current_limit_mph)],
        [software.version, state.car_version.match(/^[\d.]+/)[0]],
      ];
      expect(pairs.map(([parsed]) => parsed)).toEqual(
        pairs.map(([, sent]) => sent),
      );
    },
  );

  test.each([
    [
      'model-3-fw2019.32-dc-charging',
      {
        battery: {
          level: 44,
          ratedRangeKm: expect.closeTo(160.677),
          chargeToMaxCount: 1,
        },
        charging: { current: 'DC', powerKw: 100, minutesToFull: 15 },
        drive: { odometerKm: expect.closeTo(11205.994), powerKw: -100 },
        display: { distanceUnit: 'km', tempUnit: 'C' },
      },
    ],
    [
      'model-s-fw2022.8-charging-route',
      {
        charging: { current: 'AC' },
        route: {
          distanceKm: expect.closeTo(31.865),
          minutesToArrival: 34.13,
          socAtArrival: 40,
        },
      },
    ],
  ])('%s has its known figures', (name, figures) => {
    expect(parseReading(reply(`vehicle_data/${name}.json`), 0)).toMatchObject(
      figures,
    );
  });

  test('leftovers of an ended route and an old update are not shown', () => {
    const { route, software } = parseReading(
      reply('vehicle_data/model-3-fw2023.38-charging-tpms.json'),
      0,
    );
    expect(route).toEqual({});
    expect(software).toEqual({ version: '2023.38.6' });
  });
});

test.each([
  ['products-energy-only', []],
  [
    'products-model-3-with-config',
    [{ id: '1', model: '3', needsSigning: true }],
  ],
  [
    'products-model-3-without-config',
    [{ id: '123', streamId: '123', model: '3', modelYear: 2021 }],
  ],
  [
    'products-model-y',
    [{ id: '9111111111111043', model: 'Y', needsSigning: true }],
  ],
  [
    'products-two-model-s-asleep',
    [
      {
        displayName: null,
        state: 'asleep',
        modelYear: 2013,
        needsSigning: false,
      },
      {
        displayName: null,
        state: 'asleep',
        modelYear: 2015,
        needsSigning: false,
      },
    ],
  ],
  [
    'vehicles-2014-no-id_s',
    [{ id: '1111111111111111001', streamId: '411111003', modelYear: 2012 }],
  ],
  [
    'vehicles-2019-id-above-2pow53',
    [{ id: '21111111111111005', model: 'S', displayName: 'Example car' }],
  ],
])('the list %s', (name, cars) => {
  expect(parseList(reply(`lists/${name}.json`), 0).cars).toMatchObject(cars);
});

test('the reply to a wake', () => {
  expect(parseState(reply('lists/wake_up-2014.json'))).toBe('online');
});

test.each(replies('commands'))('the command reply %s', (_, text) => {
  const { result, reason } = JSON.parse(text).response;
  expect(parseCommandReply(text)).toEqual(
    result ? { ok: true } : { ok: false, reason },
  );
});

test.each(replies('errors'))('the refusal %s', (name, text) => {
  const status = parseInt(name, 10);
  const reasons = {
    400: 'badRequest',
    408: 'carUnavailable',
    421: 'wrongRegion',
  };
  expect(refusalOf({ status, text, headers: {} }, true)).toMatchObject({
    reason: reasons[status],
    mayHaveRun: false,
  });
});

test.each([
  [
    'frame-kinds',
    { t: 1573135344345, odometerKm: km(14932.8), soc: 54, elevationM: 236 },
    [{ type: 'closed', cause: 'tokenRefused' }],
  ],
  [
    'parked-then-disconnected',
    {
      t: 1577909378751,
      odometerKm: km(18421.1),
      powerKw: 0,
      ratedRangeKm: km(242),
    },
    [],
  ],
])('the stream %s', (name, sample, ending) => {
  const events = JSON.parse(reply(`stream/${name}.json`)).map(frame =>
    parseFrame(strToU8(JSON.stringify(frame))),
  );
  expect(events).toMatchObject([
    undefined,
    { type: 'sample', sample },
    { type: 'carDisconnected' },
    ...ending,
  ]);
  expect(events[1].sample).not.toHaveProperty('speedKmh');
});

test.each([
  ['token-refresh', 200, ['owner'], 'example-refresh-token'],
  ['error-invalid_grant', 400, [], undefined],
])('the token reply %s', async (name, status, connections, refreshToken) => {
  const world = await aSignedInWorld();
  world.control.expireTokens();
  world.control.failNext('/token', {
    status,
    body: reply(`auth/${name}.json`),
  });
  await Promise.allSettled([world.services.api.listVehicles()]);
  const stored = JSON.parse(world.phone.state.keychain.get('account') ?? '{}');
  expect(accountOf(world).connections).toEqual(connections);
  expect(stored.owner?.refreshToken).toBe(refreshToken);
});
