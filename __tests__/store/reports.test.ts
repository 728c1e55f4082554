import { inputFile } from '../../dev/device/memoryFiles';
import { loadBatteryReport } from '../../src/store/reports';
import { unattended } from '../../src/utils/job';
import { aSignedInWorld } from '../support/account';
import { aWorld, S, THREE } from '../support/world';

const setAsNewCapacity = ({ services }, vin, asNewCapacityKwh) =>
  services.settings.getState().changeCar(vin, { asNewCapacityKwh });

const getAsNewCapacity = ({ services }, vin) =>
  services.settings.getState().cars[vin].asNewCapacityKwh;

test('an ordinary snapshot adds an observation to the battery report', async () => {
  const { services } = await aSignedInWorld();
  await services.cars.getState().refreshCar(S);
  const { observations } = await loadBatteryReport(services.database, S);
  expect(observations).toHaveLength(1);
});

test('a new car does not inherit the as-new capacity', async () => {
  const world = await aWorld();
  await setAsNewCapacity(world, S, 81.5);
  await world.services.settings.getState().adoptCar(THREE, {});
  expect(getAsNewCapacity(world, THREE)).toBeUndefined();
});

test('a backup restores the as-new capacity on a phone that knows the car', async () => {
  const source = await aSignedInWorld();
  await setAsNewCapacity(source, S, 81.5);
  await source.services.backups.backUp('', unattended);
  const backupFile = inputFile('backup', source.owner.shared[0].bytes);

  const target = await aSignedInWorld();
  await target.services.backups.restore(backupFile, '', unattended);
  expect(getAsNewCapacity(target, S)).toBe(81.5);
});
