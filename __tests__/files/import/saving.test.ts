import { writeTeslaFi } from '../../../dev/loggers/csv';
import { simulateDay } from '../../../dev/loggers/simulatedDay';
import { DAY, MINUTE } from '../../../src/utils/clock';
import { Cancelled, unattended } from '../../../src/utils/job';
import { aRecording } from '../../support/builders';
import { samplesOf } from '../../support/database';
import { everyTable } from '../../support/everyTable';
import {
  createFiles,
  importFiles,
  prepareImport,
  ZONE,
} from '../../support/importFiles';
import { aWorld, S } from '../../support/world';

const DAY_COUNT = 30;
const UNLISTED_VIN = '5YJ3E1EA0KF000999';

const day = simulateDay();
const dayFile = writeTeslaFi(day, S, ZONE);
const monthFile = writeTeslaFi(
  Array.from({ length: DAY_COUNT }, (_, index) =>
    day.map(sample => ({ ...sample, t: sample.t - index * DAY })),
  ).flat(),
  S,
  ZONE,
);

const findStageTable = world =>
  world.services.database.sql.query(
    "SELECT name FROM sqlite_master WHERE name = 'importStage'",
  );

test('the preview saves nothing', async () => {
  const world = await aWorld();
  const expectedTables = await everyTable(world.services.database);
  await prepareImport(world, dayFile);
  expect(await everyTable(world.services.database)).toEqual(expectedTables);
});

test('the preview shows the totals that are then saved', async () => {
  const { preview, totals } = await importFiles(dayFile);
  expect(totals.newCount).toBe(3);
  expect(preview).toMatchObject(totals);
});

test('a second import adds nothing', async () => {
  const { world, database } = await importFiles(dayFile);
  const expectedTables = await everyTable(database);
  const { totals } = await importFiles(dayFile, { world });
  expect(totals).toEqual({ cars: [], newCount: 0, existingCount: 3 });
  expect(await everyTable(database)).toEqual(expectedTables);
});

test('a drive that the app recorded itself is not imported', async () => {
  const world = await aWorld();
  const startedAt = day.find(sample => sample.gear === 'D').t + MINUTE;
  await world.services.database.recordings.save(
    aRecording({ vin: S, startedAt, endedAt: startedAt + MINUTE }),
  );
  const { recordings } = await importFiles(dayFile, { world });
  expect(recordings.map(({ source }) => source)).toEqual([
    'poll',
    'import',
    'import',
  ]);
});

test('a car that is not on the account is stored as unlisted', async () => {
  const world = await aWorld();
  await world.signIn();
  await importFiles(writeTeslaFi(day, UNLISTED_VIN, ZONE), { world });
  expect(world.services.cars.getState().vehicles.at(-1)).toMatchObject({
    vin: UNLISTED_VIN,
    id: null,
    displayName: 'Old car',
    model: '3',
  });
});

test('a car on the account keeps its name and id', async () => {
  const world = await aWorld();
  await world.signIn();
  const expectedVehicles = await world.services.database.vehicles.all();
  const { database } = await importFiles(dayFile, { world });
  expect(await database.vehicles.all()).toEqual(expectedVehicles);
});

test('a cancelled read drops the staged rows', async () => {
  const world = await aWorld();
  const { importer } = world.services;
  const inspection = await importer.inspect(createFiles(dayFile), unattended);
  const cancelledJob = { step: () => Promise.reject(new Cancelled()) };
  await expect(
    importer.prepare(inspection, { zone: ZONE }, cancelledJob),
  ).rejects.toThrow(Cancelled);
  expect(await findStageTable(world)).toEqual([]);
});

test('a save that fails on a full disk succeeds when repeated', async () => {
  const world = await aWorld();
  const { save } = await prepareImport(world, dayFile);
  world.faults.writes = true;
  await expect(save(unattended)).rejects.toThrow('disk is full');
  world.faults.writes = false;
  expect(await save(unattended)).toMatchObject({ newCount: 3 });
});

describe('an import that is killed halfway', () => {
  let world;

  beforeEach(async () => {
    world = await aWorld();
    const { save } = await prepareImport(world, monthFile);
    await new Promise(onHalfway => {
      // The step never settles, so no cleanup code runs, as in a killed process.
      const step = async progress =>
        progress > 0.6 && new Promise(() => onHalfway());
      void save({ step });
    });
    await world.relaunch();
  });

  test('leaves only whole recordings', async () => {
    const { database } = world.services;
    const { recordings, samples, overviews } = await everyTable(database);
    const ids = new Set(recordings.map(({ id }) => id));
    expect(ids.size).toBeGreaterThan(0);
    expect(ids.size).toBeLessThan(3 * DAY_COUNT);
    expect(new Set(samples.map(row => row.recordingId))).toEqual(ids);
    expect(new Set(overviews.map(row => row.recordingId))).toEqual(ids);
    for (const { id, sampleCount } of recordings) {
      expect(await samplesOf(database, id)).toHaveLength(sampleCount);
    }
  });

  test('leaves no staged rows after the next launch', async () => {
    expect(await findStageTable(world)).toEqual([]);
  });

  test('is completed by importing again', async () => {
    const { recordings } = await importFiles(monthFile, { world });
    expect(recordings).toHaveLength(3 * DAY_COUNT);
  });
});
