import { HOUR, MINUTE, SECOND } from '../../src/utils/clock';
import {
  accountOf,
  aSignedInWorld,
  carsOf,
  connectFleet,
  pathsOf,
} from '../support/account';
import { aRecording } from '../support/builders';
import { anUnlaunchedWorld, aWorld, S } from '../support/world';

const stored = world =>
  JSON.parse(world.phone.state.keychain.get('account') ?? '{}');
const list = world => world.clock.until(world.services.api.listVehicles());

test('signing in keeps two tokens and their expiry, and they outlast a restart', async () => {
  const world = await aWorld();
  expect(await world.signIn()).toBe(true);
  expect(stored(world)).toEqual({
    realm: 'world',
    owner: {
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      expiresAt: Date.parse('2026-06-01T16:00:00Z'),
    },
  });
  await world.relaunch();
  expect(await list(world)).toHaveLength(3);
});

test('a cancelled or refused sign-in keeps nothing, and can be tried again', async () => {
  const world = await aWorld();
  world.owner.login = null;
  expect(await accountOf(world).signIn()).toBe(false);
  world.control.failNext('/token', {
    status: 400,
    body: { error: 'invalid_auth_code' },
  });
  await expect(world.signIn()).rejects.toMatchObject({
    reason: 'signInFailed',
    detail: 'invalid_auth_code',
  });
  expect(world.phone.state.keychain.size).toBe(0);
  expect(await world.signIn()).toBe(true);
});

test.each([
  ['https://stand-in.invalid/car/auth-cn/oauth2/v3', '/auth-cn'],
  ['https://stand-in.invalid/car/auth-cn.other/oauth2/v3', '/auth'],
  ['https://stand-in.invalid/car/elsewhere/oauth2/v3', '/auth'],
])('the issuer %s sends the code to %s', async (issuer, host) => {
  const world = await aWorld();
  world.ports.device.browser.authorize = async () => ({
    code: 'code',
    verifier: 'verifier',
    issuer,
  });
  await expect(world.signIn()).rejects.toMatchObject({
    reason: 'signInFailed',
  });
  expect(pathsOf(world)).toEqual([`${host}/oauth2/v3/token`]);
});

test('an expired token is refreshed before the call', async () => {
  const world = await aSignedInWorld();
  await world.clock.advance(8 * HOUR);
  await list(world);
  expect(pathsOf(world)).toEqual([
    '/auth/oauth2/v3/token',
    '/owner/api/1/products',
  ]);
});

test('three calls that meet a 401 share one refresh, and the new pair is saved', async () => {
  const world = await aSignedInWorld({ latencyMs: 100 });
  const before = stored(world).owner;
  world.control.expireTokens();
  const { listVehicles } = world.services.api;
  const lists = await world.clock.until(
    Promise.all([listVehicles(), listVehicles(), listVehicles()]),
  );
  expect(lists.map(cars => cars.length)).toEqual([3, 3, 3]);
  expect(pathsOf(world, '/token')).toHaveLength(1);
  expect(stored(world).owner.refreshToken).not.toBe(before.refreshToken);
});

test('a refresh that brings no refresh token keeps the old one, and a second 401 signs nobody out', async () => {
  const world = await aSignedInWorld();
  const { refreshToken } = stored(world).owner;
  world.control.expireTokens();
  world.control.failNext('/token', {
    status: 200,
    body: { access_token: 'unknown' },
  });
  await expect(list(world)).rejects.toMatchObject({ reason: 'tokenRefused' });
  expect(pathsOf(world, '/token')).toHaveLength(1);
  expect(stored(world).owner).toMatchObject({
    accessToken: 'unknown',
    refreshToken,
  });
  expect(await list(world)).toHaveLength(3);
});

test.each([
  ['timeout', 'silence'],
  ['serviceFault', { status: 503 }],
  ['rateLimited', { status: 429, headers: { 'Retry-After': '20' } }],
  ['badRequest', { status: 403, body: '<html>Access Denied</html>' }],
  ['badRequest', { status: 400, body: '<html>Bad Request</html>' }],
  ['badRequest', { status: 400, body: { error: 'temporarily_unavailable' } }],
  ['tokenRefused', { status: 401, body: '' }],
  ['badReply', { status: 200, body: 'Welcome to this network' }],
])('a refresh that ends in %s keeps the tokens', async (reason, failure) => {
  const world = await aSignedInWorld();
  world.control.expireTokens();
  world.control.failNext('/token', failure);
  await expect(list(world)).rejects.toMatchObject({ reason });
  expect(world.services.connection.getState().offline).toBe(
    reason === 'timeout',
  );
  await world.clock.advance(MINUTE);
  expect(await list(world)).toHaveLength(3);
});

test('a rejected grant deletes only the tokens', async () => {
  const world = await aSignedInWorld();
  const { database, keys, fleet } = world.services;
  await connectFleet(world);
  const publicKey = await keys.getState().fleetPublicKey();
  await database.recordings.save(aRecording({ vin: S }));

  world.control.revokeTokens();
  await expect(list(world)).rejects.toMatchObject({ reason: 'signedOut' });
  expect(accountOf(world)).toMatchObject({
    connections: ['fleet'],
    ended: 'owner',
  });
  await expect(list(world)).rejects.toMatchObject({ reason: 'signedOut' });
  expect(accountOf(world).connections).toEqual([]);

  expect(JSON.stringify(stored(world))).not.toContain('Token');
  expect(fleet.getState().credentials.clientId).toBe('stand-in-client');
  expect(await keys.getState().fleetPublicKey()).toBe(publicKey);
  expect(await database.recordings.list()).toHaveLength(1);
});

test.each([
  ['refresh', 1.5, world => world.control.expireTokens()],
  ['list', 0.5, () => undefined],
])(
  'a %s that arrives after sign-out brings nothing back',
  async (_, seconds, prepare) => {
    const world = await aSignedInWorld({ latencyMs: SECOND });
    prepare(world);
    const late = Promise.allSettled([carsOf(world).refreshList()]);
    await world.clock.advance(seconds * SECOND);
    await world.services.signOut();
    await world.clock.until(late);
    expect(world.phone.state.keychain.size).toBe(0);
    expect(carsOf(world).vehicles.map(car => car.id)).toEqual([
      null,
      null,
      null,
    ]);
  },
);

test('a keychain that cannot be read signs nobody out, and is read again', async () => {
  const world = await aSignedInWorld();
  world.faults.keychainReads = true;
  await world.relaunch();
  await world.clock.advance(MINUTE);
  await expect(list(world)).rejects.toMatchObject({ reason: 'keychainLocked' });
  expect(accountOf(world).connections).toEqual(['owner']);

  world.faults.keychainReads = false;
  await world.clock.advance(MINUTE);
  expect(pathsOf(world)).toEqual(['/owner/api/1/products']);
});

test('a new pair that the keychain refused is saved on the next call', async () => {
  const world = await aSignedInWorld();
  jest
    .spyOn(world.ports.device.secrets, 'set')
    .mockRejectedValueOnce(new Error('locked'));
  world.control.expireTokens();
  await list(world);
  await world.relaunch();
  world.control.expireTokens();
  expect(await list(world)).toHaveLength(3);
});

test('a fresh install clears what an earlier one left in the keychain', async () => {
  const world = anUnlaunchedWorld();
  const { keychain } = world.phone.state;
  keychain.set('account', '{"owner":{"accessToken":"old"}}').set('key', 'old');
  await world.relaunch();
  expect(accountOf(world).connections).toEqual([]);
  expect(keychain.size).toBe(0);
});
