import { pair } from '../support/keys';
import { aWorld, THREE } from '../support/world';

let world;
const keys = () => world.services.keys.getState();
const inCar = () => world.control.keyStatus(THREE);
const stored = () => JSON.parse(world.phone.state.keychain.get('signing.keys'));

beforeEach(async () => {
  world = await aWorld();
  await world.signIn();
});

test('pairing waits for the key card, enrols a driver and lets go of the link', async () => {
  await pair(world, async () => {
    await world.clock.advance(30_000);
    expect(keys()).toMatchObject({ pairing: { step: 'tapCard' }, paired: [] });
    world.control.tapKeyCard(THREE);
  });
  expect(keys()).toMatchObject({ pairing: null, paired: [THREE] });
  expect(inCar()).toMatchObject({ keys: ['driver'], links: 1 });
  await world.clock.advance(10_000);
  expect(inCar().links).toBe(0);
});

test.each([
  ['noCard', () => {}],
  ['denied', vin => world.control.denyKey(vin)],
  ['linkLost', vin => world.control.setBluetoothRange(vin, false)],
])('pairing fails as %s, and can be tried again', async (failure, inTheCar) => {
  await pair(world, inTheCar);
  expect(keys()).toMatchObject({
    pairing: { step: 'failed', failure },
    paired: [],
  });
  world.control.setBluetoothRange(THREE, true);
  await pair(world);
  expect(keys().paired).toEqual([THREE]);
});

test.each(['off', 'refused', 'unsupported', 'locationOff'])(
  'pairing says when Bluetooth is %s',
  async failure => {
    world.bluetooth.setState(failure);
    await pair(world);
    expect(keys().pairing).toEqual({ step: 'failed', failure });
  },
);

test('another car in range is not taken for this one', async () => {
  world.control.setBluetoothRange(THREE, false);
  await pair(world);
  expect(keys().pairing).toEqual({ step: 'failed', failure: 'away' });
});

test('a card tapped after cancelling leaves no second key in the car', async () => {
  await pair(world, keys().cancelPairing);
  expect(keys()).toMatchObject({ pairing: null, paired: [] });
  world.control.tapKeyCard(THREE);
  await pair(world, () => {});
  expect(keys().paired).toEqual([THREE]);
  expect(inCar().keys).toEqual(['driver']);
});

test('the Fleet key stays the same, and is not the Bluetooth key', async () => {
  const [pem, again] = await Promise.all([
    keys().fleetPublicKey(),
    keys().fleetPublicKey(),
  ]);
  await pair(world);
  await world.relaunch();
  expect([again, await keys().fleetPublicKey()]).toEqual([pem, pem]);
  expect(keys().paired).toEqual([THREE]);
  expect(stored().fleet.privateKey).not.toBe(stored()[THREE].privateKey);
});

test('a private key is in the keychain, and neither in the store nor in the database', async () => {
  await pair(world);
  const { query } = world.services.database.sql;
  const tables = await query(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  const rows = await Promise.all(
    tables.map(({ name }) => query(`SELECT * FROM ${name}`)),
  );
  const { privateKey } = stored()[THREE];
  expect(privateKey).toMatch(/^[0-9a-f]{64}$/);
  expect(JSON.stringify([rows, keys()])).not.toContain(privateKey);
});

test('a keychain that is locked at launch loses no key', async () => {
  await pair(world);
  world.faults.keychainReads = true;
  await world.relaunch();
  await expect(keys().fleetPublicKey()).rejects.toMatchObject({
    reason: 'keychainLocked',
  });
  world.faults.keychainReads = false;
  world.phone.ports.foreground.set(true);
  await world.clock.advance(0);
  expect(keys().paired).toEqual([THREE]);
});

test('keys are forgotten for one car, or all together', async () => {
  await keys().fleetPublicKey();
  await pair(world);
  await keys().forgetCar(THREE);
  expect([keys().paired, Object.keys(stored())]).toEqual([[], ['fleet']]);
  await keys().forgetAll();
  expect(world.phone.state.keychain.has('signing.keys')).toBe(false);
});

test('range is looked for only while watched and on screen, and takes no link', async () => {
  const rangeAfterMoving = async near => {
    world.control.setBluetoothRange(THREE, near);
    await world.clock.advance(15_000);
    return keys().range[THREE];
  };
  expect(await rangeAfterMoving(true)).toBeUndefined();
  const stop = keys().watchRange(THREE);
  expect(await rangeAfterMoving(false)).toBe('away');
  expect(await rangeAfterMoving(true)).toBe('near');
  expect(inCar().links).toBe(0);
  world.phone.ports.foreground.set(false);
  expect(await rangeAfterMoving(false)).toBe('near');
  stop();
  world.phone.ports.foreground.set(true);
  expect(await rangeAfterMoving(false)).toBe('near');
});

test('pairing requests the Bluetooth permission, and range checks do not', async () => {
  const requestPermission = jest.spyOn(world.bluetooth, 'requestPermission');
  await pair(world);
  world.bluetooth.setState('refused');
  keys().watchRange(THREE);
  await world.clock.advance(60_000);
  expect(keys().range[THREE]).toBe('refused');
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('a range check every second starts at most five scans in 30 s', async () => {
  const scan = jest.spyOn(world.bluetooth, 'scan');
  for (let second = 0; second < 30; second++) {
    const stopWatching = keys().watchRange(THREE);
    await world.clock.advance(1000);
    stopWatching();
  }
  expect(keys().range[THREE]).toBe('near');
  expect(scan).toHaveBeenCalledTimes(5);
});
