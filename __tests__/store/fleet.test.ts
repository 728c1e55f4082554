import { i18n } from '../../src/locales';
import { DAY, MINUTE } from '../../src/utils/clock';
import { billOf } from '../../src/utils/fleetBill';
import { credentialsSchema } from '../../src/utils/fleetSetup';
import {
  accountOf,
  aSignedInWorld,
  carOf,
  carsOf,
  connectFleet,
  CREDENTIALS,
  pathsOf,
} from '../support/account';
import { aWorld, S, THREE } from '../support/world';

const fleetOf = world => world.services.fleet.getState();
const bill = world =>
  billOf(world.services.fleetUsage.getState().usage, world.clock.now());
const hostsOf = world => [
  ...new Set(pathsOf(world).map(path => path.split('/')[1])),
];

async function aFleetWorld() {
  const world = await aWorld();
  await connectFleet(world);
  world.control.clearRequests();
  return world;
}

describe('set-up', () => {
  const parse = (changes, platform = 'android') =>
    credentialsSchema(i18n.t, platform).safeParse({
      ...CREDENTIALS,
      ...changes,
    });

  test('takes values as they are pasted', () => {
    expect(
      parse({
        clientId: ' stand-in-client\n',
        domain: ' HTTPS://Example.com/ ',
      }).data,
    ).toEqual(CREDENTIALS);
  });

  test.each([
    ['clientId', ''],
    ['clientSecret', ' '],
    ['domain', 'my site'],
    ['redirectUri', 'example.com'],
    ['redirectUri', 'myapp://done'],
  ])('refuses the %s %j', (field, value) => {
    expect(parse({ [field]: value }).error.issues[0].path).toEqual([field]);
  });

  test('signs in with a pasted address only if its state is ours, also after a restart', async () => {
    const world = await aWorld();
    await fleetOf(world).saveCredentials({
      ...CREDENTIALS,
      redirectUri: 'https://example.com/back',
    });
    await fleetOf(world).register();
    const visit = async () => {
      await fleetOf(world).openSignInPage();
      return world.owner.signInAt(world.owner.opened.at(-1));
    };
    const stale = await visit();
    const address = await visit();
    await world.relaunch();
    world.control.clearRequests();

    const { signInWith } = fleetOf(world);
    expect(await signInWith('https://example.com/back')).toBe('noCode');
    expect(await signInWith('https://example.com/back?code=%E0%A4')).toBe(
      'noCode',
    );
    expect(
      await signInWith('https://example.com/back?error=login_cancelled'),
    ).toBe('declined');
    expect(await signInWith(stale)).toBe('wrongState');
    expect(pathsOf(world)).toEqual([]);

    expect(await signInWith(` ${address}#\n`)).toBeNull();
    expect(accountOf(world).connections).toEqual(['fleet']);
    expect(await signInWith(address)).toBe('wrongState');
  });

  test('names wrong credentials', async () => {
    const world = await aWorld();
    await fleetOf(world).saveCredentials({
      ...CREDENTIALS,
      clientSecret: 'wrong',
    });
    await fleetOf(world).register();
    expect(fleetOf(world).registerError.reason).toBe('credentialsRefused');
    expect(fleetOf(world).registered).toBeFalsy();
  });

  test('moves to the account’s region, registers there, and lists every page', async () => {
    const world = await aWorld();
    world.control.setRegion('eu');
    world.control.setLongestPage(2);
    await connectFleet(world);
    expect(fleetOf(world)).toMatchObject({
      credentials: { region: 'eu' },
      registered: true,
    });
    expect(carsOf(world).vehicles).toHaveLength(3);
  });
});

test('a 421 that names an address of no region is not followed', async () => {
  const world = await aFleetWorld();
  const error =
    'user out of region, use base URL: https://stand-in.invalid/car/elsewhere, see';
  world.control.failNext('', { status: 421, body: { error } });
  await expect(carsOf(world).refreshList()).rejects.toMatchObject({
    reason: 'wrongRegion',
  });
  expect(hostsOf(world)).toEqual(['fleet-na']);
});

test('beside the owner API, it reads only once that is closed', async () => {
  const world = await aSignedInWorld();
  await connectFleet(world);
  world.control.clearRequests();
  await carsOf(world).refreshCar(S);
  expect(hostsOf(world)).toEqual(['owner']);

  world.control.closeOwnerApi();
  expect(await carsOf(world).refreshCar(S)).toMatchObject({ vin: S });
  expect(pathsOf(world).at(-1)).toBe(
    `/fleet-na/api/1/vehicles/${S}/vehicle_data`,
  );
  expect(accountOf(world).connections).toEqual(['fleet', 'owner']);

  await fleetOf(world).disconnect();
  expect(accountOf(world).connections).toEqual(['owner']);
  expect(world.phone.state.keychain.get('account')).not.toMatch(
    /fleet|stand-in-secret/,
  );
});

test('a command that the owner API has closed moves to Fleet, and reads do not', async () => {
  const world = await aSignedInWorld();
  await connectFleet(world);
  world.control.clearRequests();
  world.control.failNext('/command/', {
    status: 412,
    body: { error: 'Endpoint is only available on fleetapi' },
  });
  await world.services.api.sendCommand(carOf(world, S), {
    name: 'remote_seat_heater_request',
    body: { seat_position: 1, level: 2 },
  });
  await world.services.api.readData(carOf(world, S));
  expect(
    world.control
      .requests()
      .map(({ path, body }) => [path.split('/')[1], body]),
  ).toEqual([
    ['owner', { heater: 1, level: 2 }],
    ['fleet-na', { seat_position: 1, level: 2 }],
    ['owner', null],
  ]);
});

test('a read whose reply is lost counts towards the cap', async () => {
  const world = await aFleetWorld();
  world.control.loseReply('vehicle_data');
  await expect(
    world.clock.until(carsOf(world).refreshCar(S)),
  ).rejects.toMatchObject({ reason: 'timeout' });
  expect(bill(world).calls.read).toBe(1);
});

test.each([
  [422, 'signingUnsupported', false],
  [503, 'carUnavailable', false],
  [504, 'serviceFault', true],
])(
  'a signed message that meets a %i is %s',
  async (status, reason, mayHaveRun) => {
    const world = await aFleetWorld();
    world.control.failNext('signed_command', { status });
    await expect(
      world.services.api.sendSigned(
        carOf(world, THREE),
        Uint8Array.of(1, 2, 3),
      ),
    ).rejects.toMatchObject({ reason, mayHaveRun });
    expect(world.control.requests()).toMatchObject([
      { body: { routable_message: 'AQID' } },
    ]);
  },
);

test('billed calls are counted across a restart, and anew each month', async () => {
  const world = await aFleetWorld();
  await carsOf(world).wake(S);
  await carsOf(world).refreshCar(S);
  await world.services.api.sendCommand(carOf(world, S), {
    name: 'honk_horn',
    body: {},
  });
  world.control.failNext('vehicle_data', { status: 500 });
  await expect(carsOf(world).refreshCar(S)).rejects.toMatchObject({
    reason: 'serviceFault',
  });

  await world.relaunch();
  expect(bill(world)).toEqual({
    month: '2026-06',
    calls: { read: 1, command: 1, wake: 1 },
    costUsd: 0.023,
    capUsd: 10,
    cap: 'ok',
  });
  await world.clock.advance(30 * DAY);
  expect(bill(world)).toMatchObject({ month: '2026-07', costUsd: 0 });
});

test('the cap warns early, then stops repeated reads but not one by hand', async () => {
  const world = await aFleetWorld();
  await world.services.fleetUsage.getState().setCap(0.04);
  world.services.activity.watch(S);
  await world.clock.advance(2.5 * MINUTE);
  expect(bill(world)).toMatchObject({ calls: { read: 16 }, cap: 'near' });
  await world.clock.advance(2 * MINUTE);
  expect(bill(world)).toMatchObject({ calls: { read: 20 }, cap: 'reached' });

  await expect(
    world.services.api.readData(carOf(world, S)),
  ).rejects.toMatchObject({ reason: 'capReached' });
  await carsOf(world).refreshCar(S);
  expect(pathsOf(world, 'vehicle_data')).toHaveLength(21);
});
