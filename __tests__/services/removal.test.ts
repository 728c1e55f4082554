import { TABLES } from '../../src/database/tables';
import { MINUTE } from '../../src/utils/clock';
import {
  accountOf,
  aSignedInWorld,
  carOf,
  carsOf,
  connectFleet,
} from '../support/account';
import { S, X } from '../support/world';

let world;

/** Two cars in the middle of recorded drives, with a key and an export on the phone. */
beforeEach(async () => {
  world = await aSignedInWorld();
  const { recorder, keys, settings, device } = world.services;
  await connectFleet(world);
  await keys.getState().fleetPublicKey();
  await (await device.files.create('drive.csv')).append('time');
  for (const vin of [S, X]) {
    await settings
      .getState()
      .changeCar(vin, { source: 'poll', garage: { lat: 50, lon: 8 } });
    world.control.drive(vin);
    await recorder.getState().start(vin, 'drive');
  }
  await world.clock.advance(MINUTE);
});

async function filledTables() {
  await world.clock.advance(MINUTE);
  const filled = [];
  for (const table of Object.values(TABLES).flat()) {
    if ((await table.select(world.services.database.sql)).length > 0) {
      filled.push(table.name);
    }
  }
  return filled.sort();
}

async function expectEmptyApp() {
  expect(await filledTables()).toEqual([]);
  expect(world.phone.state.keychain.size).toBe(0);
  expect(world.files.names()).toEqual([]);
  expect(carsOf(world).vehicles).toEqual([]);
  expect(carsOf(world).snapshots).toEqual({});
  expect(world.services.settings.getState().cars).toEqual({});
}

const recordings = () => world.services.database.recordings.list();

test('signing out empties the keychain, and completes and keeps the recordings', async () => {
  expect(await world.services.signOutEmptiesApp()).toBe(false);
  await world.services.signOut();
  expect(world.phone.state.keychain.size).toBe(0);
  expect(accountOf(world)).toMatchObject({ connections: [], ended: undefined });
  expect(await recordings()).toMatchObject([
    { status: 'completed' },
    { status: 'completed' },
  ]);
  expect(world.phone.state.notice).toBeNull();
});

test('deleting all stops the recorder, and keeps cars, settings and the sign-in', async () => {
  await world.services.deleteAllRecordings();
  expect(await filledTables()).toEqual([
    'batteryReadings',
    'settings',
    'snapshots',
    'vehicles',
  ]);
  expect(world.files.names()).toEqual([]);
  expect(world.phone.state.notice).toBeNull();
  expect(accountOf(world).connections).toEqual(['owner', 'fleet']);
});

test('signing out, then deleting all, leaves the app empty', async () => {
  await world.services.signOut();
  await world.services.deleteAllRecordings();
  await expectEmptyApp();
});

test('deleting all, then signing out after a restart, leaves the app empty', async () => {
  await world.services.deleteAllRecordings();
  await world.relaunch();
  expect(await world.services.signOutEmptiesApp()).toBe(true);
  await world.services.signOut();
  await expectEmptyApp();
});

test('what was recorded since deleting all outlasts a sign-out', async () => {
  await world.services.deleteAllRecordings();
  await world.services.recorder.getState().start(S, 'drive');
  await world.clock.advance(MINUTE);
  await world.services.signOut();
  expect(await recordings()).toMatchObject([{ vin: S, status: 'completed' }]);
});

test('deleting all recordings clears the notice of interrupted ones', async () => {
  await world.relaunch();
  const { recorder, deleteAllRecordings } = world.services;
  expect(recorder.getState().cutShort).toMatchObject({ recordings: 2 });
  await deleteAllRecordings();
  expect(recorder.getState().cutShort).toBeNull();
});

test('deleting one car’s data leaves it listed, and the other car recording', async () => {
  await world.services.deleteCar(S);
  await world.clock.advance(MINUTE);
  expect(await recordings()).toMatchObject([{ vin: X, status: 'recording' }]);
  expect(carsOf(world).snapshots[S]).toEqual([]);
  expect(carOf(world, S).displayName).toBe('Silver Arrow');
  expect(Object.keys(world.services.settings.getState().cars)).toEqual([X]);
  expect(world.files.names()).toEqual([]);
});

test('deleting the data of a car that is on no account removes the car', async () => {
  await world.services.signOut();
  await world.services.deleteCar(S);
  expect(carOf(world, S)).toBeUndefined();
});
