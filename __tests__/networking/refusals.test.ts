import { MINUTE, SECOND } from '../../src/utils/clock';
import { errorText } from '../../src/utils/errorText';
import { accountOf, aSignedInWorld, carOf, pathsOf } from '../support/account';
import { S, THREE } from '../support/world';

const HONK = { name: 'honk_horn', body: {} };
const DOCS = 'https://developer.tesla.com/docs/fleet-api';

let world;
beforeEach(async () => {
  world = await aSignedInWorld();
});

const failureOf = promise =>
  world.clock.until(
    promise.then(
      () => null,
      error => error,
    ),
  );
const read = () => failureOf(world.services.api.readData(carOf(world, S)));
const honk = (vin = S) =>
  failureOf(world.services.api.sendCommand(carOf(world, vin), HONK));
const inWords = error => errorText(error, world.services.t, world.clock.now());

test.each([
  [400, 'invalid_command', 'badRequest', false],
  [401, 'mobile_access_disabled', 'mobileAccessOff', false],
  [402, '', 'paymentRequired', false],
  [403, `forbidden, see ${DOCS}`, 'fleetOnly', false],
  [
    403,
    `Tesla Vehicle Command Protocol required, see ${DOCS}`,
    'signingRequired',
    false,
  ],
  [403, 'Unauthorized missing scopes', 'missingScopes', false],
  [403, 'unsupported vehicle', 'unsupportedVehicle', false],
  [403, 'account disabled: EXCEEDED_LIMIT', 'accountDisabled', false],
  [404, 'not_found', 'notFound', false],
  [405, 'vehicle is currently in service', 'inService', false],
  [406, '', 'badRequest', false],
  [
    408,
    'vehicle unavailable: vehicle is offline or asleep',
    'carUnavailable',
    false,
  ],
  [408, 'timeout', 'carUnavailable', true],
  [412, 'Endpoint is only available on fleetapi', 'fleetOnly', false],
  [
    412,
    `Account must be registered in the current region, see ${DOCS}`,
    'notRegistered',
    false,
  ],
  [421, 'user out of region', 'wrongRegion', false],
  [422, '', 'badRequest', false],
  [423, '', 'accountLocked', false],
  [451, '', 'privacyRefused', false],
  [500, '', 'serviceFault', true],
  [503, '', 'serviceFault', true],
  [504, '', 'serviceFault', true],
  [540, '', 'carFault', true],
  [200, 'no result', 'badReply', true],
])(
  '%i "%s" is %s: one request, and no sign-out',
  async (status, text, reason, mayHaveRun) => {
    world.control.failNext('command', {
      status,
      body: { response: null, error: text },
    });
    const error = await honk();
    expect(error).toMatchObject({ reason, mayHaveRun });
    expect(inWords(error)).toMatch(/^[A-Z].+ .+\./);
    expect(pathsOf(world, 'command')).toHaveLength(1);
    expect(pathsOf(world, '/token')).toEqual([]);
    expect(accountOf(world).connections).toEqual(['owner']);
  },
);

test.each([
  [403, `forbidden, see ${DOCS}`],
  [412, 'Endpoint is only available on fleetapi'],
])(
  '%i "%s" on a data read marks the owner API as closed',
  async (status, error) => {
    world.control.failNext('vehicle_data', { status, body: { error } });
    expect(await read()).toMatchObject({ reason: 'apiClosed' });
    expect(world.services.connection.getState().apiClosed).toBe(true);
  },
);

test('a newer car refuses a plain command, and that is explained', async () => {
  expect(inWords(await honk(THREE))).toBe(
    'This car takes only signed commands. Pair a key with it first.',
  );
  expect(pathsOf(world)).toHaveLength(1);
});

test('the service’s own words are passed on, but no token and no web page', async () => {
  world.control.failNext('command', {
    status: 400,
    body: `bad ${'t0ken'.repeat(20)}`,
  });
  expect(inWords(await honk())).toBe(
    'The request was refused. Tesla said: “bad …”',
  );
  world.control.failNext('command', {
    status: 403,
    body: '<html>Access Denied</html>',
  });
  expect(inWords(await honk())).toBe('The request was refused.');
});

test('a call times out after 15 s, and only a command may then have run', async () => {
  world.control.failNext('vehicle_data', 'silence');
  const start = world.clock.now();
  expect(await read()).toMatchObject({ reason: 'timeout', mayHaveRun: false });
  expect(world.clock.now() - start).toBe(15 * SECOND);

  world.control.loseReply('command');
  expect(await honk()).toMatchObject({ reason: 'timeout', mayHaveRun: true });
  await world.clock.advance(5 * MINUTE);
  expect(world.control.commands(S)).toMatchObject([HONK]);
});

describe('a 429', () => {
  test.each(['retryAfter', 'reset', 'text'])(
    'stated as %s holds every caller until its time is up',
    async form => {
      world.control.rateLimit(40_000, form);
      expect(inWords(await read())).toBe('Try again in 11 h 7 min');

      await world.clock.advance(39_970 * SECOND);
      expect(inWords(await honk())).toBe('Try again in 30 s');
      expect(await failureOf(world.services.api.listVehicles())).toMatchObject({
        reason: 'rateLimited',
      });
      expect(pathsOf(world)).toHaveLength(1);

      await world.clock.advance(30 * SECOND);
      expect(world.services.connection.getState().retryAt).toBeNull();
      expect(await failureOf(world.services.api.listVehicles())).toBeNull();
    },
  );

  test.each([
    [{}, 300],
    [{ 'Retry-After': 'soon' }, 300],
    [{ 'Retry-After': '0' }, 1],
    [{ 'Retry-After': 'Mon, 01 Jun 2026 08:01:30 GMT' }, 90],
    [{ 'RateLimit-Reset': '1780300920' }, 120],
    [{ 'RateLimit-Wakes-Reset': '45' }, 45],
  ])('with the headers %j waits %i s', async (headers, seconds) => {
    world.control.failNext('', { status: 429, headers });
    expect(inWords(await read())).toBe(`Try again in ${seconds} s`);
  });
});
